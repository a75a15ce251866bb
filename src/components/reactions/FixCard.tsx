import { useTranslation } from 'react-i18next';
import type { Entry } from '@/domain/ledger/entry';
import { withFix, type Fix } from '@/domain/reactions/fix';
import { useEntryChanges } from '@/src/hooks/activity/useEntryChanges';
import { personIn, type Couple } from '@/src/hooks/household/useCouple';
import { useFixActions } from '@/src/hooks/reactions/useFixes';
import { ChangeLines } from '../activity/ChangeLines';
import {
  AdaptiveStack,
  Avatar,
  Button,
  Card,
  HStack,
  RefusalNotice,
  Text,
  VStack,
} from '../common';

interface FixCardProps {
  couple: Couple;
  entry: Entry;
  fix: Fix;
  headline: string;
}

/** An open suggestion, shown against the entry as it is now. */
export function FixCard({ couple, entry, fix, headline }: FixCardProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'reactions.fix' });
  const [{ answer, withdraw }, entryChanges] = [
    useFixActions(couple, fix),
    useEntryChanges(couple),
  ];
  const { message } = fix.suggestion;
  const fixed = withFix(entry, fix.suggestion, couple.ledger.currency);
  const changes = fixed ? entryChanges(entry, fixed) : [];

  return (
    <Card testID="fix">
      <HStack gap={12} align="flex-start">
        <Avatar {...personIn(couple, fix.seat)} />
        <VStack gap={4} grow>
          <Text weight="semibold">{headline}</Text>
          <ChangeLines changes={changes} />
          {changes.length === 0 && (
            <Text variant="secondary">{t(fixed ? 'alreadySo' : 'outdated')}</Text>
          )}
          {!!message && (
            <Text variant="secondary" color="quiet">
              {t('quoted', { message })}
            </Text>
          )}
        </VStack>
      </HStack>
      <RefusalNotice refusal={answer.refusal ?? withdraw.refusal} />
      {fix.seat === couple.me.seat ? (
        <Button label={t('withdraw')} variant="neutral" small onPress={withdraw.run} />
      ) : (
        <AdaptiveStack>
          <Button
            label={t('decline')}
            variant="neutral"
            small
            grow
            onPress={() => answer.run(null)}
          />
          {fixed && (
            <Button
              label={t('accept')}
              icon="checkmark"
              variant="secondary"
              small
              grow
              onPress={() => answer.run(fixed)}
            />
          )}
        </AdaptiveStack>
      )}
    </Card>
  );
}

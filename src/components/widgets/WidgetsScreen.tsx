import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { WIDGET_SIZES } from '@/domain/widgets/snapshot';
import { GUTTER } from '@/src/constants/theme';
import { feedback } from '@/src/hooks/common/feedback';
import { useHasPlus, useUpgrade } from '@/src/hooks/plus/usePlus';
import { useProfile, useUpdateProfile } from '@/src/hooks/session/useProfile';
import { useSnapshotMaker, useWidgetLedger } from '@/src/hooks/widgets/useWidgetSnapshot';
import { Header, HStack, ListCard, Screen, Section, SwitchRow, Text } from '../common';
import { LedgerSwitcher } from '../ledger/LedgerSwitcher';
import { WidgetPreview } from './WidgetPreview';

export function WidgetsScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'widgets' });
  const [plus, upgrade] = [useHasPlus(), useUpgrade()];
  const [{ maskWidget }, updateProfile] = [useProfile(), useUpdateProfile()];
  const { ledger, choose } = useWidgetLedger();
  // Free accounts preview the larger sizes too, to see what Plus would give them.
  const makeSnapshot = useSnapshotMaker(true);
  const [today] = useMemo(() => makeSnapshot(), [makeSnapshot]);
  const unlock = {
    label: t('unlock'),
    icon: 'lock-closed',
    onPress: () => upgrade.offer('widgets'),
  } as const;

  return (
    <Screen header={<Header title={t('title')} />}>
      <Text variant="secondary" color="quiet">
        {t('howToAdd')}
      </Text>
      <ListCard>
        <SwitchRow
          title={t('mask')}
          subtitle={t('maskHint')}
          value={maskWidget}
          onChange={(on) => void updateProfile({ maskWidget: on }).catch(feedback.failed)}
        />
        <HStack wrap justify="space-between" style={styles.ledger}>
          <Text weight="medium" style={styles.label}>
            {t('ledger')}
          </Text>
          <LedgerSwitcher ledger={ledger} onChange={({ id }) => choose(id)} />
        </HStack>
      </ListCard>
      {WIDGET_SIZES.map((size) => (
        <Section
          key={size}
          title={t(`sizes.${size}`)}
          action={plus || size === 'small' ? undefined : unlock}
        >
          <WidgetPreview face={today[size]} size={size} />
        </Section>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  ledger: { paddingVertical: 6, paddingHorizontal: GUTTER },
  label: { flexShrink: 0 },
});

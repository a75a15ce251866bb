import { useTranslation } from 'react-i18next';
import { useProfile } from '@/src/hooks/session/useProfile';
import { useAccount } from '@/src/hooks/session/useSession';
import {
  Avatar,
  IconTile,
  ListCard,
  Row,
  Screen,
  Section,
  TabHeader,
  Text,
  TILE_INSET,
  VStack,
} from '../common';
import { SignOutRow } from './SignOutRow';
import { IncomeRow } from '../household/IncomeRow';
import { PlusRows } from '../plus/PlusRows';

export function MeScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings' });
  const [{ displayName, homeCurrency }, { email }] = [useProfile(), useAccount()];
  return (
    <Screen header={<TabHeader title={t('title')} />}>
      <VStack gap={4} align="center">
        <Avatar name={displayName} hue="blue" size={100} />
        <Text variant="question" align="center">
          {displayName}
        </Text>
        <Text variant="secondary" color="quiet">
          {email}
        </Text>
      </VStack>
      <PlusRows />
      <Section title={t('account')}>
        <ListCard inset={TILE_INSET}>
          <Row
            title={t('homeCurrency')}
            leading={<IconTile icon="cash" hue="green" />}
            value={homeCurrency}
          />
          <IncomeRow />
          <SignOutRow />
        </ListCard>
      </Section>
    </Screen>
  );
}

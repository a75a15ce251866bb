import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconTile, Row } from '../common';
import { LEDGER_LOOKS } from '../ledger/ledgerLooks';

export function LedgersRow() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Row
      title={t('subLedgers.title')}
      leading={<IconTile {...LEDGER_LOOKS.sub} />}
      chevron
      onPress={() => router.push('/ledgers')}
    />
  );
}

import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Ledger } from '@/domain/ledger/ledger';
import { IconTile, Row } from '../common';

export function CategoriesRow({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Row
      title={t('categories.title')}
      leading={<IconTile icon="pricetags" hue="green" />}
      chevron
      onPress={() => router.push({ pathname: '/categories', params: { ledger: ledger.id } })}
    />
  );
}

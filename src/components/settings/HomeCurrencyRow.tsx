import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { feedback } from '@/src/hooks/common/feedback';
import { useProfile, useUpdateProfile } from '@/src/hooks/session/useProfile';
import { IconTile, Row } from '../common';
import { CurrencySheet } from '../currency/CurrencySheet';

export function HomeCurrencyRow() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings' });
  const [{ homeCurrency }, updateProfile] = [useProfile(), useUpdateProfile()];
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Row
        title={t('homeCurrency')}
        subtitle={t('homeCurrencyHint')}
        leading={<IconTile icon="cash" hue="amber" />}
        value={homeCurrency}
        chevron
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <CurrencySheet
          value={homeCurrency}
          onChange={(chosen) => void updateProfile({ homeCurrency: chosen }).catch(feedback.failed)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MonthBalance } from '@/domain/household/balance';
import { sumOf } from '@/domain/values/money';
import { useFormat } from '@/src/hooks/common/useFormat';
import { whoOwes } from '@/src/hooks/household/balanceWords';
import type { Couple } from '@/src/hooks/household/useCouple';
import { useUnlink } from '@/src/hooks/household/useMembership';
import { Dialog, IconTile, ListCard, Row } from '../common';

export function UnlinkRow({ couple, balances }: { couple: Couple; balances: MonthBalance[] }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'household.unlink' });
  const format = useFormat();
  const [asking, setAsking] = useState(false);
  const unlink = useUnlink(couple, () => setAsking(false));
  const { name } = couple.partner;
  const owedToA = sumOf(balances, (balance) => balance.owedToA);
  const unsettled = t('unsettled', {
    owes: whoOwes(couple, owedToA),
    amount: format.money(Math.abs(owedToA), couple.ledger.currency),
  });

  return (
    <>
      <ListCard>
        <Row
          leading={<IconTile icon="unlink" hue="slate" />}
          title={t('open', { name })}
          onPress={() => {
            unlink.reset();
            setAsking(true);
          }}
        />
      </ListCard>
      {asking && (
        <Dialog
          title={t('title', { name })}
          message={owedToA === 0 ? t('message') : `${unsettled}\n\n${t('message')}`}
          confirmLabel={t('confirm')}
          destructive
          busy={unlink.pending}
          refusal={unlink.refusal}
          onConfirm={unlink.run}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

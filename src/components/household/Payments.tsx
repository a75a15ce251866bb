import { useTranslation } from 'react-i18next';
import type { Settlement } from '@/domain/household/balance';
import { dayAt } from '@/domain/values/day';
import { useDayName, useFormat } from '@/src/hooks/common/useFormat';
import { whoPaid } from '@/src/hooks/household/balanceWords';
import { useUndoSettlement } from '@/src/hooks/household/useBalances';
import type { Couple } from '@/src/hooks/household/useCouple';
import { Button, ListCard, Row, Section } from '../common';

export function Payments({ couple, settlements }: { couple: Couple; settlements: Settlement[] }) {
  const { t } = useTranslation();
  const [format, dayName, undo] = [useFormat(), useDayName(), useUndoSettlement(couple)];
  if (settlements.length === 0) return null;

  return (
    <Section title={t('household.months.payments')}>
      <ListCard>
        {settlements.map((settlement) => (
          <Row
            key={settlement.id}
            testID="payment"
            title={whoPaid(couple, settlement)}
            subtitle={dayName(dayAt(settlement.createdAt), 'long')}
            value={format.money(settlement.amount, couple.ledger.currency)}
            trailing={
              !couple.ledger.archived && (
                <Button
                  label={t('common.undo')}
                  variant="link"
                  small
                  disabled={undo.pending}
                  onPress={() => undo.run(settlement.id)}
                />
              )
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}

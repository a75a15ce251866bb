import { useTranslation } from 'react-i18next';
import {
  useCountdownActions,
  useOccasionDay,
  useOccasions,
} from '@/src/hooks/couple/useCountdowns';
import type { Couple } from '@/src/hooks/household/useCouple';
import { Arriving, Avatar, EmptyState, IconTile, ListCard, Row, TILE_INSET } from '../common';
import { PICTURE_LOOKS } from './looks';

export function Countdowns({ couple }: { couple: Couple }) {
  const { t } = useTranslation();
  const { occasions, arrived } = useOccasions(couple);
  const [{ openForm }, dayOf] = [useCountdownActions(couple), useOccasionDay()];
  const { me, partner, ledger } = couple;
  if (!arrived) return <Arriving />;

  const distance = (days: number) =>
    days === 0
      ? t('common.today')
      : t(`couple.countdown.${days > 0 ? 'days' : 'ago'}`, { count: Math.abs(days) });

  return (
    <ListCard inset={occasions.length > 0 ? TILE_INSET : 0}>
      {occasions.length === 0 && (
        <EmptyState
          {...PICTURE_LOOKS.balloons}
          title={t('couple.countdown.emptyTitle')}
          hint={t(ledger.archived ? 'couple.emptyClosed' : 'couple.countdown.emptyHint')}
        />
      )}
      {occasions.map((occasion) => {
        const { id, seat, title, picture } = occasion.countdown;
        const editable = seat === me.seat && !ledger.archived;
        return (
          <Row
            key={id}
            testID="countdown"
            leading={<IconTile {...PICTURE_LOOKS[picture]} />}
            title={title}
            subtitle={dayOf(occasion)}
            value={distance(occasion.daysToGo)}
            valueColor={occasion.daysToGo < 0 ? 'quiet' : 'text'}
            trailing={seat === partner.seat && <Avatar {...partner} size={20} />}
            chevron={editable}
            onPress={editable ? () => openForm(id) : undefined}
          />
        );
      })}
      {!ledger.archived && (
        <Row
          leading={<IconTile icon="add" />}
          title={t('couple.countdown.add')}
          titleColor="accent"
          onPress={openForm}
        />
      )}
    </ListCard>
  );
}

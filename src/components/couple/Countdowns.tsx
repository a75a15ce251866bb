import { useTranslation } from 'react-i18next';
import { useLargeText } from '@/src/hooks/common/useLargeText';
import {
  useCountdownActions,
  useOccasionDay,
  useOccasions,
} from '@/src/hooks/couple/useCountdowns';
import { personIn, type Couple } from '@/src/hooks/household/useCouple';
import { Arriving, Avatar, EmptyState, IconTile, ListCard, Row, Text, TILE_INSET } from '../common';
import { PICTURE_LOOKS } from './looks';

function Distance({ days }: { days: number }) {
  const { t } = useTranslation();
  const count = Math.abs(days);
  return (
    <>
      <Text variant="section" color={days < 0 ? 'quiet' : 'text'} figures>
        {count || t('common.today')}
      </Text>
      {count > 0 && (
        <Text variant="caption" color="quiet">
          {t(`couple.countdown.${days > 0 ? 'days' : 'ago'}`, { count })}
        </Text>
      )}
    </>
  );
}

export function Countdowns({ couple }: { couple: Couple }) {
  const { t } = useTranslation();
  const { occasions, arrived } = useOccasions(couple);
  const [{ openForm }, dayOf] = [useCountdownActions(couple), useOccasionDay()];
  const largeText = useLargeText();
  const { me, ledger } = couple;
  if (!arrived) return <Arriving />;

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
            leading={!largeText && <IconTile {...PICTURE_LOOKS[picture]} />}
            title={title}
            subtitle={dayOf(occasion)}
            value={<Distance days={occasion.daysToGo} />}
            trailing={<Avatar {...personIn(couple, seat)} size={24} />}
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

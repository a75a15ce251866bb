import { useTranslation } from 'react-i18next';
import { useNews } from '@/src/hooks/activity/useActivity';
import type { Couple } from '@/src/hooks/household/useCouple';
import { useOpenPage } from '@/src/hooks/household/useOpenPage';
import { EventRow } from '../activity/EventRow';
import { Arriving, Badge, IconTile, ListCard, Row, Section, TILE_INSET } from '../common';

const SHOWN = 3;

/** The latest activity, and how much of the partner's is new. */
export function Lately({ couple }: { couple: Couple }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'together' });
  const { events, complete, unread, mayBeMore } = useNews(couple);
  const open = useOpenPage(couple.household.id);
  const news = t(mayBeMore ? 'manyUnread' : 'unread', { count: unread.length });

  return (
    <Section title={t('lately')}>
      {events.length === 0 && !complete ? (
        <Arriving />
      ) : (
        <ListCard inset={TILE_INSET}>
          {events.slice(0, SHOWN).map((event) => (
            <EventRow
              key={event.id}
              couple={couple}
              event={event}
              unread={unread.includes(event)}
              dated
              onOpen={() => open('activity')}
            />
          ))}
          <Row
            leading={<IconTile icon="time" hue="slate" />}
            title={t('allActivity')}
            value={unread.length > 0 && <Badge tone="accent" label={news} />}
            chevron
            onPress={() => open('activity')}
          />
        </ListCard>
      )}
    </Section>
  );
}

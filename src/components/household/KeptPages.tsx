import { useTranslation } from 'react-i18next';
import type { Couple } from '@/src/hooks/household/useCouple';
import { useOpenPage } from '@/src/hooks/household/useOpenPage';
import { IconTile, ListCard, Row, TILE_INSET } from '../common';
import { InsightsRow } from '../insights/InsightsRow';
import { ReviewRow } from '../review/ReviewRow';

const PAGES = [
  { page: 'entries', icon: 'receipt', hue: 'blue' },
  { page: 'space', icon: 'list', hue: 'pink' },
] as const;

/** The way to what a past household keeps, since the tabs no longer show it. */
export function KeptPages({ couple }: { couple: Couple }) {
  const { t } = useTranslation();
  const open = useOpenPage(couple.household.id);
  return (
    <ListCard inset={TILE_INSET}>
      {PAGES.map(({ page, ...tile }) => (
        <Row
          key={page}
          leading={<IconTile {...tile} />}
          title={t(`household.past.${page}`)}
          chevron
          onPress={() => open(page)}
        />
      ))}
      <InsightsRow ledger={couple.ledger} />
      <ReviewRow couple={couple} />
    </ListCard>
  );
}

import { useTranslation } from 'react-i18next';
import { paletteOfTrip } from '@/src/constants/tripArt';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useTripPlan } from '@/src/hooks/trips/useTripPlan';
import type { TripView } from '@/src/hooks/trips/useTripView';
import { useTripWords } from '@/src/hooks/trips/useTripWords';
import { ShareCardScreen } from '../share/ShareCardScreen';
import { drawTripCard, type TripCardContent } from './drawTripCard';

export function TripCardScreen({ view }: { view: TripView }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'trips' });
  const { trip, person, present } = view;
  const format = useFormat();
  const { foreign, pool, ...words } = useTripWords(view);
  const { plan, headline } = useTripPlan(view);
  const others = present.filter(({ id }) => !plan.some(({ from, to }) => id === from || id === to));

  const content: TripCardContent = {
    ...words,
    headline,
    palette: paletteOfTrip(trip.id),
    total: format.money(view.total, trip.currency),
    transfers: plan.map(({ from, to, amount, repaymentId }) => ({
      from: person(from),
      to: person(to),
      amount: format.money(amount, trip.currency),
      paid: repaymentId ? t('settlement.paid') : '',
    })),
    others:
      others.length > 0
        ? t('share.others', { names: others.map(({ name }) => name).join(', ') })
        : '',
    footnotes: [foreign, pool].filter(Boolean),
    signature: t('share.signature'),
  };
  const spoken = content.transfers.flatMap(({ from, to, amount, paid }) => [
    t('settlement.transfer', { from: from.name, to: to.name, amount }),
    paid,
  ]);

  return (
    <ShareCardScreen
      design={{ content, background: content.palette.paper, draw: drawTripCard }}
      fileName={t('share.fileName', { name: words.name })}
      description={[words.name, words.about, content.total, headline, ...spoken, content.others]
        .filter(Boolean)
        .join('. ')}
    />
  );
}

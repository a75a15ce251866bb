import { MissingScreen } from '@/src/components/common';
import { FigureScreen } from '@/src/components/insights/FigureScreen';
import { useFigureLink } from '@/src/hooks/insights/useFigureLink';
import { useRoutedLedger } from '@/src/hooks/subLedgers/useRoutedLedger';

export default function FigureRoute() {
  const [ledger, link] = [useRoutedLedger(), useFigureLink()];
  return ledger && link ? <FigureScreen ledger={ledger} link={link} /> : <MissingScreen />;
}

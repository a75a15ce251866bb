import { fxRatesCall } from '@/domain/fx/calls';
import { callable } from '../platform/callable';
import type { Clock } from '../platform/clock';
import { tablesFor } from './rates';

export const fxFunctions = (_services: Clock) => ({
  fxRates: callable(fxRatesCall, ({ days }) => tablesFor(days)),
});

import type { RefusalReason } from '@/domain/server/refusal';
import { budgets } from './budgets';
import { common, commonRefusals, problems } from './common';
import { csv } from './csv';
import currencyNames from './currencyNames.json';
import { entry } from './entry';
import { home } from './home';
import { household, householdRefusals } from './household';
import { ledger } from './ledger';
import { plusRefusals } from './plus';
import { settings } from './settings';
import { signIn, signInRefusals } from './signIn';
import { sync } from './sync';

const refusals: Record<RefusalReason, string> = {
  ...commonRefusals,
  ...householdRefusals,
  ...plusRefusals,
  ...signInRefusals,
};

export const en = {
  budgets,
  common,
  csv,
  currencyNames,
  entry,
  home,
  household,
  ledger,
  problems,
  refusals,
  settings,
  signIn,
  sync,
};

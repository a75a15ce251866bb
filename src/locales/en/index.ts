import type { RefusalReason } from '@/domain/server/refusal';
import { budgets } from './budgets';
import { common, commonRefusals, problems } from './common';
import { csv } from './csv';
import currencyNames from './currencyNames.json';
import { entry } from './entry';
import { home } from './home';
import { household, householdRefusals } from './household';
import { ledger } from './ledger';
import { plus, plusRefusals } from './plus';
import { settings } from './settings';
import { signIn, signInRefusals } from './signIn';
import { sync } from './sync';
import { activity } from './activity';
import { categories } from './categories';
import { couple } from './couple';
import { fx } from './fx';
import { goals, goalRefusals } from './goals';
import { merchantRules } from './merchantRules';
import { netWorth } from './netWorth';
import { notices } from './notices';
import { plan } from './plan';
import { reactions } from './reactions';
import { recurring } from './recurring';
import { scan } from './scan';
import { shortcuts } from './shortcuts';
import { subLedgers, ledgerRefusals } from './subLedgers';
import { templates } from './templates';
import { together } from './together';
import { trips, tripRefusals } from './trips';
import { widgets } from './widgets';
import { account, accountRefusals } from './account';
import { imports, importRefusals } from './imports';
import { insights } from './insights';
import { legal } from './legal';
import { lock } from './lock';
import { review } from './review';
import { vault } from './vault';

const refusals: Record<RefusalReason, string> = {
  ...commonRefusals,
  ...householdRefusals,
  ...plusRefusals,
  ...signInRefusals,
  ...importRefusals,
  ...accountRefusals,
  ...tripRefusals,
  ...ledgerRefusals,
  ...goalRefusals,
};

export const en = {
  vault,
  review,
  lock,
  legal,
  insights,
  imports,
  account,
  plus,
  widgets,
  trips,
  together,
  templates,
  subLedgers,
  shortcuts,
  scan,
  recurring,
  reactions,
  plan,
  notices,
  netWorth,
  merchantRules,
  goals,
  fx,
  couple,
  categories,
  activity,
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

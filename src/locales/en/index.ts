import type { RefusalReason } from '@/domain/server/refusal';
import { account, accountRefusals } from './account';
import { activity } from './activity';
import { budgets } from './budgets';
import { categories } from './categories';
import { common, commonRefusals, problems } from './common';
import { couple } from './couple';
import { csv } from './csv';
import currencyNames from './currencyNames.json';
import { entry } from './entry';
import { fx } from './fx';
import { goals, goalRefusals } from './goals';
import { home } from './home';
import { household, householdRefusals } from './household';
import { imports, importRefusals } from './imports';
import { insights } from './insights';
import { ledger } from './ledger';
import { legal } from './legal';
import { lock } from './lock';
import { merchantRules } from './merchantRules';
import { netWorth } from './netWorth';
import { notices } from './notices';
import { plan } from './plan';
import { plus, plusRefusals } from './plus';
import { reactions } from './reactions';
import { recurring } from './recurring';
import { review } from './review';
import { scan } from './scan';
import { settings } from './settings';
import { shortcuts } from './shortcuts';
import { signIn, signInRefusals } from './signIn';
import { subLedgers, ledgerRefusals } from './subLedgers';
import { sync } from './sync';
import { templates } from './templates';
import { together } from './together';
import { trips, tripRefusals } from './trips';
import { vault } from './vault';
import { widgets } from './widgets';

const refusals: Record<RefusalReason, string> = {
  ...accountRefusals,
  ...commonRefusals,
  ...goalRefusals,
  ...householdRefusals,
  ...importRefusals,
  ...ledgerRefusals,
  ...plusRefusals,
  ...signInRefusals,
  ...tripRefusals,
};

export const en = {
  account,
  activity,
  budgets,
  categories,
  common,
  couple,
  csv,
  currencyNames,
  entry,
  fx,
  goals,
  home,
  household,
  imports,
  insights,
  ledger,
  legal,
  lock,
  merchantRules,
  netWorth,
  notices,
  plan,
  plus,
  problems,
  reactions,
  recurring,
  refusals,
  review,
  scan,
  settings,
  shortcuts,
  signIn,
  subLedgers,
  sync,
  templates,
  together,
  trips,
  vault,
  widgets,
};

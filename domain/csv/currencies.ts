import { currencyOfLocale, currencyOfSign } from '../reading/currencySigns';
import { readColumnName, unitInName } from './columnNames';
import { readNumberCell } from './numberCell';
import type { Destination } from './preview';
import type { Row } from './records';
import { cellOf, MONEY_ROLES, type Sheet } from './sheet';

/** From a title such as "Currency: EUR" or "Balance;1.234,56 EUR". */
function unitInTitle({ cells }: Row): string {
  const parts = cells.flatMap((cell) => cell.split(':', 2)).filter(Boolean);
  const label = parts.findIndex((part) => readColumnName(part).role === 'currency');
  if (label >= 0) return unitInName(parts[label + 1] ?? '');
  const amounts = parts.map(readNumberCell);
  return amounts.find((amount) => amount?.mark && amount.unit)?.unit ?? '';
}

/**
 * A row's currency is the first one stated: in its column, beside its amount, in the amount
 * column's name or in a title. Otherwise it is the ledger's. Null is one that we don't know.
 */
export function currencyReader(sheet: Sheet, { currency, locale }: Destination) {
  const local = currencyOfLocale(locale);
  const names = MONEY_ROLES.map((role) => sheet.header[sheet.roles.indexOf(role)] ?? '');
  const ofFile = [...names.map(unitInName), ...sheet.titles.map(unitInTitle)].find(Boolean);

  return (row: Row, besideAmount = ''): string | null => {
    const unit = cellOf(sheet, row, 'currency') || besideAmount || ofFile;
    if (!unit || unit === currency) return currency;
    return currencyOfSign(unit, currency, local) ?? (unit === besideAmount ? currency : null);
  };
}

import type { Day } from '../values/day';

// Each code names a sentence in the catalogue, and the other fields fill its placeholders.

/** Why a whole file can't be read. */
export type Refusal =
  | { code: 'empty' | 'notCsv' }
  | { code: 'tooLarge' | 'tooManyRows' | 'tooManyColumns'; limit: number };

/** Why one row is left out. */
export type SkipReason =
  | { code: 'dateMissing' | 'amountMissing' | 'amountZero' | 'extraCells' }
  | { code: 'aboveHeader' | 'notAnEntry' | 'summary' | 'repayment' | 'sharesUnreadable' }
  | { code: CellProblem; value: string };

type CellProblem =
  | 'dateUnreadable'
  | 'amountUnreadable'
  | 'amountTooLarge'
  | 'currencyUnknown'
  | 'directionUnknown'
  | 'notCompleted'
  | 'kindUnfit'
  | 'rateUnreadable'
  | 'rateMissing'
  | 'payerUnknown';

/** A guess that the person should confirm. Making the choice that it asks about removes it. */
export type Question =
  | { code: 'columns' | 'signsAsWritten' | 'signsFlipped' }
  | { code: 'fee'; column: string }
  | { code: 'dateOrder'; value: string; day: Day; otherDay: Day }
  | { code: 'decimalMark'; value: string; reading: string }
  | { code: 'whoAmI'; name: string }
  // No choice answers these three: the person accepts them, or mends the file.
  | { code: 'secondTable'; line: number }
  | { code: 'textCut'; count: number; line: number }
  | { code: 'balanceDiffers'; name: string; stated: string; imported: string; currency: string };

const QUOTED_LENGTH = 40;

export const cellProblem = (code: CellProblem, cell: string): SkipReason => ({
  code,
  value: cell.slice(0, QUOTED_LENGTH),
});

export const isProblem = (result: object): result is SkipReason => 'code' in result;

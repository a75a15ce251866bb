/** Which budget month a date is in, as a count of months. */
function monthNumber(date: string, monthStartDay: number) {
  const [year, month, day] = date.split('-').map(Number);
  const start = Math.min(monthStartDay, new Date(year, month, 0).getDate());
  return year * 12 + month - (day < start ? 1 : 0);
}

/** The cents spent in a day's budget month, worked out with none of the product's code. */
export const plainSum = ({ entries, monthStartDay }, day: string): number =>
  entries
    .filter(({ date }) => monthNumber(date, monthStartDay) === monthNumber(day, monthStartDay))
    .map(({ kind, cost }) => (({ expense: 1, refund: -1 })[kind] ?? 0) * Math.round(cost * 100))
    .reduce((sum, cents) => sum + cents, 0);

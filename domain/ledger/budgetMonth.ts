import {
  addDays,
  addMonths,
  dayInMonth,
  monthOf,
  type Day,
  type DayRange,
  type Month,
} from '../values/day';

interface MonthStart {
  monthStartDay: number;
}

/** A budget month is named after the calendar month it starts in. */
export function budgetMonthOf(day: Day, { monthStartDay }: MonthStart): Month {
  const month = monthOf(day);
  return day >= dayInMonth(month, monthStartDay) ? month : addMonths(month, -1);
}

export const budgetMonthRange = (month: Month, { monthStartDay }: MonthStart): DayRange => ({
  first: dayInMonth(month, monthStartDay),
  last: addDays(dayInMonth(addMonths(month, 1), monthStartDay), -1),
});

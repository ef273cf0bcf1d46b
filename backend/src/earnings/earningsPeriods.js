import { getWeekStart, LOCAL_DATE_FORMAT, parseLocalDate } from '@kerbline/domain';

const DAYS_PER_WEEK = 7;
const SERIES_MONTH_COUNT = 12;

function listDates(firstDate, count, unit) {
  return Array.from({ length: count }, (_, index) =>
    parseLocalDate(firstDate).add(index, unit).format(LOCAL_DATE_FORMAT),
  );
}

/** Returns for each period the local dates on which its buckets start, followed by the first date after it. */
export function getPeriodBoundaries(today) {
  const monthStart = parseLocalDate(today).startOf('month');
  return {
    week: listDates(getWeekStart(today), DAYS_PER_WEEK + 1, 'day'),
    month: listDates(monthStart, monthStart.daysInMonth() + 1, 'day'),
    year: listDates(monthStart.subtract(SERIES_MONTH_COUNT - 1, 'month'), SERIES_MONTH_COUNT + 1, 'month'),
  };
}

/** Keeps the entries whose `date` is within `boundaries`, and moves each date to the start of its bucket. */
export function selectPeriod(entries, boundaries) {
  return entries
    .filter(({ date }) => date !== null && date >= boundaries[0] && date < boundaries.at(-1))
    .map((entry) => ({ ...entry, date: boundaries.findLast((boundary) => boundary <= entry.date) }));
}

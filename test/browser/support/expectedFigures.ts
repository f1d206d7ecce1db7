// Works out a household's payments and months with plain dates. It imports nothing from the app.

interface ExpectedRow {
  name: string;
  amount: number;
  isIncome?: boolean;
  /** A day of the month, several, or 'lastWorkingDay'. */
  day?: number | number[] | 'lastWorkingDay';
  /** With `nextMonth`, a bill that is spread over its cycle. */
  cycleMonths?: number;
  nextMonth?: string;
  /** Counted from `firstDate`. */
  cycleDays?: number;
  excludedMonths?: number[];
  firstDate?: string;
  lastDate?: string;
  laterPrice?: { from: string; amount: number };
}

const MS_PER_DAY = 86_400_000;

/** January 2027 through December 2028. */
export const MONTHS = Array.from({ length: 24 }, (_, index) =>
  new Date(Date.UTC(2027, index)).toISOString().slice(0, 7),
);

function listDates(month) {
  const length = new Date(Date.UTC(+month.slice(0, 4), +month.slice(5), 0)).getUTCDate();
  return Array.from({ length }, (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`);
}

/** 0 in a due month. */
const getCyclePosition = ({ cycleMonths = 1, nextMonth = MONTHS[0] }, month) =>
  (MONTHS.indexOf(month) - MONTHS.indexOf(nextMonth) + 24) % cycleMonths;

function listScheduledDates(row: ExpectedRow, month) {
  const dates = listDates(month);
  if (row.excludedMonths?.includes(+month.slice(5)) || getCyclePosition(row, month) > 0) return [];
  if (row.cycleDays) {
    const countDays = (date) => (Date.parse(date) - Date.parse(row.firstDate)) / MS_PER_DAY;
    return dates.filter((date) => countDays(date) % row.cycleDays === 0);
  }
  if (row.day === 'lastWorkingDay') {
    return dates.filter((date) => ![0, 6].includes(new Date(date).getUTCDay())).slice(-1);
  }
  return [row.day].flat().map((day) => dates[day - 1] ?? dates.at(-1));
}

export function listExpectedPayments(row: ExpectedRow, month) {
  const { firstDate = '1900', lastDate = '9999', laterPrice } = row;
  return listScheduledDates(row, month)
    .filter((date) => date >= firstDate && date <= lastDate)
    .map((dueDate) => {
      const { amount } = laterPrice && dueDate >= laterPrice.from ? laterPrice : row;
      return { dueDate, amountCents: Math.round(amount * 100) };
    });
}

function calculateBookedCents(row: ExpectedRow, month) {
  const { cycleMonths } = row;
  if (!cycleMonths) {
    return listExpectedPayments(row, month).reduce((sum, { amountCents }) => sum + amountCents, 0);
  }
  const billCents = Math.round(row.amount * 100);
  const isLastMonth = getCyclePosition(row, month) === cycleMonths - 1;
  return Math.floor(billCents / cycleMonths) + (isLastMonth ? billCents % cycleMonths : 0);
}

export const calculateAvailableCents = (rows: ExpectedRow[], month) =>
  rows.reduce((sum, row) => sum + (row.isIncome ? 1 : -1) * calculateBookedCents(row, month), 0);

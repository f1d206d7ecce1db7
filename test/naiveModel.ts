// A reference implementation of docs/calculations.md. It tests every day of eleven years against an
// item's schedules, and imports nothing from src/.
const FIRST_TIME = Date.UTC(2022, 0);
const MS_PER_DAY = 86_400_000;

function describeDay(textOrTime) {
  const date = new Date(textOrTime);
  const [year, month] = [date.getUTCFullYear(), date.getUTCMonth()];
  return {
    text: date.toISOString().slice(0, 10),
    month: date.toISOString().slice(0, 7),
    index: (date.getTime() - FIRST_TIME) / MS_PER_DAY,
    monthIndex: year * 12 + month,
    monthNumber: month + 1,
    day: date.getUTCDate(),
    weekday: date.getUTCDay(),
    monthLength: new Date(Date.UTC(year, month + 1, 0)).getUTCDate(),
  };
}

const DAYS = Array.from({ length: describeDay('2033-01-01').index }, (_, index) =>
  describeDay(FIRST_TIME + index * MS_PER_DAY),
);
const MONTHS = DAYS.filter(({ day }) => day === 1);

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const isWeekend = ({ weekday }) => weekday === 0 || weekday === 6;
const usesDays = ({ intervalUnit }) => intervalUnit === 'day' || intervalUnit === 'week';
const getCycle = ({ intervalUnit, intervalCount }) =>
  intervalCount * (intervalUnit === 'week' ? 7 : intervalUnit === 'year' ? 12 : 1);
const getValue = (history, key) => history.findLast(({ from }) => from <= key).value;

function matchesRule(rule, day) {
  const remainingDayCount = day.monthLength - day.day;
  if (rule.type === 'dayOfMonth') return day.day === Math.min(rule.day, day.monthLength);
  if (rule.type === 'lastWorkingDay') {
    const laterDays = DAYS.slice(day.index + 1, day.index + 1 + remainingDayCount);
    return !isWeekend(day) && laterDays.every(isWeekend);
  }
  const hasOrdinal =
    rule.ordinal === -1 ? remainingDayCount < 7 : Math.ceil(day.day / 7) === rule.ordinal;
  return day.weekday === rule.weekday && hasOrdinal;
}

function listScheduleDays(schedule) {
  const anchor = describeDay(schedule.anchorDate);
  if (schedule.intervalUnit === 'once') return [anchor];
  const cycle = getCycle(schedule);
  const days = DAYS.filter(({ monthNumber }) => schedule.months?.includes(monthNumber) ?? true);
  if (usesDays(schedule)) return days.filter(({ index }) => (index - anchor.index) % cycle === 0);
  const dueMonthDays = days.filter(
    ({ monthIndex }) => (monthIndex - anchor.monthIndex) % cycle === 0,
  );
  return (schedule.dayRules ?? [{ type: 'dayOfMonth', day: anchor.day }])
    .flatMap((rule) => dueMonthDays.filter((day) => matchesRule(rule, day)))
    .sort((a, b) => a.index - b.index);
}

function listOccurrences({ schedules }) {
  return schedules.flatMap(({ from, value: schedule }, changeIndex) =>
    listScheduleDays(schedule)
      .map((day, index, days) => {
        const monthKey = days[index - 1]?.month === day.month ? `${day.month}/2` : day.month;
        const key = usesDays(schedule) ? day.text : monthKey;
        return { day, schedule, key: key < from ? from : key };
      })
      .filter(({ day }) => changeIndex === 0 || day.text >= schedule.anchorDate)
      .filter(({ key }) => key < (schedules[changeIndex + 1]?.from ?? '9999')),
  );
}

function toPayment(item, { day, schedule, key }) {
  const override = item.paymentOverrides?.[key] ?? {};
  let dueDay = day;
  while (schedule.weekendShift && dueDay && isWeekend(dueDay)) {
    dueDay = DAYS[dueDay.index + (schedule.weekendShift === 'before' ? -1 : 1)];
  }
  const plannedCents = getValue(item.amounts, key);
  return {
    key,
    day,
    schedule,
    dueDate: override.dueDate ?? dueDay?.text,
    movedMonth: override.dueDate?.slice(0, 7),
    plannedCents,
    cents: override.amountCents ?? plannedCents,
    personId: getValue(item.payers, key),
    isSkipped: !!override.isSkipped,
    isCounted: day.text >= item.startDate,
    isSpread:
      item.bookingMode === 'spread' &&
      (usesDays(schedule) || getCycle(schedule) > 1 || !!schedule.months),
  };
}

function divideEvenly(cents, months) {
  const part = Math.floor(cents / months.length);
  return months.map(({ month }, index) => ({
    month,
    cents: index < months.length - 1 ? part : cents - part * index,
  }));
}

const findEnd = (item, { day }) =>
  [...item.pauses.map(({ formerEnd }) => formerEnd), item.end].find((end) => end?.date >= day.text);

/** The shares of one spread payment with a month or year unit. */
function listShares(item, payment) {
  const { schedule, day, cents } = payment;
  const isSeasonal = getCycle(schedule) === 1;
  const cycleMonths = MONTHS.filter(({ month }) => month >= day.month).slice(
    0,
    isSeasonal ? 12 : getCycle(schedule),
  );
  const ownCents = Math.floor((cents * schedule.months?.length) / 12);
  const shares = isSeasonal
    ? [
        { month: day.month, cents: ownCents },
        ...divideEvenly(
          cents - ownCents,
          cycleMonths.filter(({ monthNumber }) => !schedule.months.includes(monthNumber)),
        ),
      ]
    : divideEvenly(cents, cycleMonths);

  const end = findEnd(item, payment);
  const endMonth = end?.date.slice(0, 7) ?? '9999';
  return shares
    .filter(({ month }) => month <= endMonth || !end.isRefunded)
    .map((share) => (share.month > endMonth ? { ...share, month: endMonth } : share));
}

/** The average that spread payments with a day or week unit book in one month. */
function calculateAverage(item, occurrences, payments, { month, monthNumber }) {
  const getAverage = ({ plannedCents, schedule }) =>
    Math.round((plannedCents * 30.4375) / getCycle(schedule));
  const inMonth = payments.filter(({ day, isCounted }) => isCounted && day.month === month);
  const averaged = inMonth.filter(({ schedule }) => usesDays(schedule));

  if (!occurrences.some(({ day }) => day.month === month)) {
    const previous = occurrences.findLast(({ day }) => day.month < month);
    const payment = payments.find(({ key }) => key === previous?.key);
    if (!payment || !usesDays(payment.schedule) || payment.isSkipped) return 0;
    const isWithinCycle =
      (DAYS[payment.day.index + getCycle(payment.schedule)]?.month ?? '9999') > month;
    const hasEnded = findEnd(item, payment)?.date < month;
    const isChosen = payment.schedule.months?.includes(monthNumber) ?? true;
    return isWithinCycle && isChosen && !hasEnded ? getAverage(payment) : 0;
  }

  const paidCents = sum(averaged.map(({ cents, isSkipped }) => (isSkipped ? 0 : cents)));
  if (paidCents === 0 || averaged.length < inMonth.length) return paidCents;
  const difference = paidCents - sum(averaged.map(({ plannedCents }) => plannedCents));
  return Math.max(0, Math.round(sum(averaged.map(getAverage)) / averaged.length) + difference);
}

/** Returns the item's counted payments, skipped ones included, and a function for month totals. */
export function evaluateItem(item) {
  const occurrences = listOccurrences(item);
  const unpaused = occurrences
    .filter(
      ({ day }) => !item.pauses.some(({ from, to = '9999' }) => from <= day.text && day.text <= to),
    )
    .map((occurrence) => toPayment(item, occurrence));
  const uncountedCount = unpaused.filter(({ isCounted }) => !isCounted).length;
  const payments = unpaused
    .slice(0, uncountedCount + (item.end?.paymentCount ?? Infinity))
    .filter(({ day }) =>
      [day.text, item.startDate].every((date) => date <= (item.end?.date ?? '9999')),
    );

  const bookings = payments
    .filter(({ isSkipped }) => !isSkipped)
    .flatMap((payment) => {
      if (payment.isSpread)
        return usesDays(payment.schedule)
          ? []
          : listShares(item, payment).map((share) => ({ ...share, isShare: true }));
      return payment.isCounted
        ? [{ month: payment.movedMonth ?? payment.day.month, cents: payment.cents }]
        : [];
    });

  function getMonthCents(month) {
    const inMonth = bookings.filter((booking) => booking.month === month);
    const dueCents = sum(inMonth.map(({ cents, isShare }) => (isShare ? 0 : cents)));
    if (item.bookingMode === 'due' || month < item.startDate.slice(0, 7)) return dueCents;
    const average = calculateAverage(item, occurrences, payments, describeDay(`${month}-01`));
    return sum(inMonth.map(({ cents }) => cents)) + average;
  }

  return { payments: payments.filter(({ isCounted }) => isCounted), getMonthCents };
}

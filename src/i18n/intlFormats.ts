const NUMBER_OPTIONS = {
  integer: { maximumFractionDigits: 0 },
  decimal: { maximumFractionDigits: 1 },
  percent: { style: 'percent', maximumFractionDigits: 0 },
} satisfies Record<string, Intl.NumberFormatOptions>;

const DATE_OPTIONS = {
  weekdayMonthDay: { weekday: 'long', month: 'short', day: 'numeric' },
  monthDay: { month: 'short', day: 'numeric' },
  monthDayYear: { year: 'numeric', month: 'short', day: 'numeric' },
  monthYear: { year: 'numeric', month: 'long' },
  shortMonth: { month: 'short' },
  longWeekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
  hour: { hour: 'numeric' },
  hourMinute: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type NumberFormatName = keyof typeof NUMBER_OPTIONS;
export type DateFormatName = keyof typeof DATE_OPTIONS;

// On Hermes, constructing an Intl format costs far more than using one.
function memoizeFormat<Name extends string, Format>(
  createFormat: (language: string, name: Name) => Format,
): (language: string, name: Name) => Format {
  const formatsByKey = new Map<string, Format>();
  return (language, name) => {
    const key = `${language}/${name}`;
    const format = formatsByKey.get(key) ?? createFormat(language, name);
    formatsByKey.set(key, format);
    return format;
  };
}

export const getNumberFormat = memoizeFormat(
  (language, name: NumberFormatName) =>
    new Intl.NumberFormat(language, NUMBER_OPTIONS[name]),
);

/** Formats in UTC: a calendar date has no zone, and parses as a UTC midnight. */
export const getDateFormat = memoizeFormat(
  (language, name: DateFormatName) =>
    new Intl.DateTimeFormat(language, {
      ...DATE_OPTIONS[name],
      timeZone: 'UTC',
    }),
);

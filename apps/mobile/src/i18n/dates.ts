import { countDaysBetween, toLocalDate, type CalendarDate, type Language } from '@libreta/domain';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { translateCommon } from './common-texts';
import { getLanguage, useLanguage } from './i18n';

const DATE_PATTERNS = {
  dayMonth: { en: 'MMM\u00A0d', es: 'd\u00A0MMM' },
  dayMonthYear: { en: 'MMM d, yyyy', es: 'd MMM yyyy' },
  weekdayDay: { en: 'EEEE d', es: 'EEEE d' },
  weekdayDayMonth: { en: 'EEEE, MMMM d', es: "EEEE d 'de' MMMM" },
  full: { en: 'EEEE, MMMM d, yyyy', es: "EEEE d 'de' MMMM 'de' yyyy" },
  weekdayInitial: { en: 'EEEEE', es: 'EEEEE' },
  weekdayShort: { en: 'EEE', es: 'EEE' },
  month: { en: 'MMMM', es: 'MMMM' },
  monthShort: { en: 'MMM', es: 'MMM' },
  monthYear: { en: 'MMMM yyyy', es: 'MMMM yyyy' },
};

const RELATIVE_DAY_KEYS: Record<number, 'yesterday' | 'today' | 'tomorrow'> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

export interface DateFormatter {
  /** Spanish names come out in lower case; use `capitalizeText` at the start of a label. */
  formatDate: (date: CalendarDate, pattern: keyof typeof DATE_PATTERNS) => string;
  /** "Today", "Yesterday" or "Tomorrow", or else the date, with its year when that is not the year of `today`. */
  formatDay: (date: CalendarDate, today: CalendarDate, length?: 'short' | 'long') => string;
  /** Like `formatDay`, within a sentence: "ayer" or "el 10 ene". */
  formatInlineDay: (date: CalendarDate, today: CalendarDate) => string;
  /** The title of a single day's view: "Today · Thursday 7", or else the long date. */
  formatDayTitle: (date: CalendarDate, today: CalendarDate) => string;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function isRelativeDay(date: CalendarDate, today: CalendarDate): boolean {
  return countDaysBetween(today, date) in RELATIVE_DAY_KEYS;
}

function createDateFormatter(language: Language): DateFormatter {
  const locale = language === 'es' ? es : enUS;
  const formatDate: DateFormatter['formatDate'] = (date, pattern) =>
    format(toLocalDate(date), DATE_PATTERNS[pattern][language], { locale });
  const formatDay: DateFormatter['formatDay'] = (date, today, length = 'short') => {
    const relativeDayKey = RELATIVE_DAY_KEYS[countDaysBetween(today, date)];
    if (relativeDayKey) return translateCommon(relativeDayKey);
    const isSameYear = date.slice(0, 4) === today.slice(0, 4);
    if (length === 'long') return capitalizeText(formatDate(date, isSameYear ? 'weekdayDayMonth' : 'full'));
    return formatDate(date, isSameYear ? 'dayMonth' : 'dayMonthYear');
  };
  return {
    formatDate,
    formatDay,
    formatInlineDay(date, today) {
      const day = formatDay(date, today);
      return isRelativeDay(date, today) ? day.toLowerCase() : translateCommon('inlineDate', { date: day });
    },
    formatDayTitle(date, today) {
      const day = formatDay(date, today, 'long');
      return isRelativeDay(date, today) ? `${day} · ${formatDate(date, 'weekdayDay')}` : day;
    },
  };
}

const DATE_FORMATTERS = { es: createDateFormatter('es'), en: createDateFormatter('en') };

export function useDateFormatter(): DateFormatter {
  return DATE_FORMATTERS[useLanguage()];
}

/** For code outside React. */
export function getDateFormatter(): DateFormatter {
  return DATE_FORMATTERS[getLanguage()];
}

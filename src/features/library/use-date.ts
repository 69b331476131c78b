import { useTheme } from '../../ui/theme';
import { useNames } from '../common/names';

/** Making a formatter takes milliseconds on Android, too long to do for each row. */
const formats = new Map<string, Intl.DateTimeFormat>();

function formatFor(language: string): Intl.DateTimeFormat {
  const format =
    formats.get(language) ?? new Intl.DateTimeFormat(language, { year: 'numeric', month: 'short', day: 'numeric' });
  formats.set(language, format);
  return format;
}

/** The day of an ISO time, in the interface's language and digits. */
export function useDate(time: string): string {
  const names = useNames();
  return formatFor(useTheme().language)
    .format(new Date(time))
    .replace(/\d+/g, (digits) => names.number(digits));
}

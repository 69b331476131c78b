import { regionalForm } from '../../core/downloads/languages';
import type { DevicePort } from '../../core/ports/device';
import { useTheme } from '../../ui/theme';
import { useNames } from '../common/names';
import { useServices } from '../common/services';

/** Making a formatter takes milliseconds on Android, too long to do for each row. */
const formats = new Map<string, Intl.DateTimeFormat>();

function formatFor(language: string, device: DevicePort): Intl.DateTimeFormat {
  if (!formats.has(language)) {
    // Chromium on Linux may report "en-US@posix", which Intl refuses.
    const [locale] = regionalForm(language, device.languages()).split('@');
    formats.set(language, new Intl.DateTimeFormat(locale, { year: 'numeric', month: 'short', day: 'numeric' }));
  }
  return formats.get(language) as Intl.DateTimeFormat;
}

/** The day of an ISO time, in the interface's language and digits. */
export function useDate(time: string): string {
  const names = useNames();
  return formatFor(useTheme().language, useServices().device)
    .format(new Date(time))
    .replace(/\d+/g, (digits) => names.number(digits));
}

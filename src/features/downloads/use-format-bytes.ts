import { useTranslation } from '../../i18n/translation';
import { useFormatDecimal } from './use-format-decimal';

const UNIT_BYTES = { kB: 1e3, MB: 1e6, GB: 1e9 };

/** Writes a size such as "420 kB" or "1.3 MB" in the interface's language. */
export function useFormatBytes(): (bytes: number) => string {
  const { t } = useTranslation();
  const formatDecimal = useFormatDecimal();
  return (bytes) => {
    const unit = bytes < 999.5e3 ? 'kB' : bytes < 999.5e6 ? 'MB' : 'GB';
    const exact = bytes / UNIT_BYTES[unit];
    const value = formatDecimal(Number(exact.toFixed(exact < 10 ? 1 : 0)));
    return t(`downloads.size.${unit}`, { value });
  };
}

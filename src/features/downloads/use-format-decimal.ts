import { useTranslation } from '../../i18n/translation';
import { useNames } from '../common/names';

/** Writes a number such as 1.25 with the language's digits and decimal mark. */
export function useFormatDecimal(): (value: number) => string {
  const { t } = useTranslation();
  const names = useNames();
  return (value) => names.number(value).replace('.', t('downloads.size.decimalMark'));
}

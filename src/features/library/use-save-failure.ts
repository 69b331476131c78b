import { useCallback } from 'react';
import { failureOf } from '../../core/records/saving';
import { useTranslation } from '../../i18n/translation';
import { useServices } from '../common/services';

/** Tells the reader why a change was not stored. */
export function useSaveFailure(): (error: unknown) => void {
  const { t } = useTranslation();
  const { device } = useServices();
  return useCallback((error) => device.toast(t(`errors.save.${failureOf(error)}`), 'error'), [device, t]);
}

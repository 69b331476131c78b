import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from '../../i18n/translation';
import type { Pieces } from '../../quran/pieces';
import { useServices } from './services';
import { usePiece } from './use-piece';

/** The code of a sheet, once it has loaded. If it cannot, the reader is told and the sheet is given up. */
export function useSheetCode<T>(code: Pieces<T>, close: () => void): T | undefined {
  const { t } = useTranslation();
  const { device } = useServices();
  const { value, retry } = usePiece(code, 0);
  const giveUp = useEffectEvent(() => {
    device.toast(t('errors.checkConnection'), 'error');
    close();
  });
  useEffect(() => retry && giveUp(), [retry]);
  return value;
}

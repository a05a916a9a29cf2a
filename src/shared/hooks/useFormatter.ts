import { useMemo } from 'react';
import { createFormatter, type Formatter } from '../../i18n/formatter';
import { useAppContext } from './useAppContext';
import { useCurrentDate } from './useCurrentDate';

export function useFormatter(): Formatter {
  const { device } = useAppContext();
  const today = useCurrentDate();
  return useMemo(() => createFormatter(device, today), [device, today]);
}

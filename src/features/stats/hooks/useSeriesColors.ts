import type { MonthlySeries } from '../../../domain/statisticsByMonth';
import { METHOD_COLORS } from '../../../shared/theme/colors';
import { useTheme } from '../../../shared/theme/theme';

export function useSeriesColors(): Record<MonthlySeries, string> {
  const { colors } = useTheme();
  return { started: METHOD_COLORS.water, established: colors.accent, failed: METHOD_COLORS.leca };
}

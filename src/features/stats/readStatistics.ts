import type { AppContext } from '../../commands/AppContext';
import { getCurrentDate } from '../../commands/currentTime';
import { readIsPremium } from '../../commands/premium/entitlement';
import {
  countFailuresByReason,
  type FailureReasonCount,
  listMethodTotals,
  listMonthlyCounts,
  listSpeciesTotals,
} from '../../database/statisticsQueries';
import { type MethodTotals, sumTotals, type Totals } from '../../domain/statistics';
import { type MonthlyCounts, selectRecentMonths } from '../../domain/statisticsByMonth';
import { groupBySpecies, type SpeciesTotals } from '../../domain/statisticsBySpecies';
import { resolveGroupSpeciesKey } from '../../shared/insights/speciesGroups';

interface PremiumStatistics {
  species: SpeciesTotals[];
  months: MonthlyCounts[];
  failureReasons: FailureReasonCount[];
}

export interface Statistics {
  overall: Totals;
  methods: MethodTotals[];
  /** Null for a free user, whose locked sections have no figures behind them. */
  premium: PremiumStatistics | null;
}

async function readPremiumStatistics({ database, clock }: AppContext): Promise<PremiumStatistics> {
  return {
    species: groupBySpecies(await listSpeciesTotals(database), resolveGroupSpeciesKey),
    months: selectRecentMonths(await listMonthlyCounts(database), getCurrentDate(clock)),
    failureReasons: await countFailuresByReason(database),
  };
}

export async function readStatistics(context: AppContext): Promise<Statistics> {
  const methods = await listMethodTotals(context.database);
  const isPremium = await readIsPremium(context.database, context.clock);
  return {
    overall: sumTotals(methods),
    methods,
    premium: isPremium ? await readPremiumStatistics(context) : null,
  };
}

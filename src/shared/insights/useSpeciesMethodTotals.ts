import type { UseQueryResult } from '@tanstack/react-query';
import { readIsPremium } from '../../commands/premium/entitlement';
import type { SpeciesIdentity } from '../../domain/species';
import type { MethodTotals } from '../../domain/statistics';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';
import { readSpeciesMethodTotals } from './speciesGroups';

/** The data is null without premium. */
export function useSpeciesMethodTotals({
  species,
  speciesKey,
}: SpeciesIdentity): UseQueryResult<MethodTotals[] | null> {
  return useDatabaseQuery(
    ['speciesMethodTotals', species, speciesKey],
    async ({ database, clock }) =>
      (await readIsPremium(database, clock))
        ? readSpeciesMethodTotals(database, { species, speciesKey })
        : null,
  );
}

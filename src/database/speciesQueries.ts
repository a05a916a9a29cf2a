import type { SpeciesIdentity } from '../domain/species';
import type { SqlExecutor } from './SqlExecutor';

/** Returns each distinct species of the propagations and plants, the most used first. */
export function listUsedSpecies(executor: SqlExecutor): Promise<SpeciesIdentity[]> {
  return executor.selectRows(`
    SELECT species, speciesKey FROM (
      SELECT species, speciesKey, count(*) AS useCount FROM propagations
      GROUP BY species, speciesKey
      UNION ALL
      SELECT species, speciesKey, 1 FROM plants WHERE species IS NOT NULL
    )
    GROUP BY species, speciesKey ORDER BY sum(useCount) DESC, species`);
}

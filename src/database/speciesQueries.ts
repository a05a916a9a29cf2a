import type { Propagation } from '../domain/propagation';
import type { SqlExecutor } from './SqlExecutor';

export type UsedSpecies = Pick<Propagation, 'species' | 'speciesKey'>;

/** Returns each distinct species of the propagations and plants, the most used first. */
export function listUsedSpecies(executor: SqlExecutor): Promise<UsedSpecies[]> {
  return executor.selectRows(`
    SELECT species, speciesKey FROM (
      SELECT species, speciesKey, count(*) AS useCount FROM propagations
      GROUP BY species, speciesKey
      UNION ALL
      SELECT species, speciesKey, 1 FROM plants WHERE species IS NOT NULL
    )
    GROUP BY species, speciesKey ORDER BY sum(useCount) DESC, species`);
}

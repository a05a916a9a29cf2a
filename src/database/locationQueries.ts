import type { SqlExecutor } from './SqlExecutor';

/** Every location in use, the most used first. */
export function countByLocation(
  executor: SqlExecutor,
): Promise<{ location: string; count: number }[]> {
  return executor.selectRows(`
    SELECT location, count(*) AS count FROM propagations WHERE location IS NOT NULL
    GROUP BY location ORDER BY count DESC, location`);
}

import type { SqlExecutor } from './SqlExecutor';

/** Every location in use, the most used first. */
export async function listLocations(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.selectRows<{ location: string }>(`
    SELECT location FROM propagations WHERE location IS NOT NULL
    GROUP BY location ORDER BY count(*) DESC, location`);
  return rows.map((row) => row.location);
}

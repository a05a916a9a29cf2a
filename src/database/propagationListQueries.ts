import type { CalendarDate } from '../domain/calendarDate';
import {
  LIST_SECTIONS,
  type ListCriteria,
  type ListSection,
  type SectionCounts,
} from '../domain/listCriteria';
import { buildListCondition } from './propagationListConditions';
import {
  LATEST_PHOTO_URI_SQL,
  PROPAGATION_COLUMNS,
  type PropagationWithPhoto,
} from './propagationRepository';
import type { SqlExecutor } from './SqlExecutor';

/**
 * Returns the sections in the order of `LIST_SECTIONS`. Within them, the earliest due date, the
 * latest finished date and then the highest jar number come first.
 */
export function listPropagationPage(
  executor: SqlExecutor,
  criteria: ListCriteria,
  today: CalendarDate,
  { offset, limit }: { offset: number; limit: number },
): Promise<PropagationWithPhoto[]> {
  const { sql, parameters } = buildListCondition(criteria, today);
  return executor.selectRows(
    `SELECT ${PROPAGATION_COLUMNS}, ${LATEST_PHOTO_URI_SQL} AS photoUri
     FROM propagations WHERE ${sql}
     ORDER BY listRank, nextWaterDue, finishedDate DESC, jarNumber DESC LIMIT ? OFFSET ?`,
    [...parameters, limit, offset],
  );
}

export async function listMatchingPropagationIds(
  executor: SqlExecutor,
  criteria: ListCriteria,
  today: CalendarDate,
  section?: ListSection,
): Promise<string[]> {
  const { sql, parameters } = buildListCondition(criteria, today, section);
  const rows = await executor.selectRows<{ id: string }>(
    `SELECT id FROM propagations WHERE ${sql}`,
    parameters,
  );
  return rows.map((row) => row.id);
}

/** Counts one index range for each section, which is faster than grouping every row. */
export async function countBySection(
  executor: SqlExecutor,
  criteria: ListCriteria,
  today: CalendarDate,
): Promise<SectionCounts> {
  const columns = LIST_SECTIONS.map((section) => {
    const { sql, parameters } = buildListCondition(criteria, today, section);
    return { sql: `(SELECT count(*) FROM propagations WHERE ${sql}) AS ${section}`, parameters };
  });
  const counts = await executor.selectFirstRow<SectionCounts>(
    `SELECT ${columns.map(({ sql }) => sql).join(', ')}`,
    columns.flatMap(({ parameters }) => parameters),
  );
  if (counts === null) {
    throw new Error('the section count query returned no row');
  }
  return counts;
}

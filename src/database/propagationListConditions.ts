import type { CalendarDate } from '../domain/calendarDate';
import type { ListCriteria, ListSection, ListSegment } from '../domain/listCriteria';
import { normalizeText, trimText } from '../domain/text';
import { LIST_RANKS } from './propagationRepository';
import { createPlaceholders } from './rowStatements';

/** Keeps a pasted paragraph within the parameter limit of a statement. */
const MAX_SEARCH_TERM_COUNT = 20;
const JAR_NUMBER_PATTERN = /^#\d+$/;
const CONTAINS_TERM_SQL = `(instr(searchText, ?) > 0 OR id IN (
  SELECT propagationId FROM datedNotes WHERE instr(datedNotes.searchText, ?) > 0))`;

interface SqlCondition {
  sql: string;
  parameters: readonly string[];
}

function buildSectionCondition(section: ListSection, today: CalendarDate): SqlCondition {
  const { scheduled, growing, finished } = LIST_RANKS;
  switch (section) {
    case 'needsWater':
      return { sql: `listRank = ${scheduled} AND nextWaterDue <= ?`, parameters: [today] };
    case 'comingUp':
      return { sql: `listRank = ${scheduled} AND nextWaterDue > ?`, parameters: [today] };
    case 'growing':
      return { sql: `listRank = ${growing}`, parameters: [] };
    case 'finished':
      return { sql: `listRank = ${finished}`, parameters: [] };
  }
}

function buildSegmentConditions(segment: ListSegment, today: CalendarDate): SqlCondition[] {
  switch (segment) {
    case 'all':
      return [];
    case 'due':
      return [buildSectionCondition('needsWater', today)];
    case 'rooted':
      return [{ sql: `stage <> 'cutting' AND outcome <> 'failed'`, parameters: [] }];
    case 'finished':
      return [buildSectionCondition('finished', today)];
  }
}

function buildFilterConditions(column: string, values: readonly string[]): SqlCondition[] {
  // The unary plus stops SQLite from using an index on `column` and then sorting every match.
  const sql = `+${column} IN (${createPlaceholders(values.length)})`;
  return values.length === 0 ? [] : [{ sql, parameters: values }];
}

/** Every term must occur in the propagation or its dated notes. `instr`, unlike LIKE, has no wildcard characters. */
function buildSearchConditions(searchQuery: string): SqlCondition[] {
  return normalizeText(trimText(searchQuery))
    .split(' ', MAX_SEARCH_TERM_COUNT)
    .filter((term) => term !== '')
    .map((term) =>
      // The trailing space keeps "#4" from matching "#42".
      JAR_NUMBER_PATTERN.test(term)
        ? { sql: `instr(searchText || ' ', ?) > 0`, parameters: [`${term} `] }
        : { sql: CONTAINS_TERM_SQL, parameters: [term, term] },
    );
}

/** The WHERE condition for the propagations that match `criteria`, in one section or in all. */
export function buildListCondition(
  { segment, filters, searchQuery }: ListCriteria,
  today: CalendarDate,
  section?: ListSection,
): SqlCondition {
  const conditions = [
    ...(section ? [buildSectionCondition(section, today)] : []),
    ...buildSegmentConditions(segment, today),
    ...buildFilterConditions('stage', filters.stages),
    ...buildFilterConditions('method', filters.methods),
    ...buildFilterConditions('location', filters.locations),
    ...buildSearchConditions(searchQuery),
  ];
  return {
    sql: conditions.length === 0 ? '1' : conditions.map(({ sql }) => sql).join(' AND '),
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

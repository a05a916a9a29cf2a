import type { PropagationWithPhoto } from '../../database/propagationRepository';
import { LIST_SECTIONS, type ListSection, type SectionCounts } from '../../domain/listCriteria';

export type HomeListRow =
  | { type: 'heading'; section: ListSection; count: number }
  | { type: 'card'; section: ListSection; propagation: PropagationWithPhoto };

/**
 * Puts a heading before each section. `propagations` is the loaded start of the list, in list
 * order, and `counts` covers the whole list.
 */
export function buildListRows(
  propagations: readonly PropagationWithPhoto[],
  counts: SectionCounts,
): HomeListRow[] {
  const rows: HomeListRow[] = [];
  let startIndex = 0;
  for (const section of LIST_SECTIONS) {
    const count = counts[section];
    const loadedPropagations = propagations.slice(startIndex, startIndex + count);
    if (loadedPropagations.length > 0) {
      rows.push({ type: 'heading', section, count });
    }
    for (const propagation of loadedPropagations) {
      rows.push({ type: 'card', section, propagation });
    }
    startIndex += count;
  }
  return rows;
}

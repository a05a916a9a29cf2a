import { seedPropagation } from '../dev/seeding/seedRecords';
import { loadPropagation } from '../src/commands/propagations/savePropagation';
import { findPropagationHistory } from '../src/database/timelineQueries';
import type { Propagation } from '../src/domain/propagation';
import { createTestContext } from './createTestContext';

/** A test context with one propagation. By default it has been in water since 1 March 2027. */
export async function createPropagationFixture(
  fields: Partial<Propagation> = {},
  contextOptions?: Parameters<typeof createTestContext>[0],
) {
  const context = await createTestContext(contextOptions);
  const { id: propagationId } = await seedPropagation(context, fields);
  return {
    context,
    propagationId,
    readPropagation: () => loadPropagation(context.database, propagationId),
    readHistory: () => findPropagationHistory(context.database, propagationId),
  };
}

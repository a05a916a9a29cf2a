import { seedGeneratedCollection } from '../../dev/seeding/seedGeneratedCollection';
import { createSeededContext } from '../createSeededContext';
import { createTestContext } from '../createTestContext';
import { INTERACTIONS, prepareInteraction, quitApp, type Step } from './interactions';
import { interceptStatements, type Statement } from './interceptStatements';

/** Returns the statements of the last step. */
async function recordStatements(steps: readonly Step[], propagationCount: number) {
  const context = await createSeededContext();
  await seedGeneratedCollection(context, { propagationCount, hasPhotoRows: true });
  const statements: Statement[] = [];
  await interceptStatements(context, (statement, execute) => {
    statements.push(statement);
    return execute();
  });
  const runLastStep = await prepareInteraction(context, steps);
  const startIndex = statements.length;
  await runLastStep();
  await quitApp();
  return statements.slice(startIndex);
}

/** The app never runs ANALYZE, so an empty database has the same plans as a full one. */
async function explainStatements(statements: readonly Statement[]) {
  const { database } = await createTestContext();
  const planSteps: { detail: string }[] = [];
  for (const { sql, parameters } of statements) {
    planSteps.push(
      ...(await database.selectRows<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, parameters)),
    );
  }
  return planSteps.map(({ detail }) => detail);
}

describe.each(Object.entries(INTERACTIONS))('%s', (_name, steps) => {
  let statementsFor500: Statement[];

  beforeAll(async () => {
    statementsFor500 = await recordStatements(steps, 500);
  });

  it('runs as many statements for 500 propagations as for 50', async () => {
    const statementsFor50 = await recordStatements(steps, 50);

    expect(statementsFor500).toHaveLength(statementsFor50.length);
  });

  it('scans neither photos nor waterLogs', async () => {
    const planSteps = await explainStatements(statementsFor500);

    expect(planSteps).not.toContainEqual(expect.stringMatching(/^SCAN (photos|waterLogs)\b/));
  });
});

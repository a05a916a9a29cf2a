import { getSpeciesIndex, prepareSpeciesIndex } from '../speciesIndex';

it('indexes each entry once when a search interrupts overlapping builds', async () => {
  const builds = Promise.all([prepareSpeciesIndex(), prepareSpeciesIndex()]);
  await jest.advanceTimersToNextTimerAsync();
  expect(jest.getTimerCount()).toBeGreaterThan(0);

  const index = getSpeciesIndex();
  await jest.runAllTimersAsync();
  await builds;

  expect(index.get('spearmint')).toHaveLength(1);
});

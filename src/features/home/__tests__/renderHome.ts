import { screen } from '@testing-library/react-native';
import { seedPropagations } from '../../../../dev/seeding/seedRecords';
import { createTestContext } from '../../../../test/createTestContext';
import { renderApp } from '../../../../test/renderApp';
import { enterText, pressButton } from '../../../../test/userActions';
import type { Propagation } from '../../../domain/propagation';

/** On 10 March 2027, one propagation in each section. */
export const ONE_PER_SECTION: Partial<Propagation>[] = [
  { nickname: 'Pothos', rootDate: '2027-03-05', location: 'Kitchen' },
  { nickname: 'Basil', species: 'Ocimum basilicum', lastWaterChange: '2027-03-06' },
  { nickname: 'Hoya', species: 'Hoya carnosa', method: 'leca', location: 'Kitchen' },
  { nickname: 'Fig', species: 'Ficus carica', method: 'soil', failedDate: '2027-03-08' },
];

/** Propagations that are two days overdue on 10 March 2027. */
export function buildOverduePropagations(count: number): Partial<Propagation>[] {
  return Array.from({ length: count }, (_, index) => ({ nickname: `Jar ${index + 1}` }));
}

/** Launches the app on 10 March 2027 with these propagations. */
export async function renderHome(fieldSets: Partial<Propagation>[]) {
  const context = await createTestContext();
  await seedPropagations(context, fieldSets);
  await renderApp(context);
  return context;
}

export async function enterSearchQuery(query: string) {
  await pressButton('Search');
  await enterText('Search cuttings', query);
}

/** Sorted, because the order of recycled rows in the tree is not their order on screen. */
export function listCardNicknames() {
  return screen
    .queryAllByTestId('propagation-card')
    .map((card) => String(card.props.accessibilityLabel).split(',')[0])
    .sort();
}

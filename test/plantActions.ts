import { fireEvent, screen } from '@testing-library/react-native';
import type { TestContext } from './createTestContext';
import { renderApp } from './renderApp';
import { flushUpdates, pressButton, pressTab } from './userActions';

export async function renderPlantsTab(context: TestContext) {
  await renderApp(context);
  await pressTab('Plants');
}

/** Jest has no layout, so this gives the family tree, if there is one, its size on a phone. */
async function measureFamilyTree() {
  for (const tree of screen.queryAllByTestId('family-tree')) {
    fireEvent(tree, 'layout', { nativeEvent: { layout: { width: 390, height: 560 } } });
  }
  await flushUpdates();
}

/** Presses the plant's card in the grid, or its node in a tree. */
export async function openPlant(name: string) {
  await pressButton(new RegExp(`^${name}, `));
  await measureFamilyTree();
}

export async function renderPlantPage(context: TestContext, name: string) {
  await renderPlantsTab(context);
  await openPlant(name);
}

/** The labels of the mounted nodes, without the root, in reading order. */
export function listTreeNodeLabels() {
  return screen
    .queryAllByLabelText(/, generation \d+, /)
    .map((node) => node.props.accessibilityLabel as string);
}

import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { seedFamily } from '../../../../dev/seeding/seedFamily';
import { createTestContext } from '../../../../test/createTestContext';
import { listTreeNodeLabels, renderPlantPage } from '../../../../test/plantActions';
import { advanceTime, pressButton } from '../../../../test/userActions';
import { MOTION } from '../../../shared/theme/tokens';

beforeAll(() => {
  // Jest's default fontScale is 2, which would double the width of a node.
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
});

async function renderTree(shape: { descendantCount: number; childrenPerPlant: number }) {
  const context = await createTestContext();
  await seedFamily(context, { name: 'Pilea', ...shape });
  await renderPlantPage(context, 'Pilea');
}

async function pressAndFinishAnimation(name: string) {
  await pressButton(name);
  await advanceTime(MOTION.indicator);
}

function queryNode(name: string) {
  return screen.queryByLabelText(new RegExp(`^${name}, `));
}

it('shows no controls for a tree that fits', async () => {
  await renderTree({ descendantCount: 3, childrenPerPlant: 3 });

  expect(listTreeNodeLabels()).toHaveLength(3);
  expect(screen.queryByLabelText('Zoom in')).not.toBeOnTheScreen();
});

it('shows controls for a tree that is wider than the screen', async () => {
  await renderTree({ descendantCount: 4, childrenPerPlant: 4 });

  expect(screen.getByLabelText('Move right')).toBeEnabled();
});

describe('500 nodes', () => {
  beforeEach(() => renderTree({ descendantCount: 499, childrenPerPlant: 3 }));

  it('shows a deep branch only after it is expanded', async () => {
    expect(queryNode('Pilea 26')).not.toBeOnTheScreen();

    await pressAndFinishAnimation('Show 3 cuttings of Pilea 8');

    expect(queryNode('Pilea 26')).toBeOnTheScreen();
  });

  it('collapses a branch', async () => {
    expect(queryNode('Pilea 8')).toBeOnTheScreen();

    await pressAndFinishAnimation('Hide the cuttings of Pilea 2');

    expect(queryNode('Pilea 8')).not.toBeOnTheScreen();
  });
});

describe('40 siblings', () => {
  beforeEach(() => renderTree({ descendantCount: 40, childrenPerPlant: 40 }));

  it('mounts only the siblings near the viewport', () => {
    expect(listTreeNodeLabels()).toHaveLength(8);
  });

  it('mounts more siblings after zooming out', async () => {
    await pressAndFinishAnimation('Zoom out');

    expect(listTreeNodeLabels().length).toBeGreaterThan(8);
  });

  it('reaches the first sibling with the buttons alone', async () => {
    for (let pressCount = 0; pressCount < 10; pressCount += 1) {
      await pressAndFinishAnimation('Move left');
    }

    expect(queryNode('Pilea 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Move left')).toBeDisabled();
  });

  it('returns to the initial view', async () => {
    const initialLabels = listTreeNodeLabels();
    await pressAndFinishAnimation('Move right');
    expect(listTreeNodeLabels()).not.toEqual(initialLabels);

    await pressAndFinishAnimation('Back to this plant');

    expect(listTreeNodeLabels()).toEqual(initialLabels);
  });
});

it('reaches generation 30 by expanding four generations at a time', async () => {
  await renderTree({ descendantCount: 29, childrenPerPlant: 1 });

  for (const number of [4, 8, 12, 16, 20, 24, 28]) {
    await pressAndFinishAnimation('Move down');
    await pressAndFinishAnimation(`Show 1 cutting of Pilea ${number}`);
  }

  expect(screen.getByLabelText(/^Pilea 29, .*, generation 30, /)).toBeOnTheScreen();
});

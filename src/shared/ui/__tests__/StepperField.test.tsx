import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { flushUpdates } from '../../../../test/userActions';
import '../../../i18n/i18n';
import { StepperField } from '../form/StepperField';

function Stepper() {
  const [value, setValue] = useState(1);
  return (
    <StepperField
      label="Cuttings"
      value={value}
      valueText={String(value)}
      min={1}
      max={5}
      onChange={setValue}
    />
  );
}

function getIncreaseButton() {
  return screen.getByRole('button', { name: 'Increase: Cuttings' });
}

async function advanceRepeatIntervals(intervalCount: number) {
  for (let index = 0; index < intervalCount; index += 1) {
    await flushUpdates();
  }
}

beforeEach(() => {
  render(<Stepper />);
  fireEvent(getIncreaseButton(), 'longPress');
});

it('repeats the step while the button is held', async () => {
  await advanceRepeatIntervals(2);

  expect(screen.getByText('4')).toBeOnTheScreen();
});

it('stops repeating at max', async () => {
  await advanceRepeatIntervals(10);

  expect(screen.getByText('5')).toBeOnTheScreen();
});

it('stops repeating on release', async () => {
  fireEvent(getIncreaseButton(), 'pressOut');

  await advanceRepeatIntervals(2);

  expect(screen.getByText('2')).toBeOnTheScreen();
});

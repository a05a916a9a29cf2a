import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Role } from 'react-native';

type Name = string | RegExp;

/** A write, the reads that follow it and their renders take several turns of the event loop. */
const FLUSH_TURN_COUNT = 5;

/** Lets pending commands, queries and renders finish. Advances the fake time by 100 ms. */
export async function flushUpdates() {
  for (let turn = 0; turn < FLUSH_TURN_COUNT; turn += 1) {
    await act(() => jest.advanceTimersByTimeAsync(20));
  }
}

export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  await flushUpdates();
}

export async function pressByRole(role: Role, name: Name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: Name) {
  return pressByRole('button', name);
}

/** Presses a tab of the tab bar or a segment. */
export function pressTab(name: Name) {
  return pressByRole('tab', name);
}

/** Presses the Home card with this nickname. */
export function openPropagation(nickname: string) {
  return pressButton(new RegExp(`^${nickname}, #`));
}

export async function enterText(label: Name, text: string) {
  const input = await screen.findByLabelText(label);
  fireEvent(input, 'focus', { nativeEvent: {} });
  fireEvent.changeText(input, text);
  await flushUpdates();
}

/** Confirms `YYYY-MM-DD` or `HH:MM` in the open date or time picker. */
export async function pickDateTime(value: string) {
  fireEvent.changeText(await screen.findByTestId('date-time-picker'), value);
  await pressButton('Done');
}

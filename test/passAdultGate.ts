import { screen } from '@testing-library/react-native';

import { DOUBLE_TAP_TIMEOUT_MS } from '../src/components/ui/DoubleTapGuard';
import { advanceTime, pressControl } from './renderApp';

/** The answer to the question on the gate. */
export function getGateProduct(): number {
  const question = String(screen.getByText(/^\d+ × \d+$/).props.children);
  return question.split(' × ').reduce((product, factor) => product * Number(factor), 1);
}

/** Call with the gate on screen. */
export async function passAdultGate(): Promise<void> {
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
  await pressControl(String(getGateProduct()));
}

/** Call on the picker. */
export async function openAdultArea(): Promise<void> {
  await pressControl('Erwachsene');
  await passAdultGate();
}

/** Call on the class overview. Opens the Review. */
export async function openProfile(name: string): Promise<void> {
  await pressControl(new RegExp(`^${name}, bis `));
}

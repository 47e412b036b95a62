import { act, fireEvent, screen } from '@testing-library/react-native';
import escapeRegExp from 'lodash-es/escapeRegExp.js';
import { flushPromises } from '../promises.js';

const waitForFrame = () => new Promise(requestAnimationFrame);

/** Runs `operation`, then lets the app finish the work and renders that follow. */
export async function runAndSettle(operation) {
  let result;
  await act(async () => {
    result = await operation();
    await flushPromises();
  });
  // The stack settles a new screen two frames after it mounts.
  await act(async () => {
    await waitForFrame();
    await waitForFrame();
    await flushPromises();
  });
  return result;
}

export async function pressElement(role, name) {
  const element = await screen.findByRole(role, { name });
  await runAndSettle(() => fireEvent.press(element));
}

export function pressButton(name) {
  return pressElement('button', name);
}

export async function typeText(label, text) {
  const field = await screen.findByLabelText(label);
  await runAndSettle(() => fireEvent.changeText(field, text));
}

export function hasHeading(name) {
  return screen.queryByRole('heading', { name }) !== null;
}

export function listButtonNames() {
  return screen
    .getAllByRole('button')
    .map(button => button.props.accessibilityLabel);
}

/** Matches the accessible name of a card or row by its title. */
export function matchTitle(title) {
  return new RegExp(`^${escapeRegExp(title)}(,|$)`);
}

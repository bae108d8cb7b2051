// What the user finds on the screen and does to it. Each action waits for all that follows from it.
import { DOUBLE_TAP_MS } from '@hanip/rules';
import {
  fireEvent,
  getDefaultNormalizer,
  screen,
  userEvent,
  within,
} from '@testing-library/react-native';
import { Image } from 'expo-image';
import { passTime, settle } from './clock';

const normalise = getDefaultNormalizer();

export function button(name) {
  return screen.getByRole('button', { name });
}

export function heading(name) {
  return screen.getByRole('heading', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

// The labels of the map's pins, in alphabetical order.
export function pins() {
  return screen
    .queryAllByTestId('pin')
    .map((pin) => pin.props.accessibilityLabel)
    .sort();
}

// The texts in each row of a list, top to bottom.
export function rows(testID) {
  return screen.queryAllByTestId(testID).map((row) =>
    within(row)
      .getAllByText(/\S/)
      .map((text) => normalise(text.props.children)),
  );
}

// The addresses of the photos in a part of the screen.
export function photosIn(element) {
  return element.findAllByType(Image).map((image) => image.props.source.uri);
}

export async function tap(element) {
  await userEvent.press(element);
  await settle();
}

// Unlike `tap`, this waits for a button that has only just appeared to take presses.
export async function press(name, role = 'button') {
  const control = screen.getByRole(role, { name });
  const { disabled, busy } = control.props.accessibilityState ?? {};
  if (disabled && !busy) await passTime(DOUBLE_TAP_MS);
  await tap(control);
}

export async function fill(label, text) {
  await userEvent.paste(screen.getByLabelText(label), text);
  await settle();
}

export async function fire(element, event, ...details) {
  fireEvent(element, event, ...details);
  await settle();
}

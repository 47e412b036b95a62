import { Appearance } from 'react-native';
import { colorScheme } from './colorScheme.js';

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('sets the preference %s as the color scheme %s', (appearance, expected) => {
  const setColorScheme = jest
    .spyOn(Appearance, 'setColorScheme')
    .mockImplementation();
  colorScheme.setPreference(appearance);
  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

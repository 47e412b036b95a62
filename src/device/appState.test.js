import { AppState } from 'react-native';
import { appState } from './appState.js';

test('reports only the active state as foreground', () => {
  const values = [];
  appState.subscribe(isForeground => values.push(isForeground));
  const [, emitChange] = AppState.addEventListener.mock.lastCall;
  ['inactive', 'background', 'active'].forEach(emitChange);
  expect(values).toEqual([false, false, true]);
});

import { render } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, Button, TextInput, View } from 'react-native';
import { App } from '../../src/App.js';
import { followLanguagePreference } from '../../src/followPreferences.js';
import { createI18n } from '../../src/locales/createI18n.js';
import { runAndSettle } from './pages/actions.js';

/** Takes the date as YYYY-MM-DD text, in place of the native dialog. */
function TextDatePicker({ value, labels, onConfirm, onCancel }) {
  const [text, setText] = useState(value ?? '');
  return (
    <View>
      <TextInput aria-label="Chosen date" value={text} onChangeText={setText} />
      <Button title={labels.confirm} onPress={() => onConfirm(text)} />
      <Button title={labels.cancel} onPress={onCancel} />
    </View>
  );
}

/**
 * Renders the app on the store of `phone`, a started TestPhone; call it again
 * after a restart. Motion is reduced, so screens and sheets change at once.
 */
export async function renderApp(phone) {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  const { store, services } = phone;
  const i18n = createI18n();
  const platform = {
    DatePicker: TextDatePicker,
    appVersion: services.deviceInfo.appVersion,
    clock: services.clock,
  };
  followLanguagePreference({ i18n, store, services });
  render(<App store={store} i18n={i18n} platform={platform} />);
  await runAndSettle(() => {});
}

/** Makes the system dialogs follow the app's appearance setting. */
export const colorScheme = {
  setPreference(appearance) {
    document.documentElement.style.setProperty(
      '--system-color-scheme',
      appearance === 'system' ? 'light dark' : appearance,
    );
  },
};

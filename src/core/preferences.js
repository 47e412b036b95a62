/** Settings of the phone, shared by every account that uses it. */
export const DEFAULT_PREFERENCES = {
  appearance: 'system',
  language: 'system',
  hasSeenPermissions: false,
  /** The keychain's Session counts only while this is set: iOS keeps it after an uninstall. */
  isSignedIn: false,
  /** The status that the last system prompt gave, by permission name. */
  permissionOutcomes: {},
};

/** Settings of the phone, shared by every account that uses it. */
export const DEFAULT_PREFERENCES = {
  appearance: 'system',
  language: 'system',
  hasSeenPermissions: false,
  /** False in a new installation, although the iOS keychain outlives the old one. */
  hasSignedIn: false,
  /** The status that the last system prompt gave, by permission name. */
  permissionOutcomes: {},
};

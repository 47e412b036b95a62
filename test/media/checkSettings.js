// Runs before the emulators start, so that a missing setting is reported at once.
import { readMediaStoreSettings } from '../../functions/presign.js';

try {
  readMediaStoreSettings(process.env);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}

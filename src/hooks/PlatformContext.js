import { createContext } from 'react';

/** What the entry point gives the UI: `{ DatePicker, appVersion, clock }`. */
export const PlatformContext = createContext(null);

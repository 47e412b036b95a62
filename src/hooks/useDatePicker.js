import { useContext } from 'react';
import { PlatformContext } from './PlatformContext.js';

/** Returns the date picker component, which is open while it is mounted. */
export function useDatePicker() {
  return useContext(PlatformContext).DatePicker;
}

import { useContext } from 'react';
import { PlatformContext } from './PlatformContext.js';

export function useAppVersion() {
  return useContext(PlatformContext).appVersion;
}

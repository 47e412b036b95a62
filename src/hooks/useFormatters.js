import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters } from '../locales/formatters.js';
import { PlatformContext } from './PlatformContext.js';

/** Returns the date and number formatters of the current locale. */
export function useFormatters() {
  const { t, i18n } = useTranslation();
  const { clock } = useContext(PlatformContext);
  const locale = i18n.language;
  return useMemo(
    () => createFormatters({ locale, t, clock }),
    [locale, t, clock],
  );
}

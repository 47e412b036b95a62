import { useTranslation } from 'react-i18next';
import { LOW_STORAGE_BYTES, MIN_CAPTURE_BYTES } from '../core/index.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { Banner } from './Banner.js';

/** Renders nothing while `freeBytes` is sufficient or not yet known (null). */
export function LowStorageBanner({ freeBytes }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  if (freeBytes === null || freeBytes >= LOW_STORAGE_BYTES) {
    return null;
  }
  const sizes = {
    free: formatBytes(freeBytes),
    limit: formatBytes(MIN_CAPTURE_BYTES),
  };
  return freeBytes < MIN_CAPTURE_BYTES ? (
    <Banner
      tone="error"
      title={t('common.storageFull.title')}
      message={t('common.storageFull.message', sizes)}
    />
  ) : (
    <Banner
      tone="warning"
      title={t('common.storageLow.title')}
      message={t('common.storageLow.message', sizes)}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { Pill } from './Pill.js';
import { getStatusAppearance, getStatusLabel } from './responseStatuses.js';

export function StatusPill({ status, count }) {
  const { t } = useTranslation();
  return (
    <Pill
      label={getStatusLabel(t, status, count)}
      {...getStatusAppearance(status, count)}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow.js';
import { PERMISSION_ICONS, usePermission } from '../shared/usePermission.js';

/** Prompts for a permission that was never asked, else opens the phone's settings. */
export function PermissionRow({ name }) {
  const { t } = useTranslation();
  const { status, isGranted, request, openSettings } = usePermission(name);
  const canPrompt = status === 'notAsked';
  const statusText = t(`permissions.status.${status}`);
  const consequence = canPrompt
    ? t('permissions.tapToAllow')
    : t(`permissions.without.${name}`);
  return (
    <ListRow
      icon={PERMISSION_ICONS[name]}
      tone={isGranted ? 'accent' : 'neutral'}
      title={t(`permissions.name.${name}`)}
      subtitle={isGranted ? statusText : `${statusText}. ${consequence}`}
      hint={canPrompt ? undefined : t('permissions.openSettings')}
      trailingIcon={canPrompt ? 'chevron-forward' : 'open-outline'}
      onPress={canPrompt ? request : openSettings}
    />
  );
}

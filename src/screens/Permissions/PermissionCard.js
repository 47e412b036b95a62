import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { CardHeading } from '../../components/CardHeading.js';
import { Pill } from '../../components/Pill.js';
import { PERMISSION_ICONS, usePermission } from '../shared/usePermission.js';

export function PermissionCard({ name }) {
  const { t } = useTranslation();
  const { status, isGranted, request, openSettings } = usePermission(name);
  const canPrompt = status === 'notAsked' || status === 'denied';
  return (
    <Card>
      <CardHeading
        icon={PERMISSION_ICONS[name]}
        title={t(`permissions.name.${name}`)}
      />
      <AppText color="textSecondary">
        {t(`permissions.purpose.${name}`)}
      </AppText>
      {status !== 'notAsked' && (
        <Pill
          label={t(`permissions.status.${status}`)}
          icon={isGranted ? 'checkmark-circle' : 'remove-circle-outline'}
          tone={isGranted ? 'success' : 'neutral'}
        />
      )}
      {canPrompt && (
        <Button
          variant="tinted"
          label={t(`permissions.allow.${name}`)}
          onPress={request}
        />
      )}
      {!canPrompt && !isGranted && (
        <Button
          variant="tinted"
          icon="open-outline"
          label={t('permissions.openSettings')}
          onPress={openSettings}
        />
      )}
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { HeroHeader } from '../../components/HeroHeader.js';
import { Screen } from '../../components/Screen.js';
import { ScrollContent } from '../../components/ScrollContent.js';
import { completePermissionsIntro } from '../../controllers/permissions.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { PermissionCard } from './PermissionCard.js';

export function PermissionsScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isCompact = useIsCompact();
  const introduction = (
    <AppText color={isCompact ? 'textSecondary' : 'onHeaderSecondary'}>
      {t('permissions.introduction')}
    </AppText>
  );
  return (
    <Screen
      header={
        <HeroHeader title={t('permissions.title')}>
          {!isCompact && introduction}
        </HeroHeader>
      }
      footer={
        <Button
          label={t('common.continue')}
          onPress={() => dispatch(completePermissionsIntro())}
        />
      }
    >
      <ScrollContent>
        {isCompact && introduction}
        <PermissionCard name="location" />
        <PermissionCard name="notifications" />
      </ScrollContent>
    </Screen>
  );
}

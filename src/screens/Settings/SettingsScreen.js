import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Header } from '../../components/Header.js';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/RowGroup.js';
import { Screen } from '../../components/Screen.js';
import { ScrollContent } from '../../components/ScrollContent.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { LANGUAGE_NAMES } from '../../locales/languages.js';
import { selectSession } from '../../redux/sessionSlice.js';
import { selectWorkspaceName } from '../../redux/surveysSlice.js';
import { AppVersion } from '../shared/AppVersion.js';
import { SignInBanner } from '../shared/StatusBanners.js';
import { PermissionRow } from './PermissionRow.js';
import { PreferenceRow } from './PreferenceRow.js';
import { SignOutSheet } from './SignOutSheet.js';
import { StorageRow } from './StorageRow.js';

export function SettingsScreen() {
  const { t } = useTranslation();
  const email = useSelector(state => selectSession(state)?.email);
  const workspaceName = useSelector(selectWorkspaceName);
  const [isSigningOut, setIsSigningOut] = useState(false);
  const system = t('settings.sameAsPhone');

  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <ScrollContent>
        <RowGroup>
          <ListRow
            icon="person-outline"
            title={email}
            subtitle={workspaceName}
          />
        </RowGroup>
        <SignInBanner />

        <SectionTitle>{t('settings.permissions')}</SectionTitle>
        <RowGroup>
          <PermissionRow name="location" />
          <PermissionRow name="notifications" />
        </RowGroup>

        <SectionTitle>{t('settings.thisPhone')}</SectionTitle>
        <RowGroup>
          <StorageRow />
          <PreferenceRow
            name="appearance"
            icon="contrast"
            title={t('settings.appearance')}
            labels={{
              system,
              light: t('settings.light'),
              dark: t('settings.dark'),
            }}
          />
          <PreferenceRow
            name="language"
            icon="language"
            title={t('settings.language')}
            note={t('settings.languageNote')}
            labels={{ system, ...LANGUAGE_NAMES }}
          />
        </RowGroup>

        <Button
          variant="danger"
          icon="log-out-outline"
          label={t('settings.signOut.start')}
          onPress={() => setIsSigningOut(true)}
        />
        <AppVersion color="textSecondary" />
      </ScrollContent>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { Header } from '../../components/Header.js';
import { HeaderTextButton } from '../../components/HeaderTextButton.js';
import { Screen } from '../../components/Screen.js';
import { ScrollContent } from '../../components/ScrollContent.js';
import { showToast } from '../../components/toast.js';
import { signInAgain } from '../../controllers/session.js';
import { selectSession } from '../../redux/sessionSlice.js';
import { CredentialsForm } from '../shared/CredentialsForm.js';

export function SignInAgainScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const email = useSelector(state => selectSession(state)?.email);

  async function submitForm(_email, password) {
    await dispatch(signInAgain(password));
    // The interviewer may have cancelled while the request was in flight.
    if (navigation.isFocused()) {
      showToast(t('signIn.again.done'));
      navigation.goBack();
    }
  }

  const cancelButton = (
    <HeaderTextButton
      label={t('common.cancel')}
      onPress={() => navigation.goBack()}
    />
  );
  return (
    <Screen
      avoidsKeyboard={false}
      header={<Header title={t('signIn.again.title')} left={cancelButton} />}
    >
      <ScrollContent>
        <Card>
          <AppText color="textSecondary">{t('signIn.again.message')}</AppText>
          <CredentialsForm
            fixedEmail={email}
            connectionMessage={t('signIn.again.connectionNeeded')}
            onSubmit={submitForm}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

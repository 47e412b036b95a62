import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { IconButton } from '../../components/IconButton.js';
import { TextField } from '../../components/TextField.js';
import { isConnectionError } from '../../core/errors.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { spacing } from '../../theme/tokens.js';

/**
 * Calls `onSubmit(email, password)` and shows why it rejected. With
 * `fixedEmail`, only the password can be edited.
 */
export function CredentialsForm({ fixedEmail, connectionMessage, onSubmit }) {
  const { t } = useTranslation();
  const emailRef = useRef(null);
  const passwordRef = useRef(null);
  const [email, setEmail] = useState(fixedEmail ?? '');
  const [password, setPassword] = useState('');
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const submission = useAsyncAction(onSubmit);
  const isEmailMissing = email.trim() === '';
  const isPasswordMissing = password === '';

  function submitForm() {
    setWasSubmitted(true);
    if (isEmailMissing) {
      emailRef.current.focus();
    } else if (isPasswordMissing) {
      passwordRef.current.focus();
    } else {
      Keyboard.dismiss();
      submission.run(email, password);
    }
  }

  return (
    <View style={styles.form}>
      <TextField
        ref={emailRef}
        label={t('signIn.email')}
        icon="mail-outline"
        value={email}
        onChangeText={setEmail}
        readOnly={fixedEmail !== undefined}
        error={wasSubmitted && isEmailMissing && t('signIn.emailMissing')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        // Password managers pair a password with a username, not an address.
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current.focus()}
      />
      <TextField
        ref={passwordRef}
        label={t('signIn.password')}
        icon="lock-closed-outline"
        value={password}
        onChangeText={setPassword}
        error={wasSubmitted && isPasswordMissing && t('signIn.passwordMissing')}
        secureTextEntry={!isPasswordVisible}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="current-password"
        enterKeyHint="go"
        submitBehavior="submit"
        onSubmitEditing={submitForm}
        accessory={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            color="textSecondary"
            label={
              isPasswordVisible
                ? t('signIn.hidePassword')
                : t('signIn.showPassword')
            }
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      {submission.error && (
        <SignInError
          error={submission.error}
          connectionMessage={connectionMessage}
        />
      )}
      <Button
        label={t('signIn.submit')}
        isLoading={submission.isRunning}
        onPress={submitForm}
      />
    </View>
  );
}

function SignInError({ error, connectionMessage }) {
  const { t, i18n } = useTranslation();
  if (isConnectionError(error)) {
    return (
      <Banner
        tone="error"
        icon="cloud-offline-outline"
        title={connectionMessage}
      />
    );
  }
  const key = `signIn.errors.${error.code}`;
  return i18n.exists(key) ? (
    <Banner tone="error" title={t(key)} />
  ) : (
    <Banner tone="error" title={t('signIn.failed')} detail={error.message} />
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.gutter } });

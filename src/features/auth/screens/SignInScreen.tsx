import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type TextInput} from 'react-native';
import {
  AppText,
  Button,
  Callout,
  IconButton,
  TextField,
} from '../../../shared/components';
import {useAnnouncement} from '../../../shared/hooks/useAnnouncement';
import {AuthLayout} from '../components/AuthLayout';
import {EmailField} from '../components/EmailField';
import {PasswordResetSheet} from '../components/PasswordResetSheet';
import {useSignIn} from '../hooks/useSignIn';

export function SignInScreen() {
  const {t} = useTranslation();
  const form = useSignIn();
  const passwordInput = useRef<TextInput>(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [isResetVisible, setIsResetVisible] = useState(false);
  useAnnouncement(form.failureMessage);

  return (
    <AuthLayout>
      <AppText role="heading" variant="title">
        {t('auth.signIn')}
      </AppText>
      {form.signOutMessage ? (
        <Callout icon="information-circle" message={form.signOutMessage} />
      ) : null}
      <EmailField
        value={form.email}
        errorMessage={form.emailError}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={form.setEmail}
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <TextField
        ref={passwordInput}
        label={t('auth.password')}
        icon="key-outline"
        value={form.password}
        errorMessage={form.passwordError}
        secureTextEntry={!isPasswordVisible}
        autoCapitalize="none"
        autoComplete="current-password"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={form.setPassword}
        onSubmitEditing={form.submitForm}
        trailing={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            variant="plain"
            accessibilityLabel={t(
              isPasswordVisible ? 'auth.hidePassword' : 'auth.showPassword',
            )}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      {form.failureMessage ? (
        <Callout
          icon="alert-circle"
          tone="problem"
          message={form.failureMessage}
        />
      ) : null}
      <View>
        <Button
          label={t('auth.signIn')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
        <Button
          label={t('auth.forgotPassword')}
          variant="link"
          onPress={() => setIsResetVisible(true)}
        />
        <AppText variant="caption" color="textSecondary" align="center">
          {t('auth.footnote')}
        </AppText>
        {isResetVisible && (
          <PasswordResetSheet
            initialEmail={form.email}
            onClose={() => setIsResetVisible(false)}
          />
        )}
      </View>
    </AuthLayout>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormPasswordField, FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { useSession } from '../../hooks/account/useSession';
import { usePreference } from '../../hooks/useRuntime';
import { useFormatters } from '../../i18n/useFormatters';
import { parseServerUrl } from '../../utils/parseServerUrl';
import { ForgotPasswordSheet } from './ForgotPasswordSheet';
import { SignInLink } from './SignInLink';
import { signInSchema } from './signInSchema';
import { useConnectionTest, useSignIn } from './useSignIn';

export function SignInForm() {
  const { t, formatError } = useFormatters();
  const [lastServerUrl] = usePreference('lastServerUrl');
  const { lastUsername = '' } = useSession();
  const connectionTest = useConnectionTest();
  const signIn = useSignIn();
  // The `{baseUrl, username}` for which Forgot password is open, or null.
  const [helpTarget, setHelpTarget] = useState(null);
  const { control, handleSubmit, trigger, getValues, setValue, setFocus, clearErrors } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { address: lastServerUrl, username: lastUsername, password: '' },
    reValidateMode: 'onSubmit',
  });

  function normalizeAddress() {
    const { baseUrl } = parseServerUrl(getValues('address'));
    setValue('address', baseUrl);
    return baseUrl;
  }

  async function handleTest() {
    signIn.clearError();
    if (await trigger('address')) await connectionTest.run(normalizeAddress());
  }

  const handleSignIn = handleSubmit(({ username, password }) => {
    if (!connectionTest.serverVersion) connectionTest.reset();
    return signIn.run({ baseUrl: normalizeAddress(), username, password });
  });

  function handleEdit(name) {
    clearErrors(name);
    signIn.cancel();
    signIn.clearError();
    if (name === 'address') connectionTest.reset();
  }

  function fillFromLink({ baseUrl, username }) {
    const changes = Object.entries({ address: baseUrl, username }).filter(
      ([name, value]) => value && value !== getValues(name),
    );
    for (const [name, value] of changes) {
      setValue(name, value);
      handleEdit(name);
    }
    // A password that was typed for one server or user must not be sent for another.
    if (changes.length > 0) setValue('password', '');
    setHelpTarget(null);
  }

  async function openPasswordHelp() {
    if (!(await trigger('address', { shouldFocus: true }))) return;
    setHelpTarget({ baseUrl: normalizeAddress(), username: getValues('username') });
  }

  return (
    <Card>
      <FormTextField
        control={control}
        name="address"
        label={t('auth.serverAddress')}
        icon="lock-outline"
        placeholder={t('auth.serverPlaceholder')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        error={connectionTest.error && formatError(connectionTest.error)}
        onChangeText={() => handleEdit('address')}
        onSubmitEditing={() => setFocus('username')}
      />
      {connectionTest.serverVersion ? (
        <Notice
          tone="success"
          message={t('auth.connected', { version: connectionTest.serverVersion })}
        />
      ) : null}
      <Button
        isCompact
        variant="secondary"
        label={t('auth.testConnection')}
        isBusy={connectionTest.isPending}
        onPress={handleTest}
      />
      <FormTextField
        control={control}
        name="username"
        label={t('auth.username')}
        icon="account-outline"
        placeholder={t('auth.usernameOrEmail')}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={() => handleEdit('username')}
        onSubmitEditing={() => setFocus('password')}
      />
      <FormPasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        returnKeyType="go"
        onChangeText={() => handleEdit('password')}
        onSubmitEditing={handleSignIn}
      />
      {signIn.error && <Notice message={formatError(signIn.error)} />}
      {signIn.isQueued && (
        <Notice
          isAnnounced
          tone="brand"
          icon="timer-sand"
          message={t('auth.queued')}
          detail={t('auth.queuedDetail')}
        />
      )}
      <Button label={t('auth.signIn')} isBusy={signIn.isPending} onPress={handleSignIn} />
      <Button
        isCompact
        variant="text"
        label={t(signIn.isQueued ? 'common.cancel' : 'auth.forgotPassword')}
        onPress={signIn.isQueued ? signIn.cancel : openPasswordHelp}
      />
      {helpTarget && <ForgotPasswordSheet {...helpTarget} onClose={() => setHelpTarget(null)} />}
      <SignInLink onFill={fillFromLink} />
    </Card>
  );
}

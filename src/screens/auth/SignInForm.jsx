import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormPasswordField, FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { usePreference } from '../../hooks/useRuntime';
import { useFormatters } from '../../i18n/useFormatters';
import { parseServerUrl } from '../../utils/parseServerUrl';
import { useSignIn } from './useSignIn';

const signInSchema = z.object({
  address: z.string().superRefine((address, context) => {
    const { errorCode } = parseServerUrl(address);
    if (errorCode) context.addIssue({ code: 'custom', message: `errors.${errorCode}` });
  }),
  username: z.string().trim().min(1, 'auth.usernameRequired'),
  password: z.string().min(1, 'auth.passwordRequired'),
});

export function SignInForm() {
  const { t, formatError } = useFormatters();
  const [lastServerUrl] = usePreference('lastServerUrl');
  const { connectionTest, signIn } = useSignIn();
  const { control, handleSubmit, trigger, getValues, setValue, setFocus, clearErrors } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { address: lastServerUrl, username: '', password: '' },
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
    signIn.clearError();
    if (name === 'address') connectionTest.reset();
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
      <Button label={t('auth.signIn')} isBusy={signIn.isPending} onPress={handleSignIn} />
    </Card>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormPasswordField } from '../../components/FormTextField';
import { NavigationBar } from '../../components/NavigationBar';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { WriteNotice } from '../../components/WriteNotice';
import { useIsOffline } from '../../hooks/account/useAccount';
import { useProfile } from '../../hooks/account/useProfile';
import { useSession } from '../../hooks/account/useSession';
import { useToast } from '../../hooks/useToast';
import { useFormatters } from '../../i18n/useFormatters';
import { usePasswordChange } from './useAccountSettings';

const MIN_PASSWORD_LENGTH = 8;

const passwordSchema = z.object({
  currentPassword: z.string().min(1, 'auth.passwordRequired'),
  newPassword: z.string().min(MIN_PASSWORD_LENGTH, 'fieldErrors.too_short'),
});

/** Opened from Settings, and the only screen while the account has a one-time password. */
export function ChangePasswordScreen({ navigation }) {
  const { t, formatFieldError } = useFormatters();
  const { user } = useProfile();
  const { mustChangePassword } = user;
  const { signOut, oneTimePassword = '' } = useSession();
  const { showSuccess, showError } = useToast();
  const isOffline = useIsOffline();
  const change = usePasswordChange();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(passwordSchema),
    defaultValues: { currentPassword: mustChangePassword ? oneTimePassword : '', newPassword: '' },
  });

  const handleSave = handleSubmit(async (passwords) => {
    if (isOffline) return;
    const { data } = await change.run(passwords, user);
    if (!data) return;
    if (data.newPassword !== passwords.newPassword) showError(t('settings.passwordChangedEarlier'));
    else if (data.wasCalendarFeedActive) showSuccess(t('settings.passwordChangedCalendarOff'));
    else showSuccess(t('settings.passwordChanged'));
    // The user may have left the screen while the request was running.
    if (!mustChangePassword && navigation.isFocused()) navigation.goBack();
  });

  function getFieldProps(name) {
    const fieldError = change.error?.fieldErrors?.[name];
    return {
      control,
      name,
      label: t(`settings.${name}`),
      error: fieldError && formatFieldError(fieldError),
      onChangeText: change.clearError,
    };
  }

  return (
    <Screen>
      <NavigationBar
        title={t(mustChangePassword ? 'settings.choosePassword' : 'settings.changePassword')}
        onBack={mustChangePassword ? undefined : navigation.goBack}
      />
      <ScrollContent>
        {mustChangePassword && <Notice tone="brand" message={t('settings.firstPasswordHelp')} />}
        <Card>
          <FormPasswordField
            {...getFieldProps('currentPassword')}
            autoComplete="current-password"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('newPassword')}
          />
          <FormPasswordField
            {...getFieldProps('newPassword')}
            minLength={MIN_PASSWORD_LENGTH}
            autoComplete="new-password"
            returnKeyType="done"
            onSubmitEditing={handleSave}
          />
          <Text variant="caption" color="secondaryText">
            {t('settings.passwordHelp', { minLength: MIN_PASSWORD_LENGTH })}
          </Text>
        </Card>
        {user.calendarFeedActive && (
          <Notice
            tone="warning"
            icon="calendar-remove-outline"
            message={t('settings.passwordEndsCalendar')}
          />
        )}
        {mustChangePassword && (
          <Button variant="text" label={t('auth.signOut')} onPress={signOut} />
        )}
      </ScrollContent>
      <ActionBar>
        <WriteNotice
          isOffline={isOffline}
          error={change.error?.code === 'validation_failed' ? null : change.error}
        />
        <Button
          label={t('common.save')}
          isBusy={change.isPending}
          isDisabled={isOffline}
          onPress={handleSave}
        />
      </ActionBar>
    </Screen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing, usePalette } from '../../theme';
import { signInSchema } from './signInSchema';
import { usePasswordHelp } from './usePasswordHelp';

const resetSchema = signInSchema.pick({ username: true });

function ResetForm({ initialUsername, reset, onSent }) {
  const { t, formatError } = useFormatters();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetSchema),
    defaultValues: { username: initialUsername },
  });
  const handleSend = handleSubmit(async ({ username }) => {
    if ((await reset.run(username)).data) onSent(username);
  });

  return (
    <>
      <Text color="secondaryText">{t('auth.reset.help')}</Text>
      <FormTextField
        control={control}
        name="username"
        label={t('auth.usernameOrEmail')}
        icon="account-outline"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onChangeText={reset.clearError}
        onSubmitEditing={handleSend}
      />
      {reset.error && <Notice message={formatError(reset.error)} />}
      <Button label={t('auth.reset.send')} isBusy={reset.isPending} onPress={handleSend} />
    </>
  );
}

function Contact({ caption, options: { helpContact, directoryEnabled } }) {
  const { t } = useFormatters();
  return (
    <Notice
      tone="brand"
      icon="account-question-outline"
      caption={caption}
      message={
        helpContact ? t('auth.reset.ask', { helpContact }) : t('auth.reset.askAdministrator')
      }
      detail={directoryEnabled ? t('auth.reset.directory') : undefined}
    />
  );
}

function SheetContent({ baseUrl, username, onClose }) {
  const { t, formatError } = useFormatters();
  const palette = usePalette();
  const { options, error, reload, reset } = usePasswordHelp(baseUrl);
  const [sentUsername, setSentUsername] = useState(null);
  const doneButton = <Button variant="secondary" label={t('common.done')} onPress={onClose} />;

  if (error) {
    return (
      <>
        <Notice message={formatError(error)} />
        <Button variant="secondary" icon="refresh" label={t('common.retry')} onPress={reload} />
      </>
    );
  }
  if (!options) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={palette.link}
        style={styles.loading}
      />
    );
  }
  if (!options.passwordResetEnabled) {
    return (
      <>
        <Text color="secondaryText">{t('auth.reset.noMail')}</Text>
        <Contact options={options} />
        {doneButton}
      </>
    );
  }
  if (!sentUsername) {
    return <ResetForm initialUsername={username} reset={reset} onSent={setSentUsername} />;
  }
  return (
    <>
      <Notice
        tone="success"
        icon="email-check-outline"
        message={t('auth.reset.sent')}
        detail={t('auth.reset.sentDetail', { username: sentUsername })}
      />
      <Contact caption={t('auth.reset.nothingArrives')} options={options} />
      {doneButton}
    </>
  );
}

/** Sends a reset link when the server has mail, and otherwise says whom to ask. */
export function ForgotPasswordSheet(props) {
  const { t } = useFormatters();
  return (
    <Sheet title={t('auth.reset.title')} onClose={props.onClose}>
      <SheetContent {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  loading: { padding: spacing.xxxl },
});

import { Component, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../hooks/useRuntime';
import { RestartScreen } from './RestartScreen';

function ErrorScreen() {
  const { t } = useTranslation();
  const { services, sessionManager } = useRuntime();
  useEffect(() => {
    services.splashScreen.hide();
  }, [services]);

  async function restartApp() {
    // Saved data that caused the exception would cause it again at every launch.
    const { account } = sessionManager.store.getState();
    await Promise.allSettled([account?.cache.removeSavedData()]);
    services.restartApp();
  }

  return (
    <RestartScreen
      icon="alert-circle-outline"
      tone="danger"
      title={t('recovery.errorTitle')}
      message={t('recovery.errorMessage')}
      note={t('recovery.errorPrivacy')}
      onRestart={restartApp}
    />
  );
}

/** Shows a restart screen in place of `children` after an exception in rendering. It reports nothing. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    return this.state.hasFailed ? <ErrorScreen /> : this.props.children;
  }
}

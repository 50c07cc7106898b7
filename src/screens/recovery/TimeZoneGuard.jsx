import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppResume } from '../../hooks/useAppResume';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useRuntime } from '../../hooks/useRuntime';
import { RestartScreen } from './RestartScreen';

/**
 * Replaces `children` once the phone's time zone differs from the one at launch. Hermes caches the
 * zone for the life of a JavaScript runtime, so until a restart every local time would be wrong.
 */
export function TimeZoneGuard({ children }) {
  const { t } = useTranslation();
  const { services, launchTimeZone } = useRuntime();
  // The zone is read again each minute and on each resume.
  const [, setResumeCount] = useState(0);
  useAppResume(() => setResumeCount((count) => count + 1));
  useCurrentMinute();

  const timeZone = services.locale.getTimeZone();
  if (timeZone === launchTimeZone) return children;
  return (
    <RestartScreen
      icon="earth"
      title={t('recovery.zoneTitle')}
      message={t('recovery.zoneMessage', { timeZone })}
      onRestart={services.restartApp}
    />
  );
}

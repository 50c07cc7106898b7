import { useState } from 'react';

import { Button } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { LinkRow } from '../../components/LinkRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { usePreference, useServices } from '../../hooks/useRuntime';
import { useFormatters } from '../../i18n/useFormatters';

const REMINDER_OPTIONS = [null, 5, 15, 60];

export function ReminderSetting() {
  const { t, formatDuration } = useFormatters();
  const { notifications } = useServices();
  const [reminderMinutes, setReminderMinutes] = usePreference('reminderMinutes');
  const [isChoosing, setIsChoosing] = useState(false);

  const formatOption = (minutes) =>
    minutes
      ? t('settings.reminderBefore', { duration: formatDuration(minutes) })
      : t('settings.reminderOff');

  function selectOption(minutes) {
    setReminderMinutes(minutes);
    setIsChoosing(false);
  }

  return (
    <>
      <LinkRow
        icon="bell-ring-outline"
        label={t('settings.reminder')}
        value={formatOption(reminderMinutes)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet title={t('settings.reminder')} onClose={() => setIsChoosing(false)}>
          <Text color="secondaryText">{t('settings.reminderHelp')}</Text>
          <ChipGroup role="radiogroup">
            {REMINDER_OPTIONS.map((minutes) => (
              <Chip
                key={String(minutes)}
                isHalfWidth
                label={formatOption(minutes)}
                isSelected={minutes === reminderMinutes}
                onPress={() => selectOption(minutes)}
              />
            ))}
          </ChipGroup>
          {notifications.hasExactAlarmSetting && (
            <>
              <Notice
                tone="brand"
                icon="alarm"
                message={t('settings.exactAlarms')}
                detail={t('settings.exactAlarmsDetail')}
              />
              <Button
                variant="secondary"
                label={t('settings.exactAlarmsOpen')}
                onPress={() => notifications.openExactAlarmSetting()}
              />
            </>
          )}
        </Sheet>
      )}
    </>
  );
}

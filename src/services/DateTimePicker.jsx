import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { useLatestCallback } from '../utils/useLatestCallback';

/** Converts between wall-clock strings and the Date objects of the native picker. */
const CONVERTERS = {
  date: {
    parse: (value) => dayjs(value).toDate(),
    format: (date) => dayjs(date).format('YYYY-MM-DD'),
  },
  // UTC has no daylight saving time, so the picker never shifts a time that the local zone skips.
  time: {
    timeZoneName: 'UTC',
    parse: (value) => new Date(`2000-01-01T${value}:00Z`),
    format: (date) => date.toISOString().slice(11, 16),
  },
};

function createNativeProps({ mode, value, minimumDate }, onValueChange) {
  const { parse, format, timeZoneName } = CONVERTERS[mode];
  return {
    mode,
    timeZoneName,
    value: parse(value),
    minimumDate: mode === 'date' && minimumDate ? parse(minimumDate) : undefined,
    onValueChange: (_event, date) => onValueChange(format(date)),
  };
}

function AndroidPicker({ mode, value, minimumDate, is24Hour, onSelect, onDismiss }) {
  const { t } = useTranslation();

  // The library's component reopens the dialog whenever a callback changes identity.
  const openDialog = useLatestCallback(() =>
    DateTimePickerAndroid.open({
      ...createNativeProps({ mode, value, minimumDate }, onSelect),
      is24Hour,
      onDismiss,
      // Otherwise the field would stay open without a dialog, and ignore every further press.
      onError: onDismiss,
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, openDialog]);

  return null;
}

function IosPicker({ mode, value, minimumDate, title, onSelect, onDismiss }) {
  const { t, i18n } = useTranslation();
  // The calendar shows an earlier value as minimumDate, and reports no change when that is tapped.
  const [draftValue, setDraftValue] = useState(value < minimumDate ? minimumDate : value);

  return (
    <Sheet title={title} onClose={onDismiss}>
      <NativePicker
        {...createNativeProps({ mode, value: draftValue, minimumDate }, setDraftValue)}
        display={mode === 'date' ? 'inline' : 'spinner'}
        // A locale on the time picker would override the phone's 12- or 24-hour setting.
        locale={mode === 'date' ? i18n.language : undefined}
        style={styles.picker}
      />
      <Button label={t('common.done')} onPress={() => onSelect(draftValue)} />
    </Sheet>
  );
}

/**
 * The system's picker; mount it only while it is open. `value`, `minimumDate` and the argument of
 * `onSelect` are wall-clock strings: "2027-03-28" in date mode, "03:30" in time mode.
 */
export const DateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

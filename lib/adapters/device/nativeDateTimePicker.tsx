import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePicker, DateTimePickerProps } from '../types';

const WEEKDAYS_FROM_SUNDAY = [0, 1, 2, 3, 4, 5, 6] as const;

/** The picker works in UTC, where no clock change can skip or repeat the chosen time. */
function getSharedOptions({
  mode,
  value,
  minDate,
  maxDate,
  onChange,
  onDismiss,
}: DateTimePickerProps) {
  const isDate = mode === 'date';
  return {
    mode,
    timeZoneName: 'UTC',
    value: new Date(isDate ? `${value}T12:00:00Z` : `2020-01-15T${value}:00Z`),
    minimumDate: isDate ? new Date(`${minDate}T00:00:00Z`) : undefined,
    maximumDate: isDate ? new Date(`${maxDate}T23:59:00Z`) : undefined,
    onDismiss,
    onValueChange(_event: unknown, date: Date) {
      const isoText = date.toISOString();
      onChange(isDate ? isoText.slice(0, 10) : isoText.slice(11, 16));
    },
  };
}

/** Opens the dialog once: the library's component would reopen it on every render. */
function AndroidPicker(props: DateTimePickerProps): null {
  const { mode } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getSharedOptions(props),
      is24Hour: props.uses24HourClock,
      firstDayOfWeek: WEEKDAYS_FROM_SUNDAY[props.firstWeekday % 7],
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  const isDate = props.mode === 'date';
  return (
    <NativePicker
      {...getSharedOptions(props)}
      aria-label={props.label}
      display={isDate ? 'inline' : 'spinner'}
      themeVariant={props.colourScheme}
      accentColor={props.accentColour}
      style={styles.picker}
    />
  );
}

export const nativeDateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Component: AndroidPicker }
    : { presentation: 'inline', Component: IosPicker };

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

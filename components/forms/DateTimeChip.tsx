import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, Chip, Sheet } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import { useDeviceLocale, useFormatter } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useColourScheme, usePalette } from '@/contexts/ThemeContext';
import type { DateTimePickerProps } from '@/lib/adapters/types';
import { capitalise, type DateStyle } from '@/lib/formatting/createFormatter';

type PickerProps = Pick<DateTimePickerProps, 'mode' | 'label' | 'value' | 'onChange'>;

/** The platform's date or time picker, open for as long as it is rendered. */
export function DateTimePrompt({
  mode,
  label,
  value,
  onChange,
  onClose,
}: PickerProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { presentation, Component: Picker } = useServices().adapters.dateTimePicker;
  const { uses24HourClock, firstWeekday } = useDeviceLocale();
  const [draftValue, setDraftValue] = useState(value);
  const pickerProps = {
    mode,
    label,
    uses24HourClock,
    firstWeekday,
    minDate: LIMITS.minDate,
    maxDate: LIMITS.maxDate,
    colourScheme: useColourScheme(),
    accentColour: usePalette().primary,
    onDismiss: onClose,
  };

  function confirmValue(confirmedValue: string): void {
    onClose();
    onChange(confirmedValue);
  }

  if (presentation === 'dialog')
    return <Picker {...pickerProps} value={value} onChange={confirmValue} />;

  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={
        <Button size="large" label={t('common.done')} onPress={() => confirmValue(draftValue)} />
      }
    >
      <Picker {...pickerProps} value={draftValue} onChange={setDraftValue} />
    </Sheet>
  );
}

export interface DateTimeChipProps extends PickerProps {
  dateStyle?: DateStyle;
  /** Shown instead of `value`, which is then only where the picker opens. */
  placeholder?: string;
}

/** Shows a date or a time, and opens its picker. */
export function DateTimeChip({
  dateStyle,
  placeholder,
  ...pickerProps
}: DateTimeChipProps): ReactElement {
  const { formatDate, formatTime } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const { mode, label, value } = pickerProps;
  const text =
    placeholder ?? (mode === 'date' ? capitalise(formatDate(value, dateStyle)) : formatTime(value));

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Chip label={text} accessibilityLabel={`${label}, ${text}`} onPress={openPicker} />
      {isOpen && <DateTimePrompt {...pickerProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}

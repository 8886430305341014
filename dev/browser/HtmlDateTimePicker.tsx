import type { ReactElement } from 'react';

import { PALETTES } from '@/constants/colours';
import { RADIUS, SPACING } from '@/constants/spacing';
import type { DateTimePickerProps } from '@/lib/adapters/types';

/** Stands in for the native picker. */
export function HtmlDateTimePicker({
  mode,
  label,
  value,
  minDate,
  maxDate,
  colourScheme,
  onChange,
}: DateTimePickerProps): ReactElement {
  const palette = PALETTES[colourScheme];
  return (
    <input
      required
      type={mode}
      aria-label={label}
      defaultValue={value}
      {...(mode === 'date' && { min: minDate, max: maxDate })}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        padding: SPACING.lg,
        border: `1px solid ${palette.outline}`,
        borderRadius: RADIUS.input,
        outlineColor: palette.primary,
        outlineOffset: -2,
        background: palette.surface,
        color: palette.textPrimary,
        colorScheme: colourScheme,
        font: '600 24px system-ui, sans-serif',
      }}
    />
  );
}

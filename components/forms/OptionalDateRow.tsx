import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';

import { Chip, IconButton, ListRow, Row } from '@/components/ui';
import type { LocalDate } from '@/lib/domain/rows';

import { DateTimeChip, DateTimePrompt } from './DateTimeChip';

interface OptionalDateRowProps {
  label: string;
  icon?: LucideIcon;
  value: LocalDate | null;
  /** Where the picker opens while there is no value. */
  initialDate: LocalDate;
  /** Shown while there is no value. */
  emptyText: string;
  /** The label of the button that removes the value. */
  clearLabel: string;
  onChange: (value: LocalDate | null) => void;
}

export function OptionalDateRow({
  label,
  icon,
  value,
  initialDate,
  emptyText,
  clearLabel,
  onChange,
}: OptionalDateRowProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  const pickerProps = { mode: 'date', label, onChange } as const;

  return (
    <>
      <ListRow
        icon={icon}
        title={label}
        trailing={
          value === null ? (
            <Chip
              label={emptyText}
              accessibilityLabel={`${label}, ${emptyText}`}
              onPress={() => setIsPicking(true)}
            />
          ) : (
            <Row gap="xs">
              <DateTimeChip {...pickerProps} value={value} dateStyle="dayShortMonthYear" />
              <IconButton icon={X} label={clearLabel} onPress={() => onChange(null)} />
            </Row>
          )
        }
      />
      {isPicking && (
        <DateTimePrompt {...pickerProps} value={initialDate} onClose={() => setIsPicking(false)} />
      )}
    </>
  );
}

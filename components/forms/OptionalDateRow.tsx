import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { IconButton, ListRow, Row } from '@/components/ui';
import type { LocalDate } from '@/lib/domain/rows';

import { DateTimeChip } from './DateTimeChip';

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
  return (
    <ListRow
      icon={icon}
      title={label}
      trailing={
        <Row gap="xs">
          <DateTimeChip
            mode="date"
            label={label}
            dateStyle="dayShortMonthYear"
            value={value ?? initialDate}
            placeholder={value === null ? emptyText : undefined}
            onChange={onChange}
          />
          {value !== null && (
            <IconButton icon={X} label={clearLabel} onPress={() => onChange(null)} />
          )}
        </Row>
      }
    />
  );
}

import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';

import { playSelectionHaptic } from '@/lib/haptics';

import { RowGroup } from './Card';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import type { Option } from './SegmentedControl';
import { Sheet } from './Sheet';

interface OptionRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a single-choice list. */
export function OptionRow({ isSelected, onPress, ...rowProps }: OptionRowProps): ReactElement {
  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      onPress={handlePress}
      trailing={isSelected && <Icon icon={Check} strokeWidth={2.25} />}
    />
  );
}

interface SelectRowProps<Value> extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the current option and opens a sheet with the others. */
export function SelectRow<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...rowProps
}: SelectRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <ListRow
        {...rowProps}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={rowProps.title} subtitle={rowProps.subtitle} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {options.map((option) => (
              <OptionRow
                key={String(option.value)}
                title={option.label}
                isSelected={option.value === value}
                onPress={() => selectValue(option.value)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

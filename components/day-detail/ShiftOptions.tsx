import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { ShiftTile } from '@/components/schedule/ShiftChip';
import { Button, OptionRow, RowGroup } from '@/components/ui';
import { useWordingContext } from '@/hooks/useWordingContext';
import { listOwnShiftTypes } from '@/lib/domain/queries/shiftTypes';
import { describeShiftType } from '@/lib/formatting/describeShiftType';

interface ShiftOptionsProps {
  /** Null is "off", and undefined a date without an assignment. */
  selectedId: string | null | undefined;
  onSelect: (shiftTypeId: string | null) => void;
  /** Called before another screen opens. */
  onLeave: () => void;
}

export function ShiftOptions({ selectedId, onSelect, onLeave }: ShiftOptionsProps): ReactElement {
  const { view, t, formatter } = useWordingContext();
  const router = useRouter();
  const shiftTypes = listOwnShiftTypes(view);

  function createShiftType(): void {
    onLeave();
    router.push('/edit/shift-type');
  }

  return (
    <>
      <RowGroup>
        {shiftTypes.map((shiftType) => (
          <OptionRow
            key={shiftType.id}
            title={shiftType.name}
            subtitle={describeShiftType(t, formatter, shiftType)}
            leading={<ShiftTile shiftType={shiftType} />}
            isSelected={shiftType.id === selectedId}
            onPress={() => onSelect(shiftType.id)}
          />
        ))}
        <OptionRow
          title={t('day.shift.off')}
          subtitle={t('day.shift.offDetail')}
          leading={<ShiftTile shiftType={null} />}
          isSelected={selectedId === null}
          onPress={() => onSelect(null)}
        />
      </RowGroup>
      <Button
        icon={Plus}
        label={t('day.shift.create')}
        variant={shiftTypes.length === 0 ? 'primary' : 'secondary'}
        onPress={createShiftType}
      />
    </>
  );
}

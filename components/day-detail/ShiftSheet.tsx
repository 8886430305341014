import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';

import { ListRow, RowGroup, Sheet } from '@/components/ui';
import { useSaveEdits } from '@/hooks/useSaveEdits';
import { useWordingContext } from '@/hooks/useWordingContext';
import { assignShift, overrideShiftTimes } from '@/lib/domain/commands/assignments';
import type { Edit } from '@/lib/domain/edits';
import type { LocalDate } from '@/lib/domain/rows';
import { getAssignment, getShiftType } from '@/lib/domain/rules/assignments';
import { listShiftPeriods } from '@/lib/domain/rules/shifts';
import { capitalise } from '@/lib/formatting/createFormatter';
import { describeShiftPeriods } from '@/lib/formatting/describeShiftType';

import { ShiftOptions } from './ShiftOptions';
import { ShiftTimesForm } from './ShiftTimesForm';

interface ShiftSheetProps {
  date: LocalDate;
  onClose: () => void;
}

/** Changes the viewer's shift on `date`, or its times on that date alone. */
export function ShiftSheet({ date, onClose }: ShiftSheetProps): ReactElement {
  const { view, t, formatter } = useWordingContext();
  const saveEdits = useSaveEdits();
  const [isEditingTimes, setIsEditingTimes] = useState(false);
  const assignment = getAssignment(view, view.user.id, date);
  const shiftType = getShiftType(view, assignment);
  const periods = shiftType ? listShiftPeriods(shiftType, assignment) : [];
  const [firstPeriod] = periods;
  const subtitle = capitalise(formatter.formatDate(date));

  async function saveAndClose(edits: Edit[]): Promise<void> {
    if (await saveEdits(edits)) onClose();
  }

  function selectShiftType(shiftTypeId: string | null): void {
    // Assigning the same type again would discard its changed times.
    if (shiftTypeId === assignment?.shiftTypeId) onClose();
    else void saveAndClose(assignShift(view, date, shiftTypeId));
  }

  if (isEditingTimes && shiftType && firstPeriod) {
    return (
      <Sheet title={t('day.times.title')} subtitle={subtitle} onClose={onClose}>
        <ShiftTimesForm
          date={date}
          shiftType={shiftType}
          initialPeriod={firstPeriod}
          isOverridden={assignment?.startOverride !== null}
          onSave={(period) => saveAndClose(overrideShiftTimes(view, date, period))}
        />
      </Sheet>
    );
  }

  return (
    <Sheet title={t('day.shift.title')} subtitle={subtitle} onClose={onClose}>
      {firstPeriod && (
        <RowGroup>
          <ListRow
            icon={Clock}
            title={t('day.times.title')}
            subtitle={describeShiftPeriods(t, formatter, periods)}
            onPress={() => setIsEditingTimes(true)}
          />
        </RowGroup>
      )}
      <ShiftOptions
        selectedId={assignment?.shiftTypeId}
        onSelect={selectShiftType}
        onLeave={onClose}
      />
    </Sheet>
  );
}

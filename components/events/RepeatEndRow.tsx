import CalendarOff from 'lucide-react-native/icons/calendar-off';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeChip, DateTimePrompt } from '@/components/forms/DateTimeChip';
import { IconButton, ListRow, Row } from '@/components/ui';
import type { LocalDate } from '@/lib/domain/rows';

interface RepeatEndRowProps {
  until: LocalDate | null;
  /** The date at which the picker opens while the repeat has no end. */
  startDate: LocalDate;
  onChange: (until: LocalDate | null) => void;
}

export function RepeatEndRow({ until, startDate, onChange }: RepeatEndRowProps): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const title = t('events.repeat.until');
  const pickerProps = { mode: 'date', label: title, value: until ?? startDate, onChange } as const;

  if (until === null) {
    return (
      <>
        <ListRow
          icon={CalendarOff}
          title={title}
          value={t('events.repeat.noEnd')}
          onPress={() => setIsPicking(true)}
        />
        {isPicking && <DateTimePrompt {...pickerProps} onClose={() => setIsPicking(false)} />}
      </>
    );
  }

  return (
    <ListRow
      icon={CalendarOff}
      title={title}
      trailing={
        <Row gap="xs">
          <DateTimeChip {...pickerProps} dateStyle="dayShortMonthYear" />
          <IconButton
            icon={X}
            label={t('events.repeat.removeEnd')}
            onPress={() => onChange(null)}
          />
        </Row>
      }
    />
  );
}

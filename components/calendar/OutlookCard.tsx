import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Coffee from 'lucide-react-native/icons/coffee';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { IconDisc, ListRow, RowGroup } from '@/components/ui';
import type { TintKey } from '@/constants/colours';
import { useToday } from '@/hooks/useNow';
import { useWordingContext } from '@/hooks/useWordingContext';
import { addDays } from '@/lib/domain/dates';
import type { LocalDate } from '@/lib/domain/rows';
import { type DayOutlook, describeDayOutlook } from '@/lib/formatting/describeDayOutlook';

const DAYS = ['today', 'tomorrow'] as const;

const STATUS_ICONS: Record<DayOutlook['status'], { icon: LucideIcon; tint: TintKey }> = {
  covered: { icon: Check, tint: 'success' },
  provisional: { icon: CircleDashed, tint: 'success' },
  uncovered: { icon: TriangleAlert, tint: 'danger' },
  working: { icon: Briefcase, tint: 'blue' },
  off: { icon: Coffee, tint: 'amber' },
  missing: { icon: CalendarDays, tint: 'neutral' },
};

/** Today and tomorrow in words. */
export function OutlookCard({
  onPressDate,
}: {
  onPressDate: (date: LocalDate) => void;
}): ReactElement {
  const today = useToday();
  const wordingContext = useWordingContext();

  return (
    <RowGroup>
      {DAYS.map((day, dayOffset) => {
        const date = addDays(today, dayOffset);
        const { status, title, details } = describeDayOutlook(date, day, wordingContext);
        return (
          <ListRow
            key={day}
            leading={<IconDisc {...STATUS_ICONS[status]} />}
            title={title}
            subtitle={details.length > 0 ? details.join('\n') : undefined}
            onPress={() => onPressDate(date)}
          />
        );
      })}
    </RowGroup>
  );
}

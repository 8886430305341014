import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';
import { useWordingContext } from '@/hooks/useWordingContext';
import { MINUTE_MS, MINUTES_PER_DAY } from '@/lib/domain/dates';
import { getDuration } from '@/lib/domain/intervals';
import type { LocalDate } from '@/lib/domain/rows';
import { getDayInterval } from '@/lib/domain/zones';

/** The timeline always shows 24 hours, so a shorter or longer `date` is pointed out in words. */
export function ClockChangeNotice({ date }: { date: LocalDate }): ReactElement | null {
  const { view, t, formatter } = useWordingContext();
  const dayMinutes = getDuration(getDayInterval(date, view.user.timeZone)) / MINUTE_MS;
  if (dayMinutes === MINUTES_PER_DAY) return null;

  const direction = dayMinutes < MINUTES_PER_DAY ? 'forward' : 'back';
  const duration = formatter.formatDuration(Math.abs(dayMinutes - MINUTES_PER_DAY));
  return (
    <Notice icon={Clock} tint="slate" text={t(`day.clockChange.${direction}`, { duration })} />
  );
}

import { useState } from 'react';

import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useNow } from '@/hooks/useNow';
import { fromMinuteOfDay } from '@/lib/domain/dates';
import type { DayTimeline } from '@/lib/domain/queries/timeline';
import type { LocalTime } from '@/lib/domain/rows';
import { type Instant, toInstant, toLocalDate, toLocalTime } from '@/lib/domain/zones';

const NOON_MINUTE = 12 * 60;

export interface TimeSelection {
  /** The time that "Who is free" answers, in the viewer's zone. */
  time: LocalTime;
  instant: Instant;
  /** True today while no time is picked: `time` then follows the clock. */
  isNow: boolean;
  /** Null unless the timeline shows today. */
  currentTime: LocalTime | null;
  pickTime: (time: LocalTime) => void;
  clearTime: () => void;
}

/**
 * Another day has no "now", so it starts at its first conflict, at the first care window that
 * begins on it, or at noon.
 */
function getDefaultTime({ conflictBlocks, careBlocks }: DayTimeline): LocalTime {
  const block = conflictBlocks[0] ?? careBlocks.find(({ startsEarlier }) => !startsEarlier);
  return fromMinuteOfDay(block?.startMinute ?? NOON_MINUTE);
}

/** A picked time stays when the date changes, so that one question can be asked of several days. */
export function useTimeSelection(timeline: DayTimeline, initialTime?: LocalTime): TimeSelection {
  const { timeZone } = useHouseholdView().user;
  const now = useNow();
  const [pickedTime, setPickedTime] = useState(initialTime ?? null);
  const isToday = toLocalDate(now, timeZone) === timeline.date;
  const currentTime = isToday ? toLocalTime(now, timeZone) : null;
  const time = pickedTime ?? currentTime ?? getDefaultTime(timeline);
  const isNow = isToday && pickedTime === null;
  return {
    time,
    instant: isNow ? now : toInstant(timeline.date, time, timeZone),
    isNow,
    currentTime,
    pickTime: setPickedTime,
    clearTime: () => setPickedTime(null),
  };
}

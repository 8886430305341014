/** The server's limits. Text lengths count Unicode code points. */
export const LIMITS = {
  nameLength: 30,
  shiftCodeLength: 3,
  titleLength: 80,
  noteLength: 500,
  signInCodeLength: 6,
  inviteCodeLength: 6,
  patternStepCount: 56,
  patternRangeDays: 366,
  eventDurationDays: 366,
  travelMinutes: 180,
  sleepMinutes: 720,
  shiftTypeCount: 100,
  patternCount: 100,
  careNeedCount: 100,
  caregiverWindowCount: 1000,
  eventCount: 5000,
  repeatingEventCount: 200,
  excludedDateCount: 1000,
  batchSize: 500,
  minDate: '2000-01-01',
  maxDate: '2099-12-31',
} as const;

/** How many days ahead conflicts are listed and notified. */
export const CONFLICT_HORIZON_DAYS = 60;

/** Valid rows of Ana and Luis's household. A test overrides only the fields that it is about. */
import { getAssignmentId } from '@/lib/domain/ids';
import type {
  Assignment,
  CalendarEvent,
  CaregiverWindow,
  CareNeed,
  Household,
  Member,
  Pattern,
  ShiftType,
  User,
} from '@/lib/domain/rows';

export const TIME_ZONE = 'Europe/Madrid';
const CREATED_AT = '2027-01-01T00:00:00Z';

/** Keeps apart the ids of processes that share one database. */
const ID_PREFIX = Math.floor(Math.random() * 2 ** 32)
  .toString(16)
  .padStart(8, '0');
let idCount = 0;

/** Returns a UUID that no earlier call returned. */
export function createId(): string {
  idCount += 1;
  return `${ID_PREFIX}-0000-4000-8000-${idCount.toString(16).padStart(12, '0')}`;
}

const HOUSEHOLD_ID = createId();
export const ANA: Member = {
  id: createId(),
  displayName: 'Ana',
  colour: 'rose',
  timeZone: TIME_ZONE,
};
export const LUIS: Member = {
  id: createId(),
  displayName: 'Luis',
  colour: 'blue',
  timeZone: TIME_ZONE,
};

function buildSyncedFields() {
  return { id: createId(), householdId: HOUSEHOLD_ID, updatedAt: CREATED_AT, deleted: false };
}

function buildWindowFields() {
  return {
    ...buildSyncedFields(),
    weekdays: [1, 2, 3, 4, 5],
    start: '15:00',
    end: '20:00',
    active: true,
    startDate: null,
    endDate: null,
    excludedDates: [],
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    ...ANA,
    authSubject: 'ana@example.com',
    country: 'ES',
    holidayRegion: null,
    language: 'en',
    householdId: HOUSEHOLD_ID,
    pushToken: null,
    defaultReminderMinutes: null,
    notificationPrefs: {
      conflicts: true,
      reminders: true,
      partnerChanges: true,
      conflictEmails: true,
      quietStart: null,
      quietEnd: null,
    },
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildHousehold(overrides: Partial<Household> = {}): Household {
  return {
    id: HOUSEHOLD_ID,
    memberIds: [ANA.id, LUIS.id],
    timeZone: TIME_ZONE,
    inviteCode: 'K7M2QX',
    inviteExpiresAt: '2027-01-08T00:00:00Z',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

/** Ana's "Morning", 08:00–15:00. */
export function buildShiftType(overrides: Partial<ShiftType> = {}): ShiftType {
  return {
    ...buildSyncedFields(),
    ownerId: ANA.id,
    name: 'Morning',
    code: 'M',
    colour: 'amber',
    isDayOff: false,
    start: '08:00',
    end: '15:00',
    secondPeriodStart: null,
    secondPeriodEnd: null,
    travelMinutes: 0,
    sleepMinutes: 0,
    ...overrides,
  };
}

export function buildPattern(overrides: Partial<Pattern> = {}): Pattern {
  return {
    ...buildSyncedFields(),
    ownerId: ANA.id,
    name: 'My rotation',
    steps: [null],
    appliedStartDate: null,
    appliedEndDate: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** Ana's manual "off" on Wednesday 2027-03-03. */
export function buildAssignment(overrides: Partial<Assignment> = {}): Assignment {
  const { userId = ANA.id, date = '2027-03-03' } = overrides;
  return {
    ...buildSyncedFields(),
    id: overrides.id ?? getAssignmentId(userId, date),
    userId,
    date,
    shiftTypeId: null,
    source: 'manual',
    patternId: null,
    startOverride: null,
    endOverride: null,
    ...overrides,
  };
}

/** Assigns `shiftType` to its owner on `date`. */
export function buildShift(
  shiftType: ShiftType,
  date: string,
  overrides: Partial<Assignment> = {},
): Assignment {
  return buildAssignment({
    userId: shiftType.ownerId,
    shiftTypeId: shiftType.id,
    date,
    ...overrides,
  });
}

/** Ana's "Dentist", 10:00–11:00 in Madrid on Wednesday 2027-03-03. */
export function buildEvent(overrides: Partial<CalendarEvent> = {}): CalendarEvent {
  return {
    ...buildSyncedFields(),
    ownerId: ANA.id,
    createdBy: ANA.id,
    title: 'Dentist',
    note: '',
    start: '2027-03-03T09:00:00Z',
    end: '2027-03-03T10:00:00Z',
    allDay: false,
    timeZone: TIME_ZONE,
    requires: 'me',
    providesChildcare: false,
    reminderMinutes: null,
    repeat: { freq: 'none', until: null },
    excludedDates: [],
    ...overrides,
  };
}

/** "After school", 15:00–20:00 on weekdays. */
export function buildCareNeed(overrides: Partial<CareNeed> = {}): CareNeed {
  return { ...buildWindowFields(), label: 'After school', ...overrides };
}

/** "Grandma", 15:00–20:00 on weekdays. */
export function buildCaregiverWindow(overrides: Partial<CaregiverWindow> = {}): CaregiverWindow {
  return { ...buildWindowFields(), caregiverName: 'Grandma', ...overrides };
}

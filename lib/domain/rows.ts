/** The rows that the server stores and each phone replicates. */

/** A calendar date, `YYYY-MM-DD`. */
export type LocalDate = string;
/** A wall-clock time, `HH:mm`. */
export type LocalTime = string;
/** An ISO 8601 instant that ends in `Z`. */
export type IsoInstant = string;

export type Colour = 'blue' | 'teal' | 'olive' | 'amber' | 'orange' | 'rose' | 'violet' | 'slate';
export type Language = 'en' | 'es';
export type ReminderMinutes = 10 | 60 | 1440;

export interface NotificationPrefs {
  conflicts: boolean;
  reminders: boolean;
  partnerChanges: boolean;
  conflictEmails: boolean;
  quietStart: LocalTime | null;
  quietEnd: LocalTime | null;
}

export interface Member {
  id: string;
  displayName: string;
  colour: Colour;
  timeZone: string;
}

export interface User extends Member {
  /** The e-mail address. */
  authSubject: string;
  country: string;
  holidayRegion: string | null;
  language: Language;
  householdId: string | null;
  pushToken: string | null;
  defaultReminderMinutes: ReminderMinutes | null;
  notificationPrefs: NotificationPrefs;
  createdAt: IsoInstant;
  updatedAt: IsoInstant;
}

export interface Household {
  id: string;
  memberIds: string[];
  timeZone: string;
  inviteCode: string;
  inviteExpiresAt: IsoInstant;
  createdAt: IsoInstant;
  updatedAt: IsoInstant;
}

interface SyncedRow {
  id: string;
  householdId: string;
  updatedAt: IsoInstant;
  deleted: boolean;
}

export interface ShiftType extends SyncedRow {
  ownerId: string;
  name: string;
  code: string;
  colour: Colour;
  isDayOff: boolean;
  start: LocalTime | null;
  end: LocalTime | null;
  secondPeriodStart: LocalTime | null;
  secondPeriodEnd: LocalTime | null;
  travelMinutes: number;
  sleepMinutes: number;
}

export interface Pattern extends SyncedRow {
  ownerId: string;
  name: string;
  steps: (string | null)[];
  appliedStartDate: LocalDate | null;
  appliedEndDate: LocalDate | null;
  createdAt: IsoInstant;
}

export interface Assignment extends SyncedRow {
  userId: string;
  date: LocalDate;
  shiftTypeId: string | null;
  source: 'pattern' | 'manual';
  patternId: string | null;
  startOverride: LocalTime | null;
  endOverride: LocalTime | null;
}

export interface CalendarEvent extends SyncedRow {
  /** A member's id, or `shared`. */
  ownerId: string;
  createdBy: string;
  title: string;
  note: string;
  start: IsoInstant;
  end: IsoInstant;
  allDay: boolean;
  timeZone: string;
  requires: 'me' | 'partner' | 'both' | 'either' | 'none';
  providesChildcare: boolean;
  reminderMinutes: ReminderMinutes | null;
  repeat: { freq: 'none' | 'daily' | 'weekly' | 'monthly'; until: LocalDate | null };
  excludedDates: LocalDate[];
}

interface RecurringWindow extends SyncedRow {
  weekdays: number[];
  start: LocalTime;
  end: LocalTime;
  active: boolean;
  startDate: LocalDate | null;
  endDate: LocalDate | null;
  excludedDates: LocalDate[];
}

export interface CareNeed extends RecurringWindow {
  label: string;
}

export interface CaregiverWindow extends RecurringWindow {
  caregiverName: string;
}

export interface ConflictRow extends SyncedRow {
  type: 'uncovered' | 'self_overlap' | 'required_unavailable';
  date: LocalDate;
  start: IsoInstant;
  end: IsoInstant;
  intervals: { start: IsoInstant; end: IsoInstant }[];
  userIds: string[];
  refIds: string[];
  state: 'open' | 'acknowledged' | 'resolved';
  fingerprint: string;
}

export interface Holiday {
  country: string;
  date: LocalDate;
  localName: string;
  name: string;
}

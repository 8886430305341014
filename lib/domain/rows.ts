/** The rows that the server stores and each phone replicates, as its OpenAPI file defines them. */
import type { components } from '@/lib/api/schema.generated';

type Schemas = components['schemas'];

/** A calendar date, `YYYY-MM-DD`. */
export type LocalDate = string;
/** A wall-clock time, `HH:mm`. */
export type LocalTime = string;
/** An ISO 8601 instant that ends in `Z`. */
export type IsoInstant = string;

export type Colour = Schemas['Colour'];
export type Language = Schemas['Language'];
export type ReminderMinutes = Schemas['ReminderMinutes'];
export type NotificationPrefs = Schemas['NotificationPrefs'];

export type Member = Schemas['Member'];
/** Its `authSubject` is the e-mail address. */
export type User = Schemas['User'];
export type Household = Schemas['Household'];
export type ShiftType = Schemas['ShiftType'];
export type Pattern = Schemas['Pattern'];
export type Assignment = Schemas['Assignment'];
/** Its `ownerId` is a member's id, or `shared`. */
export type CalendarEvent = Schemas['Event'];
export type CareNeed = Schemas['CareNeed'];
export type CaregiverWindow = Schemas['CaregiverWindow'];
export type ConflictRow = Schemas['Conflict'];
export type Holiday = Schemas['Holiday'];

/** The shapes of stored rows. Limits and other rules are checked by the forms and the server. */
import { z } from 'zod';

import type { PendingChange } from '@/lib/api/types';
import type { Holiday, Household, Member, User } from '@/lib/domain/rows';

import type { Validator } from './records';

const text = z.string();
const nullableText = text.nullable();
const textList = z.array(text);
const colour = z.enum(['blue', 'teal', 'olive', 'amber', 'orange', 'rose', 'violet', 'slate']);
const reminderMinutes = z.literal([10, 60, 1440]).nullable();

export const memberSchema = z.object({
  id: text,
  displayName: text,
  colour,
  timeZone: text,
}) satisfies Validator<Member>;

const profilePayloadSchema = memberSchema.extend({
  country: text,
  holidayRegion: nullableText,
  language: z.enum(['en', 'es']),
  pushToken: nullableText,
  defaultReminderMinutes: reminderMinutes,
  notificationPrefs: z.object({
    conflicts: z.boolean(),
    reminders: z.boolean(),
    partnerChanges: z.boolean(),
    conflictEmails: z.boolean(),
    quietStart: nullableText,
    quietEnd: nullableText,
  }),
  updatedAt: text,
});

export const userSchema = profilePayloadSchema.extend({
  authSubject: text,
  householdId: nullableText,
  createdAt: text,
}) satisfies Validator<User>;

const householdPayloadSchema = z.object({ id: text, updatedAt: text, timeZone: text });

export const householdSchema = householdPayloadSchema.extend({
  memberIds: textList,
  inviteCode: text,
  inviteExpiresAt: text,
  createdAt: text,
}) satisfies Validator<Household>;

const syncedRowSchema = z.object({
  id: text,
  householdId: text,
  updatedAt: text,
  deleted: z.boolean(),
});

const recurringWindowSchema = syncedRowSchema.extend({
  weekdays: z.array(z.number()),
  start: text,
  end: text,
  active: z.boolean(),
  startDate: nullableText,
  endDate: nullableText,
  excludedDates: textList,
});

export const ROW_SCHEMAS = {
  shiftTypes: syncedRowSchema.extend({
    ownerId: text,
    name: text,
    code: text,
    colour,
    isDayOff: z.boolean(),
    start: nullableText,
    end: nullableText,
    secondPeriodStart: nullableText,
    secondPeriodEnd: nullableText,
    travelMinutes: z.number(),
    sleepMinutes: z.number(),
  }),
  patterns: syncedRowSchema.extend({
    ownerId: text,
    name: text,
    steps: z.array(nullableText),
    appliedStartDate: nullableText,
    appliedEndDate: nullableText,
    createdAt: text,
  }),
  assignments: syncedRowSchema.extend({
    userId: text,
    date: text,
    shiftTypeId: nullableText,
    source: z.enum(['pattern', 'manual']),
    patternId: nullableText,
    startOverride: nullableText,
    endOverride: nullableText,
  }),
  events: syncedRowSchema.extend({
    ownerId: text,
    createdBy: text,
    title: text,
    note: text,
    start: text,
    end: text,
    allDay: z.boolean(),
    timeZone: text,
    requires: z.enum(['me', 'partner', 'both', 'either', 'none']),
    providesChildcare: z.boolean(),
    reminderMinutes,
    repeat: z.object({ freq: z.enum(['none', 'daily', 'weekly', 'monthly']), until: nullableText }),
    excludedDates: textList,
  }),
  careNeeds: recurringWindowSchema.extend({ label: text }),
  caregiverWindows: recurringWindowSchema.extend({ caregiverName: text }),
  conflicts: syncedRowSchema.extend({
    type: z.enum(['uncovered', 'self_overlap', 'required_unavailable']),
    date: text,
    start: text,
    end: text,
    intervals: z.array(z.object({ start: text, end: text })),
    userIds: textList,
    refIds: textList,
    state: z.enum(['open', 'acknowledged', 'resolved']),
    fingerprint: text,
  }),
};

const changeSchema = z.object({ id: text, createdAt: text });

const upsertSchema = changeSchema.extend({
  op: z.literal('upsert'),
  baseExcludedDates: textList.optional(),
});

export const pendingChangeSchema = z.discriminatedUnion('op', [
  z.discriminatedUnion('entity', [
    upsertSchema.extend({ entity: z.literal('profile'), payload: profilePayloadSchema }),
    upsertSchema.extend({ entity: z.literal('household'), payload: householdPayloadSchema }),
    upsertSchema.extend({ entity: z.literal('shiftType'), payload: ROW_SCHEMAS.shiftTypes }),
    upsertSchema.extend({ entity: z.literal('pattern'), payload: ROW_SCHEMAS.patterns }),
    upsertSchema.extend({ entity: z.literal('assignment'), payload: ROW_SCHEMAS.assignments }),
    upsertSchema.extend({ entity: z.literal('event'), payload: ROW_SCHEMAS.events }),
    upsertSchema.extend({ entity: z.literal('careNeed'), payload: ROW_SCHEMAS.careNeeds }),
    upsertSchema.extend({
      entity: z.literal('caregiverWindow'),
      payload: ROW_SCHEMAS.caregiverWindows,
    }),
    upsertSchema.extend({ entity: z.literal('conflict'), payload: ROW_SCHEMAS.conflicts }),
  ]),
  changeSchema.extend({
    op: z.literal('delete'),
    entity: z.enum(['shiftType', 'pattern', 'assignment', 'event', 'careNeed', 'caregiverWindow']),
    payload: z.object({ id: text, updatedAt: text }),
  }),
]) satisfies Validator<PendingChange>;

export const holidaySchema = z.object({
  country: text,
  date: text,
  localName: text,
  name: text,
}) satisfies Validator<Holiday>;

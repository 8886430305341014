import { LIMITS } from '@/constants/limits';
import { createId } from '@/dev/factories';
import type { OnboardingProfile } from '@/lib/api/types';
import { DAY_MS } from '@/lib/domain/dates';
import type { CalendarEvent, Household, User } from '@/lib/domain/rows';
import { requiresMember } from '@/lib/domain/rules/participants';

import { recomputeConflicts } from './conflicts';
import {
  advanceSyncTimestamp,
  type Database,
  findHousehold,
  formatInstant,
  getHousehold,
  getNow,
  RequestError,
  type StoredHousehold,
  writeRow,
} from './database';
import { getOwnerId } from './rights';

const INVITE_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const INVITE_LIFETIME_MS = 7 * DAY_MS;
/** The `householdId` of a row whose owner is between households. */
const NO_HOUSEHOLD_ID = '';

function createInvite(database: Database): Pick<Household, 'inviteCode' | 'inviteExpiresAt'> {
  const characters = Array.from({ length: LIMITS.inviteCodeLength }, () =>
    INVITE_CODE_ALPHABET.charAt(Math.random() * INVITE_CODE_ALPHABET.length),
  );
  return {
    inviteCode: characters.join(''),
    inviteExpiresAt: formatInstant(database.clock.now() + INVITE_LIFETIME_MS),
  };
}

function setMembers(database: Database, household: StoredHousehold, memberIds: string[]): void {
  advanceSyncTimestamp(database, household);
  household.row = { ...household.row, memberIds };
  household.membershipChangedAt = household.syncedAt;
  for (const { tableName, row } of database.rows.values()) {
    if (tableName === 'conflicts' && row.householdId === household.row.id) {
      database.rows.delete(row.id);
    }
  }
  recomputeConflicts(database, household);
}

/** Adds `user` with their own rows and, if they are its sole member, their household's rows. */
function addMember(database: Database, household: StoredHousehold, user: User): Household {
  for (const { tableName, row } of database.rows.values()) {
    if (getOwnerId(row) === user.id || row.householdId === user.householdId) {
      writeRow(database, household, tableName, row);
    }
  }
  if (user.householdId !== null) database.households.delete(user.householdId);
  database.users.set(user.id, {
    ...user,
    householdId: household.row.id,
    updatedAt: getNow(database),
  });
  setMembers(database, household, [...household.row.memberIds, user.id]);
  return household.row;
}

export function createHousehold(
  database: Database,
  user: User,
  profile: OnboardingProfile,
): Household {
  const currentHousehold = findHousehold(database, user);
  if (currentHousehold) return currentHousehold.row;

  const row: Household = {
    id: createId(),
    memberIds: [],
    timeZone: profile.timeZone,
    ...createInvite(database),
    createdAt: getNow(database),
    updatedAt: getNow(database),
  };
  const household = { row, syncedAt: 0, membershipChangedAt: 0 };
  database.households.set(row.id, household);
  return addMember(database, household, { ...user, ...profile });
}

export function joinHousehold(
  database: Database,
  user: User,
  inviteCode: string,
  profile: OnboardingProfile,
): Household {
  const normalizedCode = inviteCode.replace(/[\s-]/g, '').toUpperCase();
  const household = [...database.households.values()].find(
    ({ row }) => row.inviteCode === normalizedCode && row.memberIds.length > 0,
  );
  if (!household) throw new RequestError(404, 'not_found', 'No household has this invite code.');
  if (household.row.id === user.householdId) return household.row;
  if (household.row.memberIds.length === 2) {
    throw new RequestError(409, 'full', 'The household already has two members.');
  }
  if (Date.parse(household.row.inviteExpiresAt) <= database.clock.now()) {
    throw new RequestError(410, 'expired', 'The invite code has expired.');
  }
  if (findHousehold(database, user)?.row.memberIds.length === 2) {
    throw new RequestError(409, 'already_member', 'The user already has a partner.');
  }
  return addMember(database, household, { ...user, ...profile });
}

export function renewInviteCode(database: Database, user: User): Household {
  const household = getHousehold(database, user);
  advanceSyncTimestamp(database, household);
  household.row = { ...household.row, ...createInvite(database) };
  return household.row;
}

/** Makes `keeperId` the creator of `event`, so that a new partner inherits no obligation. */
function transferEvent(event: CalendarEvent, keeperId: string): CalendarEvent {
  if (event.requires === 'either') return { ...event, createdBy: keeperId };
  const requires = requiresMember(event, keeperId) ? 'me' : 'none';
  return { ...event, createdBy: keeperId, requires };
}

export function leaveHousehold(database: Database, user: User): void {
  const household = findHousehold(database, user);
  if (!household) return;
  const remainingIds = household.row.memberIds.filter((id) => id !== user.id);

  for (const stored of database.rows.values()) {
    if (stored.row.householdId !== household.row.id) continue;
    const ownerId = getOwnerId(stored.row);
    const keeperId = ownerId ?? remainingIds[0];
    if ('createdBy' in stored.row && keeperId) stored.row = transferEvent(stored.row, keeperId);
    if (ownerId === user.id) stored.row = { ...stored.row, householdId: NO_HOUSEHOLD_ID };
  }
  database.users.set(user.id, { ...user, householdId: null });
  household.row = { ...household.row, ...createInvite(database) };
  setMembers(database, household, remainingIds);
}

export function deleteAccount(database: Database, user: User): void {
  const household = findHousehold(database, user);
  leaveHousehold(database, user);
  const emptyHouseholdId = household?.row.memberIds.length === 0 ? household.row.id : undefined;
  for (const { row } of database.rows.values()) {
    if (getOwnerId(row) === user.id || row.householdId === emptyHouseholdId) {
      database.rows.delete(row.id);
    }
  }
  if (emptyHouseholdId) database.households.delete(emptyHouseholdId);
  database.users.delete(user.id);
}

import type { DeletableEntity, RowByEntity, TABLE_NAME_BY_ENTITY } from '@/lib/domain/edits';
import type { Household, IsoInstant, LocalDate, Member, User } from '@/lib/domain/rows';

export type OnboardingProfile = Pick<User, 'displayName' | 'colour' | 'timeZone' | 'country'>;
export type ProfilePayload = Omit<User, 'authSubject' | 'householdId' | 'createdAt'>;
export type HouseholdPayload = Pick<Household, 'id' | 'updatedAt' | 'timeZone'>;

type TableEntity = keyof typeof TABLE_NAME_BY_ENTITY;

interface PayloadByEntity extends Pick<RowByEntity, TableEntity> {
  profile: ProfilePayload;
  household: HouseholdPayload;
}

type UpsertChange = {
  [Name in keyof PayloadByEntity]: {
    entity: Name;
    op: 'upsert';
    payload: PayloadByEntity[Name];
    baseExcludedDates?: LocalDate[];
  };
}[keyof PayloadByEntity];

interface DeleteChange {
  entity: DeletableEntity;
  op: 'delete';
  payload: { id: string; updatedAt: IsoInstant };
}

export type PendingChange = { id: string; createdAt: IsoInstant } & (UpsertChange | DeleteChange);

export interface ChangeResult {
  id: string;
  status: 'applied' | 'superseded' | 'rejected';
  code?: string;
  message?: string;
}

export type SyncResponse = {
  cursor: IsoInstant | null;
  isSnapshot: boolean;
  user: User;
  household: Household | null;
  members: Member[];
} & { [Name in TableEntity as (typeof TABLE_NAME_BY_ENTITY)[Name]]: RowByEntity[Name][] };

export interface Credentials {
  token: string;
  user: User;
}

export interface HolidayRegion {
  code: string;
  name: string;
}

import type { RowByEntity, TableEntity } from '@/lib/domain/edits';

import type { components } from './schema.generated';

type Schemas = components['schemas'];

export type Credentials = Schemas['Session'];
export type OnboardingProfile = Schemas['OnboardingProfileRequest'];
export type HolidayRegion = Schemas['HolidayRegion'];
export type SyncResponse = Schemas['Pull'];
export type ChangeResult = Schemas['ChangeResult'];
export type RejectedResult = Schemas['RejectedResult'];
export type AcceptedStatus = Schemas['AcceptedStatus'];

type WithWholeRow<Change> = Change extends { op: 'upsert'; entity: infer Name extends TableEntity }
  ? Omit<Change, 'payload'> & { payload: RowByEntity[Name] }
  : Change;

/** A change whose upserted row has the server's fields too, so that the view can show it as is. */
export type PendingChange = WithWholeRow<Schemas['ChangeRequest']>;

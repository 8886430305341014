import type { OnboardingProfile, PendingChange } from '@/lib/api/types';
import type { HolidayQuery } from '@/lib/stores/createStores';

import { findTokenUser, requestCode, verifyCode } from './accounts';
import { applyChanges } from './changes';
import { type Database, RequestError } from './database';
import { listHolidayRegions, listHolidays } from './holidays';
import {
  createHousehold,
  deleteAccount,
  joinHousehold,
  leaveHousehold,
  renewInviteCode,
} from './households';
import { pullRows } from './pull';

/** The body and query fields of all routes. The app's typed client is the only caller. */
interface RequestFields extends HolidayQuery {
  email: string;
  code: string;
  inviteCode: string;
  profile: OnboardingProfile;
  since?: string;
  changes: PendingChange[];
}

export interface FakeRequest {
  /** The method and the path, as in `GET /sync`. */
  route: string;
  token: string;
  fields: RequestFields;
}

export interface FakeResponse {
  status: number;
  body?: unknown;
  headers?: Record<string, string>;
}

const NO_CONTENT: FakeResponse = { status: 204 };

function routeAuthenticatedRequest(
  database: Database,
  { route, token, fields }: FakeRequest,
): FakeResponse {
  const user = findTokenUser(database, token);
  if (!user) throw new RequestError(401, 'authentication_failed', 'The token is invalid.');

  switch (route) {
    case 'POST /auth/logout':
      database.userIdByToken.delete(token);
      return NO_CONTENT;
    case 'DELETE /me':
      deleteAccount(database, user);
      return NO_CONTENT;
    case 'POST /households':
      return { status: 201, body: createHousehold(database, user, fields.profile) };
    case 'POST /households/join':
      return {
        status: 200,
        body: joinHousehold(database, user, fields.inviteCode, fields.profile),
      };
    case 'POST /households/invite':
      return { status: 200, body: renewInviteCode(database, user) };
    case 'POST /households/leave':
      leaveHousehold(database, user);
      return NO_CONTENT;
    case 'GET /sync':
      return { status: 200, body: pullRows(database, user, fields.since) };
    case 'POST /changes':
      return { status: 200, body: { results: applyChanges(database, user, fields.changes) } };
    case 'GET /holidays':
      return { status: 200, body: listHolidays(fields) };
    case 'GET /holidays/regions':
      return { status: 200, body: listHolidayRegions(fields.country) };
    default:
      throw new RequestError(404, 'not_found', `There is no route "${route}".`);
  }
}

export function routeRequest(database: Database, request: FakeRequest): FakeResponse {
  const { route, fields } = request;
  try {
    switch (route) {
      case 'POST /auth/request':
        requestCode(database, fields.email, fields.language);
        return NO_CONTENT;
      case 'POST /auth/verify':
        return { status: 200, body: verifyCode(database, fields.email, fields.code) };
      default:
        return routeAuthenticatedRequest(database, request);
    }
  } catch (error) {
    if (!(error instanceof RequestError)) throw error;
    return { status: error.status, body: { code: error.code, message: error.message } };
  }
}

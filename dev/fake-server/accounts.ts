import { z } from 'zod';

import { buildUser, createId } from '@/dev/factories';
import type { Credentials } from '@/lib/api/types';
import type { Language, User } from '@/lib/domain/rows';

import { type Database, getNow, RequestError } from './database';

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function requestCode(database: Database, email: string, language: Language = 'en'): void {
  const address = normalizeEmail(email);
  if (!z.validate(z.email(), address)) {
    throw new RequestError(400, 'invalid', 'email: Enter a valid email address.');
  }
  const code = Number.parseInt(createId().slice(-4), 16).toString().padStart(6, '0');
  database.signInByEmail.set(address, { code, language });
}

export function issueCredentials(database: Database, user: User): Credentials {
  const token = `token-${createId()}`;
  database.userIdByToken.set(token, user.id);
  return { token, user };
}

function createUser(database: Database, email: string, language: Language): User {
  const user = buildUser({
    id: createId(),
    authSubject: email,
    displayName: '',
    colour: 'blue',
    timeZone: 'UTC',
    country: '',
    language,
    householdId: null,
    createdAt: getNow(database),
    updatedAt: getNow(database),
  });
  database.users.set(user.id, user);
  return user;
}

export function verifyCode(database: Database, email: string, code: string): Credentials {
  const address = normalizeEmail(email);
  const signIn = database.signInByEmail.get(address);
  if (signIn?.code !== code) {
    throw new RequestError(400, 'invalid_code', 'The sign-in code is incorrect or used.');
  }
  database.signInByEmail.delete(address);
  const user = [...database.users.values()].find(({ authSubject }) => authSubject === address);
  return issueCredentials(database, user ?? createUser(database, address, signIn.language));
}

export function findTokenUser(database: Database, token: string): User | undefined {
  const userId = database.userIdByToken.get(token);
  return userId === undefined ? undefined : database.users.get(userId);
}

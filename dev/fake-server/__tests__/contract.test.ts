/** One suite for both servers, so that tests against the fake say something about Django. */
import { defineAccountTests } from './contract/accounts';
import { startDjangoBackend, startFakeBackend } from './contract/backends';
import { defineChangeTests } from './contract/changes';
import { defineHouseholdTests } from './contract/households';
import { defineLiveTests } from './contract/live';
import { definePullTests } from './contract/pulls';

jest.setTimeout(60_000);

describe.each([
  ['the fake server', startFakeBackend],
  ['Django', startDjangoBackend],
])('%s', (_, startBackend) => {
  // Tests are defined before the backend starts, so they share an object that is filled in later.
  const backend = {};
  beforeAll(async () => Object.assign(backend, await startBackend()));
  afterAll(() => backend.stop());

  defineAccountTests(backend);
  defineHouseholdTests(backend);
  defineChangeTests(backend);
  definePullTests(backend);
  defineLiveTests(backend);
});

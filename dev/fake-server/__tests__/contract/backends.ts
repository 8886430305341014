/** The two implementations of the API. Each gives the app's transport adapters and its mailbox. */
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import WebSocket from 'ws';

import { createFakeServer } from '@/dev/fake-server/createFakeServer';
import { createFakeNetwork } from '@/dev/stand-ins/fakeNetwork';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../../../server');
const MIGRATE_ARGUMENTS = 'run python manage.py migrate'.split(' ');
const SERVE_ARGUMENTS =
  'run uvicorn config.asgi:application --host 127.0.0.1 --port 0 --lifespan off'.split(' ');

export async function startFakeBackend() {
  const server = createFakeServer({ now: Date.now });
  const { apiBaseUrl, httpAdapter, openSocket } = createFakeNetwork(server).adapters;
  return {
    adapters: { apiBaseUrl, httpAdapter, openSocket },
    getSignInCode: async (email) => server.getSignInCode(email),
    stop: async () => undefined,
  };
}

/** uvicorn logs the port that the system gave it once it accepts connections. */
function waitForAddress(uvicorn) {
  return new Promise((resolve, reject) => {
    let log = '';
    uvicorn.stderr.on('data', (chunk) => {
      log += chunk;
      const address = /running on (http:\S+)/.exec(log)?.[1];
      if (address) resolve(address);
    });
    uvicorn.on('exit', (code) => reject(new Error(`uvicorn exited with code ${code}:\n${log}`)));
  });
}

export async function startDjangoBackend() {
  const databaseDirectory = await mkdtemp(path.join(tmpdir(), 'twoshift-contract-'));
  const options = {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DJANGO_SETTINGS_MODULE: 'dev.settings',
      DATABASE_URL: `sqlite:///${path.join(databaseDirectory, 'db.sqlite3')}`,
      REDIS_URL: '',
    },
  };
  await promisify(execFile)('poetry', MIGRATE_ARGUMENTS, options);
  const uvicorn = spawn('poetry', SERVE_ARGUMENTS, {
    ...options,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exit = once(uvicorn, 'exit');
  const apiBaseUrl = await waitForAddress(uvicorn);

  return {
    adapters: { apiBaseUrl, httpAdapter: 'fetch', openSocket: (url) => new WebSocket(url) },
    async getSignInCode(email) {
      const response = await fetch(`${apiBaseUrl}/dev/mailbox?${new URLSearchParams({ email })}`);
      return (await response.json()).code;
    },
    async stop() {
      uvicorn.kill();
      await exit;
      await rm(databaseDirectory, { recursive: true });
    },
  };
}

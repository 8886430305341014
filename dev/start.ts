/** Runs the API, Celery beat and Expo until one of them exits or the user presses Ctrl-C. */
import { execSync } from 'node:child_process';

import concurrently from 'concurrently';

const apiPort = process.env.API_PORT ?? '8000';
const appPort = process.env.APP_PORT ?? '8081';
const env = {
  ...process.env,
  DJANGO_SETTINGS_MODULE: 'dev.settings',
  PYTHONUNBUFFERED: '1',
  EXPO_OFFLINE: '1',
  EXPO_PUBLIC_API_PORT: apiPort,
};

for (const command of ['migrate --verbosity 0', 'seed_demo']) {
  execSync(`poetry run python manage.py ${command}`, { cwd: 'server', env, stdio: 'inherit' });
}

console.log(`
Twoshift is starting.
  In a browser   http://localhost:${appPort} (use a phone-sized window, then "Test logins")
  On a phone     scan the QR code with a development build in the same network
  API            http://localhost:${apiPort}
`);

const { result } = concurrently(
  [
    {
      cwd: 'server',
      env,
      command: `poetry run uvicorn config.asgi:application --host 0.0.0.0 --port ${apiPort} --lifespan off --no-access-log`,
    },
    { cwd: 'server', env, command: 'poetry run celery --quiet -A config beat --loglevel WARNING' },
    { cwd: 'dev', env, command: `expo start --dev-client --port ${appPort}` },
  ],
  // Raw mode leaves the terminal to Expo, for its QR code and key commands.
  { raw: true, killOthersOn: ['success', 'failure'], successCondition: 'first' },
);
result.catch(() => process.exit(1));

import { createApiClient } from '../client';

function createClient(response) {
  const httpAdapter = async (config) => ({ headers: {}, config, ...(await response()) });
  return createApiClient({ apiBaseUrl: 'https://api.twoshift.test', httpAdapter });
}

test('an error body becomes the code and message of an ApiError', async () => {
  const client = createClient(() => ({
    status: 410,
    data: '{"code":"expired","message":"Late."}',
  }));

  await expect(client.pullRows()).rejects.toMatchObject({
    name: 'ApiError',
    status: 410,
    code: 'expired',
    message: 'Late.',
  });
});

test("a proxy's error page has the code unknown", async () => {
  const client = createClient(() => ({ status: 502, data: '<h1>Bad Gateway</h1>' }));

  await expect(client.pullRows()).rejects.toMatchObject({ status: 502, code: 'unknown' });
});

test('a request without a response has the code network', async () => {
  const client = createClient(() => Promise.reject(new Error('timeout of 30000ms exceeded')));

  await expect(client.pullRows()).rejects.toMatchObject({ status: null, code: 'network' });
});

test.each([
  [{ 'Retry-After': '90' }, 90_000],
  [{}, null],
])('the headers %j give a retry delay of %s ms', async (headers, retryAfterMs) => {
  const client = createClient(() => ({ status: 429, headers, data: '' }));

  await expect(client.pullRows()).rejects.toMatchObject({ retryAfterMs });
});

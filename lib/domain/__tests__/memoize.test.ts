import { memoize, memoizeByIdentity } from '../memoize';

test('a null result is cached', () => {
  const compute = jest.fn(() => null);
  const getResult = memoize(compute);

  getResult('key');
  getResult('key');

  expect(compute).toHaveBeenCalledTimes(1);
});

test('the same key and dependencies give the identical result', () => {
  const key = {};
  const getResult = memoizeByIdentity((_, name) => ({ name }));

  expect(getResult(key, 'first')).toBe(getResult(key, 'first'));
});

test('a changed dependency recomputes the result', () => {
  const key = {};
  const getResult = memoizeByIdentity((_, name) => ({ name }));

  getResult(key, 'first');

  expect(getResult(key, 'second')).toEqual({ name: 'second' });
});

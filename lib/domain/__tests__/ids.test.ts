import { getAssignmentId, getConflictId } from '../ids';

// The expected values come from Python's uuid.uuid5, which the server uses.
const NAMESPACE = '6ba7b810-9dad-41d1-80b4-00c04fd430c8';

test('an assignment id is the uuid5 of its date in the namespace of its user', () => {
  expect(getAssignmentId(NAMESPACE, '2027-03-03')).toBe('ca85386c-9c72-52ee-b877-7662849b1d35');
});

test('a conflict id is the uuid5 of its fingerprint in the namespace of its household', () => {
  expect(getConflictId(NAMESPACE, 'uncovered|2027-03-03|need-1')).toBe(
    '67bfb93b-9f07-58c0-8142-8c4487b30422',
  );
});

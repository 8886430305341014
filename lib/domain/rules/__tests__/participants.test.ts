import { ANA, buildEvent, LUIS } from '@/dev/factories';

import { listParticipants } from '../participants';

test.each([
  ['partner', ANA.id, [LUIS]],
  ['both', ANA.id, [ANA, LUIS]],
  ['none', LUIS.id, [LUIS]],
  ['either', 'shared', [ANA, LUIS]],
])(
  'an event of Ana that requires %s and is owned by %s has its participants',
  (requires, ownerId, expected) => {
    expect(listParticipants(buildEvent({ requires, ownerId }), [ANA, LUIS])).toEqual(expected);
  },
);

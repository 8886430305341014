import { buildCaregiverWindow, buildCareNeed, buildView } from '@/dev/factories';

import { listExcludedWindows, listRecentCaregiverNames } from '../care';

test('recent caregiver names are distinct and latest first', () => {
  const caregiverWindows = [
    buildCaregiverWindow({ caregiverName: 'Grandma', updatedAt: '2027-01-01T00:00:00Z' }),
    buildCaregiverWindow({ caregiverName: 'Marta', updatedAt: '2027-01-03T00:00:00Z' }),
    buildCaregiverWindow({ caregiverName: 'Grandma', updatedAt: '2027-01-02T00:00:00Z' }),
  ];

  expect(listRecentCaregiverNames(buildView({ caregiverWindows }))).toEqual(['Marta', 'Grandma']);
});

test('a window counts as cancelled only on a date on which it would apply', () => {
  const excludedDates = ['2027-03-03'];
  const cancelled = buildCareNeed({ excludedDates });
  const view = buildView({
    careNeeds: [cancelled, buildCareNeed({ excludedDates, weekdays: [1] })],
  });

  expect(listExcludedWindows(view, '2027-03-03')).toEqual([cancelled]);
});

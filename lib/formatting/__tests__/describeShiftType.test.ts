import { buildShiftType } from '@/dev/factories';
import { createI18n } from '@/lib/i18n';

import { createFormatter } from '../createFormatter';
import { describeShiftType } from '../describeShiftType';

const { t } = createI18n('en');
const formatter = createFormatter({ t, language: 'en', uses24HourClock: true });

test.each([
  ['07:00–07:00 next day · 24\u00a0h', { start: '07:00', end: '07:00' }],
  [
    '08:00–15:00 · 30\u00a0min\u00a0travel · 2\u00a0h\u00a0sleep',
    { travelMinutes: 30, sleepMinutes: 120 },
  ],
  [
    '08:00–15:00, 17:00–18:30 · 8\u00a0h\u00a030\u00a0min',
    { secondPeriodStart: '17:00', secondPeriodEnd: '18:30' },
  ],
  ['Day off', { isDayOff: true, start: null, end: null }],
])('reads "%s"', (expected, fields) => {
  expect(describeShiftType(t, formatter, buildShiftType(fields))).toBe(expected);
});

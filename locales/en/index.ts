import api from './api.json';
import auth from './auth.json';
import calendar from './calendar.json';
import care from './care.json';
import common from './common.json';
import conflicts from './conflicts.json';
import day from './day.json';
import events from './events.json';
import limits from './limits.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import patterns from './patterns.json';
import settings from './settings.json';
import shifts from './shifts.json';
import sync from './sync.json';
import together from './together.json';

export const en = {
  api,
  auth,
  calendar,
  care,
  common,
  conflicts,
  day,
  events,
  limits,
  notifications,
  onboarding,
  patterns,
  settings,
  shifts,
  sync,
  together,
};

import actions from './actions.json';
import approvals from './approvals.json';
import auth from './auth.json';
import blackouts from './blackouts.json';
import common from './common.json';
import detail from './detail.json';
import errors from './errors.json';
import fieldErrors from './fieldErrors.json';
import form from './form.json';
import inbox from './inbox.json';
import messages from './messages.json';
import recovery from './recovery.json';
import reminders from './reminders.json';
import recurrence from './recurrence.json';
import reservations from './reservations.json';
import resources from './resources.json';
import schedule from './schedule.json';
import search from './search.json';
import series from './series.json';
import settings from './settings.json';
import time from './time.json';
import waitlist from './waitlist.json';

export const ro = {
  actions,
  approvals,
  auth,
  blackouts,
  common,
  detail,
  errors,
  fieldErrors,
  form,
  inbox,
  messages,
  recovery,
  reminders,
  recurrence,
  reservations,
  resources,
  schedule,
  search,
  series,
  settings,
  time,
  waitlist,
};

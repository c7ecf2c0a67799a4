import { account, accountErrors, accountNotices } from './ar/account';
import { audit } from './ar/audit';
import { common } from './ar/common';
import { community, communityErrors } from './ar/community';
import { dates } from './ar/dates';
import { map } from './ar/map';
import { myTasks } from './ar/my-tasks';
import { notifications, notificationsErrors } from './ar/notifications';
import { offline, offlineErrors } from './ar/offline';
import { outreach, outreachErrors, outreachNotices } from './ar/outreach';
import { people, peopleErrors, peopleNotices } from './ar/people';
import { posting, postingErrors, postingNotices } from './ar/posting';
import { privacy } from './ar/privacy';
import { reports, reportsErrors } from './ar/reports';
import { roster, rosterErrors, rosterNotices } from './ar/roster';
import { safeguarding, safeguardingErrors, safeguardingNotices } from './ar/safeguarding';
import { signups, signupsErrors, signupsNotices } from './ar/signups';
import { tasks } from './ar/tasks';
import { validationErrors } from './ar/validation';

export const ar = {
  account,
  common,
  community,
  dates,
  map,
  myTasks,
  notifications,
  offline,
  outreach,
  people,
  posting,
  privacy,
  reports,
  roster,
  safeguarding,
  audit,
  signups,
  tasks,
  errors: {
    ...accountErrors,
    ...communityErrors,
    ...notificationsErrors,
    ...offlineErrors,
    ...outreachErrors,
    ...peopleErrors,
    ...postingErrors,
    ...reportsErrors,
    ...rosterErrors,
    ...safeguardingErrors,
    ...signupsErrors,
    ...validationErrors,
  },
  notices: {
    ...accountNotices,
    ...outreachNotices,
    ...peopleNotices,
    ...postingNotices,
    ...rosterNotices,
    ...safeguardingNotices,
    ...signupsNotices,
  },
};

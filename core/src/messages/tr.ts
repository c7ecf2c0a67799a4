import { account, accountErrors, accountNotices } from './tr/account';
import { audit } from './tr/audit';
import { common } from './tr/common';
import { community, communityErrors } from './tr/community';
import { dates } from './tr/dates';
import { map } from './tr/map';
import { myTasks } from './tr/my-tasks';
import { notifications, notificationsErrors } from './tr/notifications';
import { offline, offlineErrors } from './tr/offline';
import { outreach, outreachErrors, outreachNotices } from './tr/outreach';
import { people, peopleErrors, peopleNotices } from './tr/people';
import { posting, postingErrors, postingNotices } from './tr/posting';
import { privacy } from './tr/privacy';
import { reports, reportsErrors } from './tr/reports';
import { roster, rosterErrors, rosterNotices } from './tr/roster';
import { safeguarding, safeguardingErrors, safeguardingNotices } from './tr/safeguarding';
import { signups, signupsErrors, signupsNotices } from './tr/signups';
import { tasks } from './tr/tasks';
import { validationErrors } from './tr/validation';

export const tr = {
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

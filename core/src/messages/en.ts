import { account, accountErrors, accountNotices } from './en/account';
import { audit } from './en/audit';
import { common } from './en/common';
import { community, communityErrors } from './en/community';
import { dates } from './en/dates';
import { map } from './en/map';
import { myTasks } from './en/my-tasks';
import { notifications, notificationsErrors } from './en/notifications';
import { offline, offlineErrors } from './en/offline';
import { outreach, outreachErrors, outreachNotices } from './en/outreach';
import { people, peopleErrors, peopleNotices } from './en/people';
import { posting, postingErrors, postingNotices } from './en/posting';
import { privacy } from './en/privacy';
import { reports, reportsErrors } from './en/reports';
import { roster, rosterErrors, rosterNotices } from './en/roster';
import { safeguarding, safeguardingErrors, safeguardingNotices } from './en/safeguarding';
import { signups, signupsErrors, signupsNotices } from './en/signups';
import { tasks } from './en/tasks';
import { validationErrors } from './en/validation';

export const en = {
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

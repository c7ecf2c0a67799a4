export const people = {};

export const peopleErrors = {};

export const peopleNotices = {
  tasks_inherited: {
    title: 'Tasks have passed to you',
    body: 'An organiser can no longer look after their tasks. Tasks passed to you: {{total}}.',
  },
  lead_vacant: {
    title: 'A task needs someone to lead it',
    body: 'The task on {{when}} has lost its lead. It will be called off unless an organiser takes over.',
  },
  lead_awaited: {
    title: 'Please wait for a new lead',
    body: 'The task on {{when}} has nobody to lead it for now. Do not start or carry on without an organiser.',
  },
  role_changed: {
    title: 'Your role has changed',
    body: 'Open the app to see what you can do now.',
  },
  account_paused: {
    title: 'Your account is paused',
    body: 'Open the app to see why and whom to contact.',
  },
  account_restored: {
    title: 'Welcome back',
    body: 'Your account is active again, and you can take on tasks.',
  },
  dbs_recorded: {
    title: 'Your DBS check is on record',
    body: 'It is valid through {{day}}.',
  },
  dbs_removed: {
    title: 'Your record has changed',
    body: 'Some tasks are closed to you for now. A coordinator can tell you more.',
  },
  dbs_expiring: {
    title: 'Time to renew your DBS check',
    body: 'It runs out after {{day}}. A coordinator can help you renew it.',
  },
  dbs_renewal_due: {
    title: 'A DBS check needs renewing',
    body: 'Someone’s check runs out after {{day}}. See who in Needs attention.',
  },
  dbs_requested: {
    title: 'Someone is asking about a DBS check',
    body: 'See who in Needs attention.',
  },
};

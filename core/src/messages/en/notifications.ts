export const notifications = {
  title: 'Notifications',
  turnOn: 'Turn on notifications',
  openSettings: 'Open phone settings',
  notNow: 'Not now',
  bannerMessage: 'Turn them on for a reminder before each task, and to hear if anything changes.',
  statuses: {
    granted: 'Notifications are on',
    undetermined: 'Notifications are off',
    denied: 'Notifications are off',
    unsupported: 'Notifications are not available here',
    unconfigured: 'How you hear from us',
  },
  hints: {
    granted:
      'We remind you the day before a task and two hours before. From 22:00 to 07:00 they are silent, unless they can’t wait.',
    browserSettings: 'To allow them, tap the symbol beside this site’s address in your browser.',
    homeScreen: 'On an iPhone or iPad, tap Share, then “Add to Home Screen”, and open the app from there.',
    emailFallback: 'Your reminders and messages come by e-mail, and are in your Inbox here.',
    inboxFallback: 'Look in your Inbox here for reminders and changes.',
  },
  androidChannels: { audible: 'Reminders and changes', silent: 'Messages at night' },
  inbox: {
    unread: 'New',
    emptyTitle: 'No messages yet',
    emptyMessage: 'Reminders and news about your tasks will appear here.',
  },
  code: {
    subject: 'Your sign-in code',
    instruction: 'Type this code into the app. It works once, for {{minutes}} minutes.',
    warning: 'Never give this code to anyone. If you did not ask for it, you can ignore this e-mail.',
    sms: 'Your sign-in code is {{code}}',
  },
  email: { open: 'Open in the app', unsubscribe: 'Stop these e-mails' },
  testMessage: { title: 'Test message', body: 'If you can read this, messages are getting through.' },
};

export const notificationsErrors = {
  push_service_unknown: 'We can’t send notifications to this browser. Your messages are still in your Inbox.',
};

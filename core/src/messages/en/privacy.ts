export const privacy = {
  title: 'Privacy notice',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  years_one: '{{count}} year',
  years_other: '{{count}} years',
  download: 'Download my data',
  downloaded: 'Your file is ready. It holds personal details, so keep it safe.',
  summary: {
    noAdverts: 'There are no adverts, and we never sell your data.',
    noTracking: 'We never track where you are.',
    control: 'You can download your data or delete your account at any time.',
  },
  headings: {
    stored: 'What we keep',
    purposes: 'Why we keep it',
    readers: 'Who can see it',
    retention: 'How long we keep it',
    rights: 'Your rights',
  },
  stored: {
    profile:
      'Your profile: mobile number or e-mail address, name, postcode and its point on the map, travel distance, languages, free times, interests, role and settings.',
    activity:
      'Your volunteering: tasks you take, wait for or organise, items you promise, start and finish times, feedback, the dates you earn and the messages we send you.',
    safeguarding:
      'Safety records: whether you have or asked for a DBS check, what it covers and when it ends, but never the certificate. Also concerns, home-visit alerts, any pause of your account, and an audit log of role, DBS and attendance changes and of who was shown a home address or phone number.',
    devices:
      'Your devices: the kind of device, when it was last used, and its address for notifications. Your device keeps your sign-in (in a browser, one cookie) and a copy of your profile and tasks for use offline. If you make a calendar link, we keep it until you turn it off.',
    others:
      'People without an account: the name, address, phone number and visit notes of a neighbour who agreed to be helped, the name of a guest helper, and details of anyone who phones in a concern.',
  },
  purposes: {
    matching:
      'To sign you in, match you with tasks and remind you. In law, this is our legitimate interest in running volunteering.',
    religion:
      'Some interests and tasks can reveal your religion. We keep those with your explicit agreement.',
    safety:
      'Safety records protect children and adults at risk. The app applies the DBS rules by itself, and a coordinator can explain any refusal.',
  },
  readers: {
    volunteers:
      'Other volunteers see your name only if you are paired with them or you organise or lead the task.',
    organisers:
      'The organiser of your task sees your name, hours, items, attendance and whether you may do it. They never see your contact details, postcode, DBS details or dates.',
    coordinators:
      'Coordinators see your name, contact details, history, feedback, dates and safety records. Reports for funders hold totals only.',
    providers:
      'The companies that host this service, deliver our e-mails, texts and notifications, or supply the map or your calendar handle what they need to do so. Some are outside the UK.',
    authorities: 'We may tell the police or the council if someone is at risk or the law requires it.',
  },
  retention: {
    profile: 'Your profile and volunteering: until you delete your account.',
    codes:
      'A sign-in code: {{codePeriod}}. Counts of tries, under a scrambled form of your contact and internet address: one day.',
    sessions: 'A signed-in device: until you sign out, or {{sessionPeriod}} after its last use.',
    notices: 'Messages in your inbox: {{noticePeriod}}.',
    others:
      'A neighbour’s details: {{recipientPeriod}} after the task. A guest’s name: {{guestPeriod}} after it. Both stay while a concern about that task is open.',
    safeguarding:
      'A concern: {{safeguardingPeriod}} after it is closed. The audit log: {{safeguardingPeriod}}. Both keep your name even if you delete your account.',
    contactHashes:
      'If you delete your account while it is paused, a scrambled form of your contact details: {{contactHashPeriod}}.',
    backups: 'Backups: up to {{backupPeriod}}.',
  },
  rights: {
    selfService: 'In Settings you can correct your profile, download your data and delete your account.',
    agreement:
      'To withdraw your agreement, untick it in your profile. To take your name off past tasks as well, delete your account.',
    requests:
      'You can object to a use of your data, ask us to limit it, or ask for safety records that the download leaves out. We answer within a month.',
  },
  controller: {
    title: 'Questions and complaints',
    message:
      'The community that runs this service is responsible for your data. Contact us, or speak to any coordinator.',
    complaints:
      'We acknowledge a complaint within 30 days. You can also complain to the Information Commissioner’s Office (ICO).',
    regulator: 'Open the ICO’s website',
  },
  deletion: {
    title: 'Delete my account',
    subtitle: 'This happens straight away and cannot be undone.',
    removedTitle: 'What happens',
    removed: {
      commitments:
        'Your upcoming places and promised items are freed, and the people affected are told. Tasks you organise pass to a coordinator.',
      profile:
        'We erase your profile, contact details, devices, messages and feedback comments, and sign you out everywhere.',
    },
    keptTitle: 'What stays',
    kept: {
      totals: 'Your past hours, ratings and dates stay in the community’s totals, with no link to you.',
      safeguarding:
        'Concerns and the audit log keep your name, but not your contact details, for {{safeguardingPeriod}}. For a concern, that starts when it is closed.',
      contactHashes:
        'If an account is paused, we keep a scrambled form of its contact details for {{contactHashPeriod}}, and tell the coordinators if they are used again.',
      backups: 'Copies in backups are gone within {{backupPeriod}}.',
    },
    signInHint: 'First sign in, so we know the account is yours.',
    signIn: 'Sign in to continue',
    question: 'Delete your account for good?',
    message: 'This account will be deleted:',
    confirm: 'Yes, delete my account',
    keep: 'Keep my account',
    search: 'Find the next coordinator by name',
    successor: 'Who takes over as coordinator?',
    deletedTitle: 'Account deleted',
    deleted:
      'Your account is deleted and you are signed out. Thank you for your help. You are welcome back at any time.',
  },
};

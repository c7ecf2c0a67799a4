export const community = {
  setup: {
    title: 'Set-up and status',
  },
  details: {
    title: 'Your community',
    hint: 'Anyone can read these, even before they sign in.',
    name: 'Community name',
    email: 'Contact e-mail (optional)',
    phone: 'Contact phone (optional)',
  },
  sweep: {
    title: 'Reminders and safety alerts',
    running: 'Running',
    stalled: 'Stopped',
    stalledHint: 'Reminders and home-visit alerts may not be going out. Tell whoever runs the server now.',
    lastRun: 'Last run: {{when}}',
  },
  channels: {
    title: 'Sending messages',
    hint: 'Whoever runs the server sets these up.',
    names: {
      email: 'E-mail',
      sms: 'Text messages',
      expo: 'Phone app notifications',
      web: 'Browser notifications',
    },
    states: {
      working: 'Working',
      failing: 'Last send failed',
      unused: 'Ready, nothing sent yet',
      notConfigured: 'Not set up',
    },
    lastSent: 'Last sent: {{when}}',
  },
  failures: {
    title: 'Failed sends in the last 7 days',
    hint: 'If these keep coming, show them to whoever runs the server.',
    none: 'None',
    summary_one: '{{channel}}: {{count}} failure',
    summary_other: '{{channel}}: {{count}} failures',
    latest: 'Latest: {{when}}',
  },
  postcodes: {
    title: 'Postcodes',
    edition: 'Ordnance Survey edition {{version}}',
    loaded: 'Loaded on {{day}}. A new edition comes out every three months.',
    notLoaded: 'The postcode list has not been loaded yet. Ask whoever runs the server to load it.',
    addTitle: 'Add a new-build postcode',
    addHint: 'If a new street’s postcode is not found, place it beside one that is.',
    postcode: 'New postcode',
    neighbour: 'A postcode next to it',
    add: 'Add postcode',
    added: '{{postcode}} can now be used. It is in {{areaName}}.',
    placedBeside: 'Beside {{postcode}}, {{areaName}}',
    remove: 'Remove {{postcode}}',
    removeQuestion: 'Remove this postcode?',
    removeMessage: 'People and tasks that already use it keep their area.',
    confirmRemove: 'Remove',
  },
  about: {
    title: 'About this app',
    summary:
      'Help out when it suits you, one task at a time. The app is free, has no adverts and never sells your data.',
    runBy: 'Who runs it',
    postcodeData: 'Postcodes and area names',
    streetMap: 'Street map',
    software: 'Software',
    softwareCredits:
      'The app is open source under the MIT licence. It uses the Rubik typeface, Lucide icons and MapLibre.',
  },
};

export const communityErrors = {
  invalid_community_phone: 'Enter a full phone number, such as 0113 496 0123.',
  postcode_already_known: 'This postcode is already in the list, so people can use it now.',
  sweep_stalled: 'Reminders and safety alerts have stopped running.',
};

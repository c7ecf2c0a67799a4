export const dates = {
  count_one: '{{count}} date',
  count_other: '{{count}} dates',
  privateNote: 'Thank you. Only you and the coordinators can see these.',
  explanation:
    'Dates, the fruit, are our way of saying thank you: one for coming and one for each full hour, up to five a task.',
  emptyTitle: 'No dates yet',
  awaitingFeedback: 'Waiting for your feedback',
  collect: 'Tell us how it went to get your dates',
};

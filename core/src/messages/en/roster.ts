export const roster = {};

export const rosterErrors = {
  too_many_streams: 'Too many screens are open at once. Close one and try again.',
  guests_not_allowed: 'Guests cannot join tasks with children, in a home, in pairs or with a DBS check.',
  task_not_active: 'This task is not published, or is already over.',
  organiser_not_active: 'This person cannot organise tasks now. Choose someone else.',
  lead_not_needed: 'This task is not waiting for someone to lead it.',
};

export const rosterNotices = {
  task_assigned: {
    title: 'A task has been handed to you',
    body: 'You now organise the task on {{when}}.',
  },
  task_assigned_without_lead: {
    title: 'A task needs you to lead it',
    body: 'You now organise the task on {{when}}. Open it and accept the lead, or it will be called off.',
  },
  task_unassigned: {
    title: 'Your task has been handed over',
    body: 'A coordinator has passed your task on {{when}} to another organiser.',
  },
};

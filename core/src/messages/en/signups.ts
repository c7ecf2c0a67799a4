export const signups = {
  phoneRecipient: 'Remember to phone the neighbour.',
};

export const signupsErrors = {
  already_joined: 'You have already signed up for this task.',
  task_cancelled: 'This task has been cancelled.',
  task_closed: 'It is too late to join this task. Please choose another.',
  task_full: 'All the places are taken.',
  items_only: 'This task needs things to bring, not helpers.',
  rejoin_not_allowed: 'The organiser could not offer you a place on this task. Please choose another.',
  lead_missing: 'This children’s activity is waiting for an organiser to lead it.',
  slot_required: 'Choose your hours first.',
  slot_reversed: 'Choose an end time after your start time.',
  slot_outside_window: 'Choose hours within the event’s own hours.',
  slot_too_short: 'That is too short. Choose at least {{minimum}} minutes.',
  slot_in_past: 'That start time has passed. Choose a later one.',
  slot_overlaps: 'You already have another task at this time: “{{title}}”.',
  dbs_required:
    'This task needs an enhanced DBS check, and we have none on record for you. A coordinator can help you get one.',
  dbs_expired: 'Your DBS check runs out before this task. A coordinator can help you renew it.',
  dbs_adults_required: 'This task needs a DBS check that covers adults. A coordinator can help you get one.',
  dbs_children_required:
    'This task needs a DBS check that covers children. A coordinator can help you get one.',
  dbs_required_overnight:
    'Helping with children between 02:00 and 06:00 needs a DBS check that covers children. A coordinator can help you get one.',
  dbs_required_regular:
    'Helping with children on more than 3 days in 30 needs a DBS check that covers children. A coordinator can help you get one.',
  not_eligible: 'This volunteer is not eligible for this task. A coordinator can tell you what to do next.',
  volunteer_double_booked:
    'This volunteer has since signed up for another task at this time. You can record their attendance once their hours here have ended.',
  self_approval: 'You cannot approve your own request. Ask a coordinator.',
  signup_not_pending: 'This request is no longer waiting for an answer.',
  signup_not_confirmed: 'This place is not confirmed, or has been cancelled.',
  signup_not_started: 'No start has been recorded for this task.',
  signup_not_finished: 'You can tell us how it went once you have finished.',
  signup_not_cancellable: 'This can no longer be cancelled.',
  check_in_too_early: 'You can start from {{time}} on the day.',
  check_in_too_late: 'The time to check in has passed. If you came, ask the organiser to record it.',
  attendance_too_old: 'This was saved more than 7 days ago. Ask the organiser to record it.',
  attendance_in_future: 'That time has not come yet.',
  attendance_outside_slot: 'Those times are far from the volunteer’s hours. Check the day and the times.',
  finish_before_start: 'The finish time is before the start time.',
  pair_incomplete: 'Do not go alone. This task needs a second volunteer before you can start.',
  pledge_locked: 'The task has started, so what you are bringing can no longer be changed.',
  pledge_exceeds_need: 'That is more than we need. Only {{remaining}} more wanted.',
  item_fully_pledged: 'Thank you, but we have enough of this now.',
};

export const signupsNotices = {
  day_before: {
    title: 'Your task is coming up',
    body: 'You are helping on {{when}}. If you can’t come, please cancel so that someone else can.',
  },
  two_hours: {
    title: 'Your task starts soon',
    body: 'You are helping on {{when}}. Open the task for the address.',
  },
  pledge_due: {
    title: 'Things to bring',
    body: 'You offered to bring something for {{when}}. Open the task to see what and where.',
  },
  pledge_reduced: {
    title: 'An item is needed again',
    body: 'Someone can no longer bring all they offered for {{when}}.',
  },
  signup_requested: {
    title: 'A volunteer is waiting for your answer',
    body: 'Someone has asked to help on {{when}}.',
  },
  signup_approved: {
    title: 'You are confirmed',
    body: 'Your place on {{when}} is confirmed. Thank you.',
  },
  signup_declined: {
    title: 'Not this time',
    body: 'The organiser could not offer you a place on {{when}}. Thank you for offering.',
  },
  signup_lapsed: {
    title: 'Your request was not answered in time',
    body: 'You are not expected on {{when}}. Thank you for offering.',
  },
  signup_removed: {
    title: 'You no longer need to come',
    body: 'The organiser has cancelled your place on {{when}}. Please do not go.',
  },
  signup_ineligible: {
    title: 'Your place has been cancelled',
    body: 'You can no longer help on {{when}}. Please do not go. Open the app to see why.',
  },
  signup_rescheduled: {
    title: 'Please choose your hours again',
    body: 'A task has changed, so your hours on {{when}} no longer work. Open it to pick again.',
  },
  vacancy: {
    title: 'A place has opened',
    body: 'A volunteer is no longer coming on {{when}}.',
  },
  pair_made: {
    title: 'Going ahead',
    body: 'Two volunteers are confirmed for {{when}}.',
  },
  pair_broken: {
    title: 'Do not go alone',
    body: 'Your partner for {{when}} is no longer coming. We will tell you if someone else joins.',
  },
  pair_broken_mid_visit: {
    title: 'Please leave now',
    body: 'You no longer have a partner for {{when}}. Say goodbye, leave, and tap “I’ve finished”.',
  },
  pair_incomplete: {
    title: 'Still waiting for a second volunteer',
    body: 'Nobody has joined you yet for {{when}}. Do not go alone.',
  },
  pair_needed: {
    title: 'A pair is not complete',
    body: 'Your task on {{when}} cannot go ahead without two volunteers.',
  },
  task_cancelled: {
    title: 'Task cancelled',
    body: 'The task on {{when}} has been cancelled. Thank you for offering to help.',
  },
  task_called_off: {
    title: 'Task called off',
    body: 'The task on {{when}} does not have the people it needs to be safe. Nobody should go.',
  },
};

export const safeguarding = {};

export const safeguardingErrors = {};

export const safeguardingNotices = {
  lead_unchecked: {
    title: 'A lead may need a DBS check',
    body: 'The person leading the task on {{when}} has no suitable check on record.',
  },
  children_limit_near: {
    title: 'A volunteer will soon need a DBS check',
    body: 'They have reached 3 days in 30, the most allowed without one. See who in Needs attention.',
  },
  concern_raised: {
    title: 'A concern has been raised',
    body: 'Please read it as soon as you can.',
  },
  concern_needs_contact: {
    title: 'One more step',
    body: 'No coordinator can act on what you sent. Please speak to one of the named contacts.',
  },
  visit_no_check_in: {
    title: 'We have not heard from the volunteers',
    body: 'Nobody has checked in for {{when}}. They may be offline. If that is you, check in or phone the organiser.',
  },
  visit_partner_missing: {
    title: 'We have not heard from one of the pair',
    body: 'Only one volunteer has checked in for {{when}}. The other may be offline. Nobody should stay there alone.',
  },
  visit_no_check_out: {
    title: 'We have not heard from everyone',
    body: 'Someone has not checked out of {{when}}. They may be offline. If that is you, check out or phone the organiser.',
  },
  visit_overdue: {
    title: 'We have not heard from a volunteer',
    body: 'A check-in or check-out is missing for {{when}}. They may be offline. Please find out if all is well.',
  },
  visit_escalated: {
    title: 'Still not heard from a volunteer',
    body: 'An alert for {{when}} has had no answer for 30 minutes. Please phone the volunteers and the organiser.',
  },
  visit_start_rejected: {
    title: 'A volunteer may be there unexpectedly',
    body: 'A check-in for {{when}} was saved offline and could not be accepted. Please find out now if all is well.',
  },
};

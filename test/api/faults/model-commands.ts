import { addMinutes } from '@volunteer/core/time/instant';
import fc from 'fast-check';
import {
  CHILDREN_TASK,
  CLEANING_TASK,
  FLEXIBLE_TASK,
  HOME_TASK,
  ITEMS_TASK,
} from '../../support/task-fixtures';

export const TASK_TEMPLATES = [
  { ...CLEANING_TASK, capacity: 1 },
  { ...HOME_TASK, capacity: 3 },
  CHILDREN_TASK,
  { ...ITEMS_TASK, capacity: 1, needsApproval: true },
  FLEXIBLE_TASK,
];

const CLOCK_JUMP_MINUTES = [15, 15, 30, 30, 60, 60, 120, 180, 1500];

function selectEntry(entries, index) {
  return entries[index % entries.length];
}

/** Prefers a row with one of `statuses`, so that random runs reach the later states. Otherwise selects any row. */
function selectRow(rows, index, statuses) {
  const preferredRows = rows.filter((row) => statuses.includes(row.status));
  return selectEntry(preferredRows.length > 0 ? preferredRows : rows, index);
}

export function createTaskFields(template, startsAt) {
  return { ...template, startsAt, endsAt: addMinutes(startsAt, 120) };
}

function createSlot({ flexible, startsAt }, variant) {
  const slotStart = addMinutes(startsAt, selectEntry([0, 30, 60], variant));
  return flexible ? { slotStart, slotEnd: addMinutes(slotStart, 60) } : {};
}

function listEdits({ startsAt, endsAt, capacity }) {
  const moveTask = (minutes) => ({
    startsAt: addMinutes(startsAt, minutes),
    endsAt: addMinutes(endsAt, minutes),
  });
  const setNeed = (quantityNeeded) => ({
    dropOff: 'The hall',
    items: [{ ...ITEMS_TASK.items[0], quantityNeeded }],
  });
  return [
    ...[-60, 60, 1440].map(moveTask),
    ...[1, 4].map(setNeed),
    { endsAt: addMinutes(endsAt, 120) },
    { endsAt: addMinutes(endsAt, -60) },
    { capacity: capacity + 1 },
    { capacity: capacity - 1 },
    { needsDbs: true },
    { needsPair: true },
  ];
}

// Each `define…Command` takes a relative frequency and returns `{weight, createRequest(state, choices)}`.
// A request is `[callerId, method, url, body]`, or undefined if there is nothing to act on.

function defineTaskCommand(weight, createRequest) {
  return {
    weight,
    createRequest(state, { targetIndex, personIndex, variant }) {
      const task = selectRow(state.tasks, targetIndex, ['open', 'full']);
      const personId = selectEntry(state.personIds, personIndex);
      return createRequest({ task, url: `/api/tasks/${task.id}`, personId, variant });
    },
  };
}

function defineSignupCommand(weight, callerKey, action, statuses, createBody = () => ({})) {
  return {
    weight,
    createRequest(state, { targetIndex, variant }) {
      const signup = selectRow(state.signups, targetIndex, statuses);
      if (!signup) return undefined;
      const method = action === 'attendance' ? 'PUT' : 'POST';
      const body = createBody({ signup, variant, now: state.now });
      return [signup[callerKey], method, `/api/signups/${signup.id}/${action}`, body];
    },
  };
}

function definePersonCommand(weight, method, path, body) {
  return {
    weight,
    createRequest: ({ coordinatorId, personIds }, { personIndex }) => [
      coordinatorId,
      method,
      `/api/people/${selectEntry(personIds, personIndex)}${path}`,
      body,
    ],
  };
}

function createAttendanceRecord({ signup: { slotStart }, variant, now }) {
  const [startedAt, finishedAt] = selectEntry(
    [
      [null, null],
      [slotStart, null],
      [slotStart, now],
    ],
    variant,
  );
  return { startedAt, finishedAt };
}

export const REQUEST_COMMANDS = {
  post: {
    weight: 8,
    createRequest({ coordinatorId, personIds: [organiserId], now }, { targetIndex, personIndex, variant }) {
      const startsAt = addMinutes(now, selectEntry([15, 30, 30, 90, 150, 1560], variant));
      const fields = createTaskFields(selectEntry(TASK_TEMPLATES, targetIndex), startsAt);
      return [selectEntry([organiserId, coordinatorId], personIndex), 'POST', '/api/tasks', fields];
    },
  },
  join: defineTaskCommand(30, ({ task, url, personId, variant }) => [
    personId,
    'POST',
    `${url}/signups`,
    createSlot(task, variant),
  ]),
  pledge: {
    weight: 8,
    createRequest({ itemNeeds, personIds }, { targetIndex, personIndex, variant }) {
      const { id, taskId } = selectRow(itemNeeds, targetIndex, ['open', 'full']);
      const url = `/api/tasks/${taskId}/pledges/${id}`;
      return [selectEntry(personIds, personIndex), 'PUT', url, { quantity: variant % 4 }];
    },
  },
  edit: defineTaskCommand(10, ({ task, url, variant }) => {
    const body = { version: task.version, ...selectEntry(listEdits(task), variant) };
    return [task.organiserId, 'PATCH', url, body];
  }),
  cancelTask: defineTaskCommand(1, ({ task, url }) => [task.organiserId, 'POST', `${url}/cancel`, {}]),

  approve: defineSignupCommand(7, 'organiserId', 'approve', ['pending']),
  decline: defineSignupCommand(3, 'organiserId', 'decline', ['pending']),
  remove: defineSignupCommand(2, 'organiserId', 'remove', ['confirmed', 'started']),
  recordAttendance: defineSignupCommand(
    8,
    'organiserId',
    'attendance',
    ['started', 'finished', 'no_show'],
    createAttendanceRecord,
  ),
  cancelSignup: defineSignupCommand(3, 'userId', 'cancel', ['pending', 'confirmed']),
  start: defineSignupCommand(12, 'userId', 'start', ['confirmed']),
  startQueued: defineSignupCommand(3, 'userId', 'start', ['no_show'], ({ signup }) => ({
    at: signup.slotStart,
  })),
  finish: defineSignupCommand(5, 'userId', 'finish', ['started']),
  giveFeedback: defineSignupCommand(8, 'userId', 'feedback', ['finished'], () => ({
    rating: 4,
    issue: true,
  })),

  revokeDbs: definePersonCommand(2, 'PUT', '/dbs', { verified: false }),
  recordDbs: definePersonCommand(3, 'PUT', '/dbs', { verified: true, covers: 'both', expiry: '2030-01-01' }),
  suspend: definePersonCommand(2, 'PATCH', '', { suspended: true }),
  restore: definePersonCommand(5, 'PATCH', '', { suspended: false }),
  deleteAccount: {
    weight: 1,
    createRequest: ({ personIds }, { personIndex }) => [
      selectEntry(personIds, personIndex),
      'DELETE',
      '/api/me',
    ],
  },
};

const choiceArbitrary = fc.nat(100);

const requestCommandArbitraries = Object.entries(REQUEST_COMMANDS).map(([name, { weight }]) => ({
  weight,
  arbitrary: fc.record(
    {
      name: fc.constant(name),
      targetIndex: choiceArbitrary,
      personIndex: choiceArbitrary,
      variant: choiceArbitrary,
    },
    { noNullPrototype: true },
  ),
}));

const commandArbitrary = fc.oneof(...requestCommandArbitraries, {
  weight: 6,
  arbitrary: fc.constantFrom(...CLOCK_JUMP_MINUTES).map((minutes) => ({ name: 'advanceClock', minutes })),
});

/** A list of steps. The commands of one step run concurrently. */
export const stepsArbitrary = fc.array(fc.array(commandArbitrary, { minLength: 1, maxLength: 5 }), {
  maxLength: 80,
  size: 'max',
});

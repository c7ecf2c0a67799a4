import { emptyBodySchema, idParamsSchema } from '@volunteer/core/schemas/fields';
import {
  attendanceEventSchema,
  attendanceRecordSchema,
  cancelRequestSchema,
  feedbackSchema,
  joinRequestSchema,
} from '@volunteer/core/schemas/signups';
import { taskSchema } from '@volunteer/core/schemas/tasks';
import type { Api } from '../http/api';
import { approveSignup } from './approve';
import { cancelSignup } from './cancel';
import { correctAttendance } from './correct-attendance';
import { declineSignup } from './decline';
import { finishSignup } from './finish';
import { createJoinBatcher } from './join-batcher';
import { removeSignup } from './remove';
import { startSignup } from './start';
import { submitFeedback } from './submit-feedback';

/** Every route here takes an id and answers with the fresh task. */
const action = { params: idParamsSchema, response: { 200: taskSchema } };

export function registerSignupRoutes(api: Api): void {
  const joinTask = createJoinBatcher();

  api.post(
    '/tasks/:id/signups',
    {
      config: { permission: 'participate' },
      schema: { ...action, summary: 'Join a task', body: joinRequestSchema },
    },
    ({ context, params, body }) => joinTask(context, params.id, body),
  );

  api.post(
    '/signups/:id/cancel',
    {
      config: { permission: 'ownSignup' },
      schema: { ...action, summary: 'Cancel one’s own signup', body: cancelRequestSchema },
    },
    ({ context, params, body }) => cancelSignup(context, params.id, body.keepPledges),
  );

  api.post(
    '/signups/:id/start',
    {
      config: { permission: 'reportAttendance' },
      schema: { ...action, summary: 'Check in', body: attendanceEventSchema },
    },
    ({ context, params, body }) => startSignup(context, params.id, body.at),
  );

  api.post(
    '/signups/:id/finish',
    {
      config: { permission: 'reportAttendance' },
      schema: { ...action, summary: 'Check out', body: attendanceEventSchema },
    },
    ({ context, params, body }) => finishSignup(context, params.id, body.at),
  );

  api.post(
    '/signups/:id/feedback',
    {
      config: { permission: 'ownSignup' },
      schema: { ...action, summary: 'Give feedback and receive the dates', body: feedbackSchema },
    },
    ({ context, params, body }) => submitFeedback(context, params.id, body),
  );

  api.post(
    '/signups/:id/approve',
    {
      config: { permission: 'manageSignup' },
      schema: { ...action, summary: 'Approve a request', body: emptyBodySchema },
    },
    ({ context, params }) => approveSignup(context, params.id),
  );

  api.post(
    '/signups/:id/decline',
    {
      config: { permission: 'manageSignup' },
      schema: { ...action, summary: 'Decline a request', body: emptyBodySchema },
    },
    ({ context, params }) => declineSignup(context, params.id),
  );

  api.post(
    '/signups/:id/remove',
    {
      config: { permission: 'manageSignup' },
      schema: { ...action, summary: 'Remove a volunteer or guest', body: emptyBodySchema },
    },
    ({ context, params }) => removeSignup(context, params.id),
  );

  api.put(
    '/signups/:id/attendance',
    {
      config: { permission: 'manageSignup' },
      schema: { ...action, summary: 'Record or correct attendance', body: attendanceRecordSchema },
    },
    ({ context, params, body }) => correctAttendance(context, params.id, body),
  );
}

import { idParamsSchema } from '@volunteer/core/schemas/fields';
import {
  copiesSchema,
  copyRequestSchema,
  editableTaskSchema,
  impactSchema,
  organiserTaskListSchema,
  organiserTaskQuerySchema,
  seriesScopeQuerySchema,
  seriesScopeSchema,
  taskEditSchema,
  taskInputSchema,
  venueListSchema,
} from '@volunteer/core/schemas/posting';
import { taskSchema } from '@volunteer/core/schemas/tasks';
import type { Api } from '../http/api';
import { cancelTask, previewCancellation } from './cancel-task';
import { copyTask } from './copy-task';
import { createTask } from './create-task';
import { discardDraft } from './discard-draft';
import { editTask, previewEdit } from './edit-task';
import { getEditableTask } from './editable-tasks';
import { listOrganiserTasks } from './list-organiser-tasks';
import { listRecentVenues } from './list-recent-venues';

export function registerPostingRoutes(api: Api): void {
  api.get(
    '/organise/tasks',
    {
      config: { permission: 'organiser' },
      schema: {
        summary: 'List the tasks that the viewer organises',
        querystring: organiserTaskQuerySchema,
        response: { 200: organiserTaskListSchema },
      },
    },
    ({ context, query }) => listOrganiserTasks(context, query),
  );

  api.get(
    '/organise/venues',
    {
      config: { permission: 'organiser' },
      schema: { summary: 'List the viewer’s recent venues', response: { 200: venueListSchema } },
    },
    ({ context }) => listRecentVenues(context),
  );

  api.post(
    '/tasks',
    {
      config: { permission: 'organiser' },
      schema: { summary: 'Create a task', body: taskInputSchema, response: { 200: taskSchema } },
    },
    ({ context, body }) => createTask(context, body),
  );

  api.get(
    '/tasks/:id/editable',
    {
      config: { permission: 'manageTask' },
      schema: {
        summary: 'Read the stored fields of a task',
        params: idParamsSchema,
        response: { 200: editableTaskSchema },
      },
    },
    ({ context, params }) => getEditableTask(context, params.id),
  );

  api.post(
    '/tasks/:id/edit-preview',
    {
      config: { permission: 'manageTask' },
      schema: {
        summary: 'List whom an edit would affect',
        params: idParamsSchema,
        body: taskEditSchema,
        response: { 200: impactSchema },
      },
    },
    ({ context, params, body }) => previewEdit(context, params.id, body),
  );

  api.patch(
    '/tasks/:id',
    {
      config: { permission: 'manageTask' },
      schema: {
        summary: 'Edit a task, or publish a draft',
        params: idParamsSchema,
        body: taskEditSchema,
        response: { 200: taskSchema },
      },
    },
    ({ context, params, body }) => editTask(context, params.id, body),
  );

  api.delete(
    '/tasks/:id',
    {
      config: { permission: 'manageTask' },
      schema: {
        summary: 'Discard a draft',
        params: idParamsSchema,
        querystring: seriesScopeQuerySchema,
        response: { 200: impactSchema.pick({ taskCount: true }) },
      },
    },
    ({ context, params, query }) => discardDraft(context, params.id, query.includeLater),
  );

  api.get(
    '/tasks/:id/cancel-preview',
    {
      config: { permission: 'manageTask' },
      schema: {
        summary: 'List whom a cancellation would affect',
        params: idParamsSchema,
        querystring: seriesScopeQuerySchema,
        response: { 200: impactSchema },
      },
    },
    ({ context, params, query }) => previewCancellation(context, params.id, query.includeLater),
  );

  api.post(
    '/tasks/:id/cancel',
    {
      config: { permission: 'manageTask' },
      schema: {
        summary: 'Cancel a task',
        params: idParamsSchema,
        body: seriesScopeSchema,
        response: { 200: taskSchema },
      },
    },
    ({ context, params, body }) => cancelTask(context, params.id, body.includeLater),
  );

  api.post(
    '/tasks/:id/copies',
    {
      config: { permission: 'manageTask' },
      schema: {
        summary: 'Copy a task to other days, all or none',
        params: idParamsSchema,
        body: copyRequestSchema,
        response: { 200: copiesSchema },
      },
    },
    ({ context, params, body }) => copyTask(context, params.id, body),
  );
}

import { emptyBodySchema, idParamsSchema } from '@volunteer/core/schemas/fields';
import {
  announcementInputSchema,
  announcementListSchema,
  audienceInputSchema,
  audienceSchema,
  helpRequestSchema,
  shareSchema,
} from '@volunteer/core/schemas/outreach';
import { taskSchema } from '@volunteer/core/schemas/tasks';
import type { Api } from '../http/api';
import { listAnnouncements, sendAnnouncement } from './announcements';
import { countAudience } from './count-audience';
import { getShare } from './get-share';
import { getHelpRequest, sendHelpRequest } from './help-requests';
import { registerUnsubscribeRoutes } from './unsubscribe-routes';
import { joinWaitlist, leaveWaitlist } from './waitlist-entries';

function registerVolunteerRoutes(api: Api): void {
  api.get(
    '/tasks/:id/share',
    {
      config: { permission: 'volunteer' },
      schema: {
        summary: 'Get a message that shares a task, in each language',
        params: idParamsSchema,
        response: { 200: shareSchema },
      },
    },
    ({ context, params }) => getShare(context, params.id),
  );

  api.put(
    '/tasks/:id/waitlist',
    {
      config: { permission: 'participate' },
      schema: {
        summary: 'Ask to be notified when a full task reopens',
        params: idParamsSchema,
        body: emptyBodySchema,
        response: { 200: taskSchema },
      },
    },
    ({ context, params }) => joinWaitlist(context, params.id),
  );

  api.delete(
    '/tasks/:id/waitlist',
    {
      config: { permission: 'volunteer' },
      schema: { summary: 'Leave a task’s waitlist', params: idParamsSchema, response: { 200: taskSchema } },
    },
    ({ context, params }) => leaveWaitlist(context, params.id),
  );
}

function registerHelpRequestRoutes(api: Api): void {
  // A POST, because the postcode can be a home's and a proxy may log URLs.
  api.post(
    '/audience',
    {
      config: { permission: 'organiser' },
      schema: {
        summary: 'Count the volunteers who could help with an unsaved task',
        body: audienceInputSchema,
        response: { 200: audienceSchema },
      },
    },
    ({ context, body }) => countAudience(context, body),
  );

  api.get(
    '/tasks/:id/help-request',
    {
      config: { permission: 'manageTask' },
      schema: {
        summary: 'Count the volunteers whom a help request would notify',
        params: idParamsSchema,
        response: { 200: helpRequestSchema },
      },
    },
    ({ context, params }) => getHelpRequest(context, params.id),
  );

  api.post(
    '/tasks/:id/help-request',
    {
      config: { permission: 'manageTask' },
      schema: {
        summary: 'Notify the volunteers who could help with a task',
        params: idParamsSchema,
        body: emptyBodySchema,
        response: { 200: helpRequestSchema },
      },
    },
    ({ context, params }) => sendHelpRequest(context, params.id),
  );
}

function registerAnnouncementRoutes(api: Api): void {
  api.get(
    '/tasks/:id/announcements',
    {
      config: { permission: 'manageTask' },
      schema: {
        summary: 'List a task’s announcements',
        params: idParamsSchema,
        response: { 200: announcementListSchema },
      },
    },
    ({ context, params }) => listAnnouncements(context, params.id),
  );

  api.post(
    '/tasks/:id/announcements',
    {
      config: { permission: 'manageTask' },
      schema: {
        summary: 'Send an announcement to a task’s volunteers and pledgers',
        params: idParamsSchema,
        body: announcementInputSchema,
        response: { 200: announcementListSchema },
      },
    },
    ({ context, params, body }) => sendAnnouncement(context, params.id, body.text),
  );
}

export async function registerOutreachRoutes(api: Api): Promise<void> {
  registerVolunteerRoutes(api);
  registerHelpRequestRoutes(api);
  registerAnnouncementRoutes(api);
  await api.register((scope: Api, _options, done) => {
    registerUnsubscribeRoutes(scope);
    done();
  });
}

import { emptyBodySchema, idParamsSchema } from '@volunteer/core/schemas/fields';
import { calendarFeedSchema, tokenParamsSchema } from '@volunteer/core/schemas/outreach';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Api } from '../http/api';
import { createFeedLink, getFeedLink, revokeFeedLink } from './feed-links';
import { getFeedCalendar, getTaskCalendar } from './get-calendar';

const calendarResponse = { 200: { content: { 'text/calendar': { schema: z.string() } } } };

function sendCalendar(reply: FastifyReply, calendar: string): FastifyReply {
  return reply.type('text/calendar; charset=utf-8').send(calendar);
}

export function registerCalendarRoutes(api: Api): void {
  api.get(
    '/me/calendar-feed',
    {
      config: { permission: 'signedIn' },
      schema: { summary: 'Get the link to one’s own calendar feed', response: { 200: calendarFeedSchema } },
    },
    ({ context }) => getFeedLink(context),
  );

  api.put(
    '/me/calendar-feed',
    {
      config: { permission: 'volunteer' },
      schema: {
        summary: 'Create the link to one’s own calendar feed',
        body: emptyBodySchema,
        response: { 200: calendarFeedSchema },
      },
    },
    ({ context }) => createFeedLink(context),
  );

  api.delete(
    '/me/calendar-feed',
    {
      config: { permission: 'signedIn' },
      schema: {
        summary: 'Revoke the link to one’s own calendar feed',
        response: { 200: calendarFeedSchema },
      },
    },
    ({ context }) => revokeFeedLink(context),
  );

  api.get(
    '/calendar/:token/tasks.ics',
    {
      config: { permission: 'public' },
      schema: {
        summary: 'Read a calendar feed by its secret link',
        params: tokenParamsSchema,
        response: calendarResponse,
      },
    },
    async ({ publicContext, params }, reply) =>
      sendCalendar(reply, await getFeedCalendar(publicContext, params.token)),
  );

  api.get(
    '/tasks/:id/calendar.ics',
    {
      config: { permission: 'volunteer' },
      schema: {
        summary: 'Get one’s own signup or pledge as a calendar event',
        params: idParamsSchema,
        response: calendarResponse,
      },
    },
    async ({ context, params }, reply) => sendCalendar(reply, await getTaskCalendar(context, params.id)),
  );
}

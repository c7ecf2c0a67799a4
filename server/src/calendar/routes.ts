import { emptyBodySchema, idParamsSchema } from '@volunteer/core/schemas/fields';
import {
  calendarFeedSchema,
  eventLinkQuerySchema,
  eventLinkSchema,
  tokenParamsSchema,
} from '@volunteer/core/schemas/outreach';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Api } from '../http/api';
import { createEventLink } from './event-links';
import { createFeedLink, getFeedLink, revokeFeedLink } from './feed-links';
import { getFeedCalendar, getEventCalendar } from './get-calendar';

const calendarResponse = { 200: { content: { 'text/calendar': { schema: z.string() } } } };

function sendCalendar(reply: FastifyReply, calendar: string): FastifyReply {
  return reply
    .type('text/calendar; charset=utf-8')
    .header('content-disposition', 'attachment')
    .send(calendar);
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

  api.post(
    '/tasks/:id/calendar-link',
    {
      config: { permission: 'volunteer' },
      schema: {
        summary: 'Create a short-lived link to one’s own calendar event for a task',
        params: idParamsSchema,
        body: emptyBodySchema,
        response: { 200: eventLinkSchema },
      },
    },
    ({ context, params }) => createEventLink(context, params.id),
  );

  api.get(
    '/calendar/event.ics',
    {
      config: { permission: 'public' },
      schema: {
        summary: 'Read one calendar event by its signed link',
        querystring: eventLinkQuerySchema,
        response: calendarResponse,
      },
    },
    async ({ publicContext, query }, reply) =>
      sendCalendar(reply, await getEventCalendar(publicContext, query)),
  );
}

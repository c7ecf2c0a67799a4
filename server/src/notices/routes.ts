import { pageQuerySchema } from '@volunteer/core/schemas/fields';
import { markReadSchema, noticePageSchema, unreadCountSchema } from '@volunteer/core/schemas/notices';
import type { Api } from '../http/api';
import { listNotices } from './list-notices';
import { countUnreadNotices, markNoticesRead } from './unread-notices';

export function registerNoticeRoutes(api: Api): void {
  api.get(
    '/me/notices',
    {
      config: { permission: 'signedIn' },
      schema: {
        summary: 'List one’s own notices, newest first',
        querystring: pageQuerySchema,
        response: { 200: noticePageSchema },
      },
    },
    ({ context, query }) => listNotices(context, query.cursor),
  );

  api.get(
    '/me/notices/unread',
    {
      config: { permission: 'signedIn' },
      schema: { summary: 'Count one’s own unread notices', response: { 200: unreadCountSchema } },
    },
    ({ context }) => countUnreadNotices(context),
  );

  api.post(
    '/me/notices/read',
    {
      config: { permission: 'signedIn' },
      schema: {
        summary: 'Mark one’s own notices as read',
        body: markReadSchema,
        response: { 200: unreadCountSchema },
      },
    },
    ({ context, body }) => markNoticesRead(context, body.throughId),
  );
}

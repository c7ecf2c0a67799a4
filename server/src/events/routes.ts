import { z } from 'zod';
import type { Services } from '../context';
import type { Api } from '../http/api';
import { createEventHub } from './event-hub';

export function registerEventRoutes(api: Api, services: Services): void {
  const hub = createEventHub(services);
  // `onClose` would be too late: it runs only after every response has ended.
  api.addHook('preClose', () => hub.close());

  api.get(
    '/events',
    {
      config: { permission: 'organiser' },
      // A HEAD request would open a stream that nothing closes.
      exposeHeadRoute: false,
      schema: {
        summary: 'Stream the ids of changed tasks that the caller manages',
        description: 'A `change` event carries `{taskId}`. After a `resync` event, refetch everything.',
        response: { 200: { content: { 'text/event-stream': { schema: z.unknown() } } } },
      },
    },
    async ({ context }, reply) => {
      const stream = await hub.openStream(context.viewer);
      return reply
        .headers({
          'content-type': 'text/event-stream; charset=utf-8',
          // nginx buffers responses by default.
          'x-accel-buffering': 'no',
          // A socket kept alive after its stream has ended would delay shutdown.
          connection: 'close',
        })
        .send(stream);
    },
  );
}

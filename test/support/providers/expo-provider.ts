import { randomUUID } from 'node:crypto';
import { startHttpProvider } from './http-provider';

const createRequestError = (code) => ({ status: 400, body: { errors: [{ code, message: code }] } });
const createMessageError = (token, error) => ({
  status: 'error',
  message: `${token} failed`,
  details: { error },
});

/**
 * Starts a server that speaks Expo's push API. The token selects the behaviour:
 * `ExponentPushToken[ticket:ERROR]`, `ExponentPushToken[receipt:ERROR]` or `ExponentPushToken[other-project]`.
 */
export async function startExpoProvider() {
  const messagesByTicketId = new Map();

  function createTicket(message) {
    const error = /\[ticket:(\w+)/.exec(message.to)?.[1];
    if (error) return createMessageError(message.to, error);
    const id = randomUUID();
    messagesByTicketId.set(id, message);
    return { status: 'ok', id };
  }

  function createSendResponse(messages) {
    if (messages.length > 100) return createRequestError('PUSH_TOO_MANY_NOTIFICATIONS');
    const projects = new Set(messages.map(({ to }) => to.includes('other-project')));
    if (projects.size > 1) return createRequestError('PUSH_TOO_MANY_EXPERIENCE_IDS');
    return { status: 200, body: { data: messages.map(createTicket) } };
  }

  function createReceipt({ to }) {
    const error = /\[receipt:(\w+)/.exec(to)?.[1];
    return error ? createMessageError(to, error) : { status: 'ok' };
  }

  function createReceiptsResponse({ ids }) {
    const knownIds = ids.filter((id) => messagesByTicketId.has(id));
    const entries = knownIds.map((id) => [id, createReceipt(messagesByTicketId.get(id))]);
    return { status: 200, body: { data: Object.fromEntries(entries) } };
  }

  const handlers = {
    '/--/api/v2/push/send': createSendResponse,
    '/--/api/v2/push/getReceipts': createReceiptsResponse,
  };
  const provider = await startHttpProvider(({ path, body }) => handlers[path](JSON.parse(body)));
  return Object.assign(provider, {
    environment: { EXPO_BASE_URL: provider.origin, EXPO_ACCESS_TOKEN: 'test-access-token' },
    listMessages: () => [...messagesByTicketId.values()],
  });
}

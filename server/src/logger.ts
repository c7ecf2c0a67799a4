import type { FastifyBaseLogger } from 'fastify';
import { pino, stdTimeFunctions, type DestinationStream } from 'pino';

/** Identifiers that Node, PostgreSQL and the providers put on errors. None of them holds user data. */
const ERROR_FIELDS = [
  'code',
  'reason',
  'status',
  'responseCode',
  'syscall',
  'table',
  'column',
  'constraint',
  'routine',
];

const MAX_CAUSE_DEPTH = 4;

/** An error's message and details can quote a row, a recipient or a token, so only an allowlist is logged. */
function serializeError(error: unknown, depth = 0): object {
  if (!(error instanceof Error)) return { type: typeof error };

  const fields = Object.entries(error).filter(
    ([name, value]) => ERROR_FIELDS.includes(name) && typeof value !== 'object',
  );
  const frames = error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm);
  const causes: unknown[] = error instanceof AggregateError ? error.errors : [error.cause].filter(Boolean);
  const hasCauses = causes.length > 0 && depth < MAX_CAUSE_DEPTH;
  return {
    type: error.constructor.name,
    ...Object.fromEntries(fields),
    frames,
    causes: hasCauses ? causes.map((cause) => serializeError(cause, depth + 1)) : undefined,
  };
}

function findLoggedError(value: unknown): Error | undefined {
  const candidate = typeof value === 'object' && value !== null && 'err' in value ? value.err : value;
  return candidate instanceof Error ? candidate : undefined;
}

/** Writes JSON lines to `destination`, which defaults to standard output. */
export function createLogger(destination?: DestinationStream): FastifyBaseLogger {
  return pino(
    {
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      // Fastify's own `req` serializer would log the URL and the client's address.
      serializers: { err: (error) => serializeError(error), req: () => undefined },
      hooks: {
        // Both pino and Fastify default the log message to the error's message.
        logMethod(parameters, log) {
          const [value, message]: unknown[] = parameters;
          const error = findLoggedError(value);
          if (error && (message ?? error.message) === error.message)
            log.call(this, { err: error }, 'Unexpected error');
          else log.apply(this, parameters);
        },
      },
    },
    destination,
  );
}

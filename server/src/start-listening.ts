import { CommandError } from './command-error';
import type { Api } from './http/api';

export async function startListening(server: Api): Promise<void> {
  // Separate from `listen`, so that a plugin's failure is not reported as a problem with the address.
  await server.ready();
  const { HOST, PORT } = server.settings;
  await server.listen({ host: HOST, port: PORT }).catch((cause: unknown) => {
    throw new CommandError('Cannot listen on HOST and PORT', { cause });
  });
}

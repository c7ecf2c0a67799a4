import { translateError } from '@volunteer/core/errors';
import { getTranslator } from '@volunteer/core/messages/all-translators';
import { CommandError, getErrorMessage } from './command-error';
import { DatabaseConnectionError } from './db/errors';
import { ApiError } from './http/api-error';

function describeFailure(error: unknown): unknown {
  if (error instanceof ApiError) return translateError(getTranslator('en'), error);
  if (error instanceof CommandError || error instanceof DatabaseConnectionError)
    return getErrorMessage(error);
  return error;
}

/** Runs an entry point. If it fails, prints the reason and exits with status 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(describeFailure(error));
    process.exit(1);
  }
}

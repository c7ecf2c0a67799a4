import { parseContact, type Contact } from '@volunteer/core/contacts';
import { dbsUpdateSchema } from '@volunteer/core/schemas/people';
import { findOrCreateUser, findUserId } from '../account/find-or-create-user';
import { resetContactCodeLimits } from '../auth/code-counters';
import { CommandError } from '../command-error';
import type { Context } from '../context';
import { withTransaction } from '../db/transactions';
import { sendTestMessages } from '../delivery/send-test-messages';
import { assertAllowed } from '../http/api-error';
import { isLastCoordinator } from '../people/list-coordinators';
import { recordDbs } from '../people/record-dbs';
import { updatePerson } from '../people/update-person';

function parseContactArgument(text: string): Contact {
  const decision = parseContact(text);
  assertAllowed(decision);
  return decision.contact;
}

export async function appointCoordinator(context: Context, contactText: string): Promise<string> {
  const contact = parseContactArgument(contactText);
  if (!context.codeSender.channels.includes(contact.channel)) {
    throw new CommandError(
      `${contact.address} could not sign in: the ${contact.channel} channel is not configured.`,
    );
  }
  const userId = await withTransaction(context, (tx) => findOrCreateUser(tx, contact));
  await updatePerson(context, userId, { role: 'coordinator' });
  return `${contact.address} is a coordinator, and can sign in at ${context.settings.PUBLIC_URL}`;
}

export async function verifyCoordinatorDbs(
  context: Context,
  contactText: string,
  expiry: string,
  covers: string,
): Promise<string> {
  const contact = parseContactArgument(contactText);
  const { data: update } = dbsUpdateSchema.safeParse({ verified: true, expiry, covers });
  if (!update)
    throw new CommandError('Expected an EXPIRY such as 2030-01-31, followed by adults, children or both.');

  const userId = await findUserId(context.db, contact);
  if (!userId || !(await isLastCoordinator(context.db, userId))) {
    throw new CommandError(
      `${contact.address} is not the sole coordinator. A coordinator must record this check in the app.`,
    );
  }
  await recordDbs(context, userId, update);
  return `Recorded the DBS check of ${contact.address}.`;
}

export async function resetCodeLimit(context: Context, contactText: string): Promise<string> {
  const contact = parseContactArgument(contactText);
  await resetContactCodeLimits(context, contact);
  return `${contact.address} can request a new code.`;
}

/** Fails if any message was rejected, so that a script can check the exit status. */
export async function testChannels(context: Context, ...contactTexts: string[]): Promise<string> {
  const results = await sendTestMessages(context, contactTexts.map(parseContactArgument));
  const report = results
    .map(({ channel, status, reason }) =>
      [channel, status.replace('_', ' '), reason].filter(Boolean).join(': '),
    )
    .join('\n');
  if (results.some((result) => result.status === 'failed')) throw new CommandError(report);
  return report;
}

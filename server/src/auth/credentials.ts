import type { Me } from '@volunteer/core/schemas/account';
import { getMe } from '../account/get-me';
import type { Context } from '../context';
import type { SessionRow } from '../db/tables/accounts';
import { signRefreshToken } from './refresh-tokens';

export interface Credentials {
  accessToken: string;
  refreshToken: string;
  user: Me;
}

export async function issueCredentials(context: Context, session: SessionRow): Promise<Credentials> {
  const { id: sessionId, userId, generation } = session;
  return {
    accessToken: context.accessTokens.sign({ userId, sessionId }, context.now),
    refreshToken: signRefreshToken(context.settings.SECRET, { sessionId, generation }),
    user: await getMe(context.db, userId),
  };
}

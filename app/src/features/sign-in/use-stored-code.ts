import { isCodeExpired } from '@volunteer/core/accounts/codes';
import { useEffect, useState } from 'react';
import type { SentCode } from '../../data/one-time-codes';
import { useNow } from '../../data/use-now';
import { useDevice } from '../../device/use-device';

const STORAGE_KEY = 'sign-in-request';

/** Persists the request, because a phone that is low on memory restarts the app while the user reads the code. */
export function useStoredCode() {
  const { storage } = useDevice();
  const now = useNow();
  const [sentCode, setSentCode] = useState(() => {
    const storedCode = JSON.parse(storage.get(STORAGE_KEY) ?? 'null') as SentCode | null;
    return storedCode && !isCodeExpired(storedCode.sentAt, now) ? storedCode : null;
  });
  const isCodeValid = sentCode !== null && !isCodeExpired(sentCode.sentAt, now);

  useEffect(() => {
    if (isCodeValid) storage.set(STORAGE_KEY, JSON.stringify(sentCode));
    else storage.remove(STORAGE_KEY);
  }, [storage, sentCode, isCodeValid]);

  return { sentCode, setSentCode, removeStoredCode: () => storage.remove(STORAGE_KEY) };
}

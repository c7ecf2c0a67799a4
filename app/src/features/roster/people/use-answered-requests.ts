import type { RosterEntry } from '@volunteer/core/schemas/roster';
import { useState } from 'react';

export type AnswerStatus = 'confirmed' | 'declined';

/**
 * Returns `pendingRequests` with those answered on this screen kept at their index. If an answered card
 * left the list, a double tap would approve the next person.
 */
export function useAnsweredRequests<Request extends RosterEntry>(pendingRequests: Request[]) {
  const [answers, setAnswers] = useState<{ request: Request; index: number }[]>([]);

  const requests = pendingRequests.filter(({ id }) => !answers.some(({ request }) => request.id === id));
  for (const { request, index } of answers) requests.splice(index, 0, request);

  function recordAnswer(request: Request, status: AnswerStatus): void {
    const answer = { request: { ...request, status }, index: requests.indexOf(request) };
    setAnswers((previous) => [...previous, answer].sort((left, right) => left.index - right.index));
  }

  return { requests, recordAnswer };
}

import { createParser } from 'eventsource-parser';

/** Opens the event stream at `origin`. `events` fills with `{event, taskId}`, and `ended` resolves at its end. */
export async function openEventStream(origin, person) {
  const request = new AbortController();
  const response = await fetch(`${origin}/api/events`, {
    headers: { authorization: `Bearer ${person.getAccessToken()}` },
    signal: request.signal,
  });
  const events = [];
  const parser = createParser({ onEvent: ({ event, data }) => events.push({ event, ...JSON.parse(data) }) });

  async function readEvents() {
    try {
      for await (const text of response.body.pipeThrough(new TextDecoderStream())) parser.feed(text);
    } catch (error) {
      if (!request.signal.aborted) throw error;
    }
  }

  return { response, events, ended: readEvents(), close: () => request.abort() };
}

import ICAL from 'ical.js';

export function sendHelpRequest(organiser, task) {
  return organiser.post(`/api/tasks/${task.id}/help-request`);
}

/** Runs the sweep at the current time, and resolves to every message sent to `person`. */
export async function deliverMessages(app, person) {
  await app.runDueWork();
  return app.messages.filter((message) => message.to === person.contact);
}

/** The test server does not listen at PUBLIC_URL, so a link is followed by its path and query. */
export function toRelativeUrl(url) {
  const { pathname, search } = new URL(url);
  return pathname + search;
}

export function parseCalendar(text) {
  return new ICAL.Component(ICAL.parse(text));
}

export function parseEvents(text) {
  return parseCalendar(text)
    .getAllSubcomponents('vevent')
    .map((component) => {
      const { uid, sequence, summary, location, startDate, endDate } = new ICAL.Event(component);
      return {
        uid,
        sequence,
        summary,
        location,
        status: component.getFirstPropertyValue('status'),
        startsAt: startDate.toJSDate().toISOString(),
        endsAt: endDate.toJSDate().toISOString(),
      };
    });
}

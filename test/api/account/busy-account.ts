import { addContact, requestSignInCode } from '../../support/code-fixtures';
import { registerPhone } from '../../support/notice-fixtures';
import {
  atTime,
  CHILDREN_TASK,
  createSignup,
  createTask,
  getTaskHours,
  HOME_TASK,
  ITEMS_TASK,
} from '../../support/task-fixtures';

export const BUSY_PERSON = {
  displayName: 'Zeynep Karabulut',
  contact: 'zeynep@example.org',
  phone: '07700 900456',
  postcode: 'LS8 5QR',
  pushToken: 'busy-phone-token',
  feedbackText: 'The kettle was broken.',
};

const NEXT_WEEK = getTaskHours('2027-06-19');

async function completeHomeVisit(app, { person, partner, coordinator }) {
  const task = await createTask(coordinator, HOME_TASK);
  const signupUrls = new Map();
  for (const volunteer of [person, partner]) signupUrls.set(volunteer, await createSignup(volunteer, task));

  app.clock.setNow(atTime('10:00'));
  for (const [volunteer, url] of signupUrls) await volunteer.post(`${url}/start`);
  app.clock.setNow(atTime('11:30'));
  for (const [volunteer, url] of signupUrls) await volunteer.post(`${url}/finish`);

  await person.post(`${signupUrls.get(person)}/feedback`, { rating: 4, text: BUSY_PERSON.feedbackText });
  await partner.post(`${signupUrls.get(partner)}/feedback`, { rating: 5, text: 'Partner feedback' });
}

/** Creates an organiser with past and future work, pledges, tasks, devices, concerns and audit entries. */
export async function createBusyAccount(app) {
  const { displayName, contact, phone, postcode, pushToken } = BUSY_PERSON;
  const coordinator = await app.createPerson({ role: 'coordinator' });
  const partner = await app.createPerson({ dbs: {} });
  const person = await app.createPerson({ displayName, contact, postcode, interests: ['quran'] });
  await addContact(app, person, phone);
  await registerPhone(person, pushToken);
  await person.put('/api/me/calendar-feed');
  await coordinator.patch(`/api/people/${person.id}`, { role: 'organiser' });
  await coordinator.put(`/api/people/${person.id}/dbs`, {
    verified: true,
    expiry: '2027-07-01',
    covers: 'both',
  });

  await createTask(person, { organiserContactPrivate: phone });
  await completeHomeVisit(app, { person, partner, coordinator });
  await app.advanceTo(atTime('15:00'));

  const ledTask = await createTask(person, {
    ...CHILDREN_TASK,
    ...NEXT_WEEK,
    organiserContactPrivate: contact,
  });
  const joinedTask = await createTask(coordinator, { ...ITEMS_TASK, ...NEXT_WEEK });
  await createSignup(person, joinedTask, { pledges: [{ itemId: joinedTask.items[0].id, quantity: 2 }] });

  await person.post('/api/concerns', { about: 'other', text: 'The fire door was locked.' });
  await coordinator.post('/api/concerns/calls', {
    about: 'volunteer',
    aboutPersonId: person.id,
    text: 'An allegation',
  });
  await requestSignInCode(app, phone);
  await person.post('/api/me/contacts/code', { contact: 'zeynep.new@example.org' });

  return { person, partner, coordinator, ledTask, joinedTask };
}

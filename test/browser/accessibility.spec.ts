import { readdirSync } from 'node:fs';
import { getTranslator } from '@volunteer/core/messages/all-translators';
import { trackApiRequests } from '../support/api-requests';
import { expect, expectAccessible, test } from '../support/browser';
import { listBrokenWords, listOverflowingElements, listSmallTargets } from '../support/layout-checks';
import { getTitle, navigateTo } from '../support/navigation-steps';
import { completeTask } from '../support/safeguarding-fixtures';
import {
  atTime,
  CHILDREN_TASK,
  createSignup,
  createTask,
  FLEXIBLE_TASK,
  ITEMS_TASK,
  joinTask,
} from '../support/task-fixtures';

const ROUTES_DIRECTORY = new URL('../../app/src/app', import.meta.url);

/** Maps each route file to the path that opens it. A `:name` is replaced by that id from `createCommunity`. */
const ROUTES_BY_VIEWER = {
  signedOut: {
    'sign-in': '/sign-in',
    about: '/about',
    privacy: '/privacy',
    unsubscribe: '/unsubscribe?token=example',
    '+not-found': '/no-such-page',
  },
  newcomer: { 'profile-setup': '/profile-setup' },
  volunteer: {
    '(tabs)/index': '/',
    '(tabs)/my-tasks': '/my-tasks',
    '(tabs)/dates': '/dates',
    '(tabs)/settings': '/settings',
    'tasks/[id]/index': '/tasks/:openTask',
    'tasks/[id]/feedback': '/tasks/:finishedTask/feedback',
    'tasks/[id]/share': '/tasks/:openTask/share',
    calendar: '/calendar',
    'concerns/new': '/concerns/new',
    'contact-details': '/contact-details',
    'delete-account': '/delete-account',
    inbox: '/inbox',
    profile: '/profile',
    safeguarding: '/safeguarding',
    sessions: '/sessions',
    statement: '/statement',
  },
  organiser: {
    '(tabs)/organise': '/organise',
    'organise/new': '/organise/new',
    'organise/approvals': '/organise/approvals',
    'organise/[id]/index': '/organise/:openTask',
    'organise/[id]/announce': '/organise/:openTask/announce',
    'organise/[id]/ask': '/organise/:openTask/ask',
    'organise/[id]/cancel': '/organise/:openTask/cancel',
    'organise/[id]/edit': '/organise/:openTask/edit',
    'organise/[id]/register': '/organise/:openTask/register',
    'organise/[id]/repeat': '/organise/:openTask/repeat',
  },
  coordinator: {
    'organise/[id]/hand-over': '/organise/:openTask/hand-over',
    'coordinate/index': '/coordinate',
    'coordinate/attention/[kind]': '/coordinate/attention/concerns',
    'coordinate/audit': '/coordinate/audit',
    'coordinate/concerns/index': '/coordinate/concerns',
    'coordinate/concerns/[id]': '/coordinate/concerns/:concern',
    'coordinate/contacts': '/coordinate/contacts',
    'coordinate/disclosures': '/coordinate/disclosures',
    'coordinate/feedback': '/coordinate/feedback',
    'coordinate/people/index': '/coordinate/people',
    'coordinate/people/[id]': '/coordinate/people/:volunteer',
    'coordinate/report': '/coordinate/report',
    'coordinate/setup': '/coordinate/setup',
  },
};

const getHours = (day) => ({ startsAt: atTime('10:00', day), endsAt: atTime('14:00', day) });

/** Creates one person for each viewer, and enough data that the lists have entries. */
async function createCommunity(app) {
  const coordinator = await app.createPerson({ role: 'coordinator' });
  const organiser = await app.createPerson({ role: 'organiser' });
  const volunteer = await app.createPerson({ displayName: 'Abdurrahman Karaosmanoğlu-Featherstonehaugh' });
  const newcomer = await app.createPerson();

  const ratedTask = await createTask(organiser, getHours('2027-06-10'));
  await volunteer.post(`${await completeTask(app, volunteer, ratedTask)}/feedback`, {
    rating: 5,
    issue: false,
  });
  const finishedTask = await createTask(organiser, getHours('2027-06-11'));
  await completeTask(app, volunteer, finishedTask);
  await organiser.post(
    `${await createSignup(volunteer, await createTask(organiser, CHILDREN_TASK))}/approve`,
  );
  await joinTask(volunteer, await createTask(organiser, { ...CHILDREN_TASK, ...getHours('2027-06-13') }));
  const openTask = await createTask(organiser, {
    ...ITEMS_TASK,
    ...FLEXIBLE_TASK,
    ...getHours('2027-06-14'),
  });
  await joinTask(coordinator, openTask, { slotStart: openTask.startsAt, slotEnd: openTask.endsAt });
  await volunteer.post('/api/concerns', { about: 'neighbour', text: 'The house was very cold.' });
  const [concern] = (await coordinator.get('/api/concerns')).items;

  return {
    people: { newcomer, volunteer, organiser, coordinator },
    ids: {
      openTask: openTask.id,
      finishedTask: finishedTask.id,
      concern: concern.id,
      volunteer: volunteer.id,
    },
  };
}

async function waitForScreen(page, apiRequests) {
  await expect(getTitle(page)).toHaveCSS('font-family', /Rubik/);
  await apiRequests.waitUntilSettled();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

test('the table lists every route', () => {
  const routes = readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace('.tsx', '').replaceAll('\\', '/'));

  expect(Object.values(ROUTES_BY_VIEWER).flatMap(Object.keys).sort()).toEqual(routes.sort());
});

for (const locale of ['en', 'ar'] as const) {
  test.describe(`in locale ${locale} at 320 px`, () => {
    test.use({ locale, viewport: { width: 320, height: 640 } });
    const t = getTranslator(locale);

    for (const [viewer, routes] of Object.entries(ROUTES_BY_VIEWER)) {
      test(`the ${viewer} screens pass axe, have 48 px targets and do not overflow`, async ({
        app,
        page,
        openAs,
      }) => {
        const { people, ids } = await createCommunity(app);
        if (viewer !== 'signedOut') await openAs({ ...people[viewer], locale }, 'about:blank');
        // Signing in through the dev route completes a profile, so this comes after it.
        await app.db
          .updateTable('users')
          .set({ displayName: null })
          .where('id', '=', people.newcomer.id)
          .execute();
        const apiRequests = trackApiRequests(page);

        for (const pattern of Object.values(routes)) {
          await test.step(pattern, async () => {
            const path = pattern.replace(/:(\w+)/, (_match, name) => ids[name]);
            await (page.url() === 'about:blank' ? page.goto(path) : navigateTo(page, path));
            await waitForScreen(page, apiRequests);
            // A redirect or an error state would pass the checks in place of the screen.
            await expect(page).toHaveURL(path);
            await expect(page.getByRole('button', { name: t('common.retry') })).toBeHidden();

            await expectAccessible(page);
            await expect(page).toHaveTitle(await getTitle(page).textContent());
            expect.soft(await listSmallTargets(page)).toEqual([]);
            expect.soft(await listOverflowingElements(page)).toEqual([]);
            expect.soft(await listBrokenWords(page.getByRole('button'))).toEqual([]);
          });
        }
      });
    }
  });
}

test('text follows the browser’s font size setting', async ({ page, context }) => {
  const session = await context.newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });

  await page.goto('/sign-in');

  await expect(page.getByRole('textbox')).toHaveCSS('font-size', '34px');
  expect(await listOverflowingElements(page)).toEqual([]);
});

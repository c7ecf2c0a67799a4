interface Message {
  to: string;
  code?: string;
  title?: string;
  body?: string;
}

interface Person {
  displayName: string;
  role?: string;
  locale?: string;
}

const CLOCK_STEP_MINUTES = { '+15 minutes': 15, '+90 minutes': 90, '+1 day': 1440, '+1 week': 10_080 };
const londonFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/London',
  dateStyle: 'full',
  timeStyle: 'short',
});

let serverTime = Date.now();
let messageCount = 0;

function setContent(elementId: string, ...children: (Node | string)[]): void {
  document.getElementById(elementId)?.replaceChildren(...children);
}

function showError(error: unknown): void {
  setContent('error', String(error));
}

async function sendRequest(method: string, path: string, body?: object): Promise<unknown> {
  const response = await fetch(`/dev/${path}`, {
    method,
    headers: { 'content-type': 'application/json', 'x-refresh-token-transport': 'cookie' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(await response.text());
  serverTime = Date.parse(response.headers.get('x-server-time') ?? '');
  return response.json();
}

function createButton(label: string, action: () => Promise<void>): HTMLButtonElement {
  const button = Object.assign(document.createElement('button'), { textContent: label });
  button.addEventListener('click', () => void action().catch(showError));
  return button;
}

async function refreshStatus(): Promise<void> {
  const messages = (await sendRequest('GET', 'messages')) as Message[];
  setContent('clock', `${londonFormat.format(serverTime)} in London`);
  // Redrawing an unchanged list would clear a selection of a code.
  if (messages.length === messageCount) return;
  messageCount = messages.length;
  const lines = messages
    .slice(-50)
    .reverse()
    .map(({ to, code, title = '', body = '' }) => `${to}: ${code ?? `${title}. ${body}`}`);
  setContent(
    'messages',
    ...lines.map((textContent) => Object.assign(document.createElement('li'), { textContent })),
  );
}

async function setClock(time: number): Promise<void> {
  await sendRequest('PUT', 'clock', { now: new Date(time).toISOString() });
  await refreshStatus();
}

async function openAppAs(person: Person): Promise<void> {
  await sendRequest('POST', 'people', person);
  // The app would otherwise open on the previous person's cached screens.
  localStorage.clear();
  location.assign('/');
}

const people = (await sendRequest('GET', 'sample-people')) as Person[];
setContent(
  'people',
  ...people.map((person) =>
    createButton(`${person.role ?? 'volunteer'} (${person.locale ?? 'en'}): ${person.displayName}`, () =>
      openAppAs(person),
    ),
  ),
);
setContent(
  'clock-steps',
  ...Object.entries(CLOCK_STEP_MINUTES).map(([label, minutes]) =>
    createButton(label, () => setClock(serverTime + minutes * 60_000)),
  ),
  createButton('Real time', () => setClock(Date.now())),
);
await refreshStatus();
setInterval(() => void refreshStatus().catch(showError), 2000);

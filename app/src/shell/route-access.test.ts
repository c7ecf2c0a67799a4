import { expect, test } from 'vitest';
import { getReturnPath, getRouteAccess } from './route-access';

const volunteer = { role: 'volunteer', profileComplete: true, suspended: false };
const users = {
  'signed-out visitor': null,
  'new account': { ...volunteer, profileComplete: false },
  volunteer,
  organiser: { ...volunteer, role: 'organiser' },
  coordinator: { ...volunteer, role: 'coordinator' },
  'suspended organiser': { ...volunteer, role: 'organiser', suspended: true },
};

test.each([
  ['privacy', 'signed-out visitor', 'allowed'],
  ['tasks/[id]/index', 'signed-out visitor', 'needs_sign_in'],
  ['tasks/[id]/index', 'new account', 'needs_profile'],
  ['sign-in', 'volunteer', 'step_completed'],
  ['profile-setup', 'volunteer', 'step_completed'],
  ['organise/new', 'volunteer', 'forbidden'],
  ['organise/new', 'coordinator', 'allowed'],
  ['coordinate/people/index', 'organiser', 'forbidden'],
  ['organise/new', 'suspended organiser', 'suspended'],
  ['settings', 'suspended organiser', 'allowed'],
])('route %s for user "%s" is %s', (routeName, userName, expected) => {
  expect(getRouteAccess(routeName, users[userName])).toBe(expected);
});

test('a return path inside the app is kept with its query', () => {
  expect(getReturnPath({ next: '/concerns/new?taskId=1' })).toBe('/concerns/new?taskId=1');
});

test.each(['https://example.org', '//example.org', '/\\example.org', ''])(
  'return path "%s" is replaced by Tasks',
  (next) => {
    expect(getReturnPath({ next })).toBe('/');
  },
);

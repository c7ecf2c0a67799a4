import { hasRole, type Role } from '@volunteer/core/roles';
import type { Me } from '@volunteer/core/schemas/account';

// Each entry is the first segment of a route. Any other route requires an active, complete profile.
const PUBLIC_SEGMENTS = ['about', 'delete-account', 'privacy', 'unsubscribe', '+not-found'];
const SEGMENTS_ALLOWED_WHILE_SUSPENDED = [
  '(tabs)',
  'concerns',
  'inbox',
  'safeguarding',
  'sessions',
  'settings',
];
const REQUIRED_ROLES: Record<string, Role> = { organise: 'organiser', coordinate: 'coordinator' };

type RouteAccess =
  | 'allowed'
  | 'needs_sign_in'
  | 'needs_profile'
  /** The route is sign-in or profile setup, and the user has completed it. */
  | 'step_completed'
  | 'suspended'
  | 'forbidden';

/** This only chooses what to show. The server enforces access on every request. */
export function getRouteAccess(routeName: string, user: Me | null): RouteAccess {
  const [segment = ''] = routeName.split('/');
  if (PUBLIC_SEGMENTS.includes(segment)) return 'allowed';
  if (segment === 'sign-in') return user ? 'step_completed' : 'allowed';
  if (!user) return 'needs_sign_in';

  const needsProfile = !user.profileComplete && !user.suspended;
  if (segment === 'profile-setup') return needsProfile ? 'allowed' : 'step_completed';
  if (needsProfile) return 'needs_profile';
  if (user.suspended) return SEGMENTS_ALLOWED_WHILE_SUSPENDED.includes(segment) ? 'allowed' : 'suspended';
  return hasRole(user, REQUIRED_ROLES[segment] ?? 'volunteer') ? 'allowed' : 'forbidden';
}

/** Returns `params.next` if it is a path inside the app, so that a crafted link cannot redirect elsewhere. */
export function getReturnPath(params: object | undefined): string {
  const next = params && 'next' in params ? params.next : undefined;
  return typeof next === 'string' && /^\/[a-z]/.test(next) ? next : '/';
}

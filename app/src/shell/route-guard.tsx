import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useSession } from '../data/use-session';
import { getReturnPath, getRouteAccess } from './route-access';
import { ForbiddenScreen, SuspendedScreen } from './unavailable-screens';

// People sign out from these, and whoever signs in next should start on Tasks.
const PATHS_WITHOUT_RETURN = ['/', '/settings', '/sessions', '/profile-setup'];

interface RouteGuardProps {
  route: { name: string; params?: object };
  children: ReactElement;
}

/** Opens `pathname` with the current address as `next`, so that a deep link survives that step. */
function RedirectWithReturn({ pathname }: { pathname: '/sign-in' | '/profile-setup' }) {
  const [next] = useState(useUnstableGlobalHref());
  return <Redirect href={PATHS_WITHOUT_RETURN.includes(next) ? pathname : { pathname, params: { next } }} />;
}

function RouteGuard({ route, children }: RouteGuardProps) {
  const { user, isLoading } = useSession();
  if (isLoading) return null;

  switch (getRouteAccess(route.name, user)) {
    case 'allowed':
      return children;
    case 'needs_sign_in':
      return <RedirectWithReturn pathname="/sign-in" />;
    case 'needs_profile':
      return <RedirectWithReturn pathname="/profile-setup" />;
    case 'step_completed': {
      const next = getReturnPath(route.params);
      const needsProfile = route.name === 'sign-in' && !user?.profileComplete;
      return <Redirect href={needsProfile ? { pathname: '/profile-setup', params: { next } } : next} />;
    }
    case 'suspended':
      return <SuspendedScreen reason={user?.suspensionReason} />;
    case 'forbidden':
      return <ForbiddenScreen />;
  }
}

/** A navigator's `screenLayout`. It guards every route, so a new route file needs no layout change. */
export function renderGuardedScreen({ route, children }: RouteGuardProps) {
  return <RouteGuard route={route}>{children}</RouteGuard>;
}

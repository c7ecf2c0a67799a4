import { DEFAULT_LOCALE } from '@volunteer/core/locales';
import { createAccessTokens } from './auth/access-tokens';
import type { Context, Dependencies, Services } from './context';
import { createChangePublisher } from './events/change-publisher';

export function createServices(dependencies: Dependencies): Services {
  return {
    ...dependencies,
    accessTokens: createAccessTokens(dependencies.settings.SECRET),
    changePublisher: createChangePublisher(dependencies.db, dependencies.logger),
    serverStartedAt: dependencies.clock.getNow(),
  };
}

/** The context of the sweep, a delivery job or a server command. */
export function createJobContext(services: Services): Context {
  return { ...services, now: services.clock.getNow(), locale: DEFAULT_LOCALE, viewer: null };
}

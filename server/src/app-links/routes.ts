import { APP_LINK_PREFIXES } from '@volunteer/core/app-links';
import type { z } from 'zod';
import type { Api } from '../http/api';
import type { appLinkSettings } from './settings';

type AppLinkSettings = z.infer<z.ZodObject<typeof appLinkSettings>>;

function createAppleAssociation({ APP_ID, APPLE_TEAM_ID }: AppLinkSettings) {
  if (!APP_ID || !APPLE_TEAM_ID) return null;
  const components = APP_LINK_PREFIXES.map((prefix) => ({ '/': `${prefix}*` }));
  return { applinks: { details: [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components }] } };
}

function createAndroidAssociation({ APP_ID, ANDROID_CERT_FINGERPRINTS }: AppLinkSettings) {
  if (!APP_ID || !ANDROID_CERT_FINGERPRINTS) return null;
  const target = {
    namespace: 'android_app',
    package_name: APP_ID,
    sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}

/** Serves the files that iOS and Android check before they open this server's links in the app. */
export function registerAppLinkRoutes(server: Api, settings: AppLinkSettings): void {
  const files = {
    'apple-app-site-association': createAppleAssociation(settings),
    'assetlinks.json': createAndroidAssociation(settings),
  };
  for (const [fileName, content] of Object.entries(files)) {
    server.get(
      `/.well-known/${fileName}`,
      { config: { permission: 'public' }, schema: { hide: true } },
      (_request, reply) => (content ? reply.send(content) : reply.code(404).send()),
    );
  }
}

import helmet from 'helmet';
import { listMapOrigins } from '../map/settings';
import type { Settings } from '../settings';
import type { Api } from './api';

type Directives = Record<string, string[]>;

const DENY_ALL: Directives = {
  defaultSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

function registerHeaders(scope: Api, settings: Settings, directives: Directives): void {
  const setHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives },
    // Other sites of the community may live on subdomains that have no certificate.
    strictTransportSecurity: settings.PUBLIC_URL.startsWith('https:') && { includeSubDomains: false },
    // A map provider checks its key against the origin. No path ever leaves in a Referer header.
    referrerPolicy: { policy: 'strict-origin' },
    xFrameOptions: { action: 'deny' },
  });
  scope.addHook('onRequest', (request, reply, done) => {
    setHeaders(request.raw, reply.raw, () => done());
  });
}

export function registerApiSecurityHeaders(api: Api, settings: Settings): void {
  registerHeaders(api, settings, DENY_ALL);
}

export function registerWebSecurityHeaders(scope: Api, settings: Settings): void {
  const mapOrigins = listMapOrigins(settings);
  registerHeaders(scope, settings, {
    ...DENY_ALL,
    scriptSrc: ["'self'"],
    manifestSrc: ["'self'"],
    fontSrc: ["'self'"],
    // react-native-web and expo-font insert style elements without a nonce.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:', 'blob:', ...mapOrigins],
    connectSrc: ["'self'", ...mapOrigins],
  });
}

import { listDeliveryProblems } from '../delivery/settings';
import { omitBlankValues, parseSettings, type Environment, type Settings } from '../settings';

const MIN_DISTINCT_CHARACTERS = 10;
/** Matches the published secret of the dev server, and placeholders. */
const KNOWN_SECRET = /development|change.?me/i;
const REPEATED_TEXT = /^(.+)\1+$/;

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

function isGuessable(secret: string): boolean {
  return (
    new Set(secret).size < MIN_DISTINCT_CHARACTERS || KNOWN_SECRET.test(secret) || REPEATED_TEXT.test(secret)
  );
}

function isInsecureUrl(url: string): boolean {
  if (!URL.canParse(url)) return false;
  const { protocol, hostname } = new URL(url);
  return protocol === 'http:' && !LOOPBACK_HOSTS.includes(hostname);
}

/** Adds the checks that do not apply to the dev server. */
export function parseProductionSettings(rawEnvironment: Environment): Settings {
  const environment = omitBlankValues(rawEnvironment);
  const { SECRET, PUBLIC_URL } = environment;
  const problems = listDeliveryProblems(environment);
  if (SECRET && isGuessable(SECRET)) {
    problems.push('SECRET: The value is too weak. Run: npm run admin -- generate-secret');
  }
  if (PUBLIC_URL && isInsecureUrl(PUBLIC_URL)) {
    problems.push('PUBLIC_URL: Expected https, unless the host is localhost');
  }
  return parseSettings(environment, problems);
}

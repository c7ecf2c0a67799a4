import { z } from 'zod';
import { createIntegerSchema, createListSchema } from '../setting-schemas';

const BROWSER_PUSH_HOSTS = [
  'fcm.googleapis.com',
  'android.googleapis.com',
  'updates.push.services.mozilla.com',
  'push.apple.com',
  'notify.windows.com',
];

const VAPID_KEY_ERROR = 'Expected the value that `npm run admin -- vapid-keys` printed';

const hostSchema = z.hostname('Expected host names, separated by commas').toLowerCase();

/** docs/messaging.md describes each setting. */
export const deliverySettings = {
  SMTP_HOST: z.string().optional(),
  SMTP_PORT: createIntegerSchema(1, 65_535).default(587),
  SMTP_USER: z.string().optional(),
  SMTP_PASSWORD: z.string().optional(),
  MAIL_FROM: z
    .string()
    .includes('@', 'Expected an address, such as Volunteers <hello@example.org>')
    .optional(),

  TWILIO_ACCOUNT_SID: z.string().startsWith('AC', 'Expected a value that starts with AC').optional(),
  TWILIO_AUTH_TOKEN: z.string().optional(),
  TWILIO_FROM: z.string().optional(),
  TWILIO_BASE_URL: z.url({ protocol: /^https?$/ }).default('https://api.twilio.com'),

  EXPO_ACCESS_TOKEN: z.string().optional(),
  EXPO_BASE_URL: z.url({ protocol: /^https?$/ }).default('https://exp.host'),

  VAPID_PUBLIC_KEY: z
    .string()
    .regex(/^[\w-]{87}$/, VAPID_KEY_ERROR)
    .optional(),
  VAPID_PRIVATE_KEY: z
    .string()
    .regex(/^[\w-]{43}$/, VAPID_KEY_ERROR)
    .optional(),
  WEB_PUSH_HOSTS: createListSchema(hostSchema).default(BROWSER_PUSH_HOSTS),
};

/** Setting any member of a group requires the others. */
const SETTING_GROUPS: (keyof typeof deliverySettings)[][] = [
  ['SMTP_HOST', 'MAIL_FROM'],
  ['SMTP_USER', 'SMTP_PASSWORD'],
  ['TWILIO_ACCOUNT_SID', 'TWILIO_AUTH_TOKEN', 'TWILIO_FROM'],
  ['VAPID_PUBLIC_KEY', 'VAPID_PRIVATE_KEY'],
];

/** Lists the problems in a production `environment` that span several settings. */
export function listDeliveryProblems(environment: Record<string, string | undefined>): string[] {
  const problems = SETTING_GROUPS.flatMap((group) => {
    const presentName = group.find((name) => environment[name]);
    if (!presentName) return [];
    return group
      .filter((name) => !environment[name])
      .map((name) => `${name} is required with ${presentName}`);
  });
  if (!environment.SMTP_HOST && !environment.TWILIO_ACCOUNT_SID) {
    problems.push('SMTP_HOST or TWILIO_ACCOUNT_SID is required, or no sign-in code can be sent');
  }
  return problems;
}

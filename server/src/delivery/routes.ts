import { pushConfigSchema, pushDeviceSchema, pushRegistrationSchema } from '@volunteer/core/schemas/delivery';
import type { Api } from '../http/api';
import { getPushConfig, registerDevice, unregisterDevice } from './push-devices';

export function registerDeliveryRoutes(api: Api): void {
  api.get(
    '/push-config',
    {
      config: { permission: 'signedIn' },
      schema: { summary: 'Read which push channels are configured', response: { 200: pushConfigSchema } },
    },
    ({ context }) => getPushConfig(context),
  );

  api.put(
    '/me/push-device',
    {
      config: { permission: 'signedIn' },
      schema: {
        summary: 'Register this session’s device for push',
        body: pushRegistrationSchema,
        response: { 200: pushDeviceSchema },
      },
    },
    ({ context, body }) => registerDevice(context, body),
  );

  api.delete(
    '/me/push-device',
    {
      config: { permission: 'signedIn' },
      schema: { summary: 'Stop push to this session’s device', response: { 200: pushDeviceSchema } },
    },
    ({ context }) => unregisterDevice(context),
  );
}

import {
  aboutSchema,
  addedPostcodeSchema,
  communitySchema,
  communityUpdateSchema,
  newPostcodeSchema,
  setupSchema,
} from '@volunteer/core/schemas/community';
import type { Api } from '../http/api';
import { addPostcode, removeAddedPostcode } from './added-postcodes';
import { getAbout } from './get-about';
import { getCommunity } from './get-community';
import { getSetup } from './get-setup';
import { updateCommunity } from './update-community';

export function registerCommunityRoutes(api: Api): void {
  api.get(
    '/community',
    {
      config: { permission: 'public' },
      schema: { summary: 'Read the community’s name and contacts', response: { 200: communitySchema } },
    },
    ({ publicContext }) => getCommunity(publicContext.db),
  );

  api.put(
    '/community',
    {
      config: { permission: 'coordinator' },
      schema: {
        summary: 'Set the community’s name and contacts',
        body: communityUpdateSchema,
        response: { 200: communitySchema },
      },
    },
    ({ context, body }) => updateCommunity(context, body),
  );

  api.get(
    '/about',
    {
      config: { permission: 'public' },
      schema: { summary: 'Read who runs this app, and its data credits', response: { 200: aboutSchema } },
    },
    ({ publicContext }) => getAbout(publicContext),
  );

  api.get(
    '/setup',
    {
      config: { permission: 'coordinator' },
      schema: { summary: 'Read the installation’s set-up and health', response: { 200: setupSchema } },
    },
    ({ context }) => getSetup(context),
  );

  api.post(
    '/setup/postcodes',
    {
      config: { permission: 'coordinator' },
      schema: {
        summary: 'Add a new postcode at the position of a neighbouring one',
        body: newPostcodeSchema,
        response: { 200: addedPostcodeSchema },
      },
    },
    ({ context, body }) => addPostcode(context, body),
  );

  api.delete(
    '/setup/postcodes/:postcode',
    {
      config: { permission: 'coordinator' },
      schema: {
        summary: 'Remove an added postcode',
        params: newPostcodeSchema.pick({ postcode: true }),
        response: { 200: addedPostcodeSchema.pick({ postcode: true }) },
      },
    },
    ({ context, params }) => removeAddedPostcode(context, params.postcode),
  );
}

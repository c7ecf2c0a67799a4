import { profileFormSchema, type Me, type ProfileFormValues } from '@volunteer/core/schemas/account';
import { useState } from 'react';
import { useUpdateProfile } from '../../data/account';
import { useSession } from '../../data/use-session';
import { useI18n } from '../../i18n/use-i18n';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { DeferredUpdates } from '../../ui/deferred';
import { DiscardGuard } from '../../ui/discard-guard';
import { FormError } from '../../ui/form/form-error';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Screen } from '../../ui/screen';
import { getProfileValues, PreferenceFields, RequiredFields } from './profile-fields';

function ProfileForm({ user }: { user: Me }) {
  const { t } = useI18n();
  const updateProfile = useUpdateProfile();
  const form = useSchemaForm(profileFormSchema, getProfileValues(user));
  const [isSaved, setIsSaved] = useState(false);
  const { isDirty } = form.formState;

  async function saveProfile(values: ProfileFormValues) {
    const result = await updateProfile.run(values);
    setIsSaved(result.ok);
    if (result.ok) form.reset(getProfileValues(result.data));
    return result;
  }

  return (
    <Screen
      title={t('account.profile.title')}
      backHref="/settings"
      footer={
        <>
          <FormError control={form.control} />
          {isSaved && !isDirty && <Banner tone="success" message={t('common.saved')} />}
          <Button variant="filled" label={t('common.save')} onPress={form.createSubmitHandler(saveProfile)} />
        </>
      }
    >
      <DeferredUpdates>
        <RequiredFields control={form.control} />
        <PreferenceFields control={form.control} />
      </DeferredUpdates>
      <DiscardGuard hasChanges={isDirty} />
    </Screen>
  );
}

export function ProfileScreen() {
  const { user } = useSession();
  return user && <ProfileForm key={user.id} user={user} />;
}

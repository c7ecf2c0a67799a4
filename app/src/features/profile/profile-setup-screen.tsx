import { profileSetupSchema, type Me } from '@volunteer/core/schemas/account';
import LogOut from 'lucide-react-native/icons/log-out';
import { LanguageSwitch } from '../../components/language-switch';
import { useReturnsToTask } from '../../components/use-returns-to-task';
import { useUpdateProfile } from '../../data/account';
import { useSession } from '../../data/use-session';
import { useI18n } from '../../i18n/use-i18n';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { DeferredUpdates } from '../../ui/deferred';
import { DiscardGuard } from '../../ui/discard-guard';
import { FormError } from '../../ui/form/form-error';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { useIsFooterFixed } from '../../ui/screen-frame';
import { Text } from '../../ui/text';
import { getProfileValues, PreferenceFields, RequiredFields } from './profile-fields';

function ProfileSetupForm({ user }: { user: Me }) {
  const { t, locale } = useI18n();
  const { signOut } = useSession();
  const updateProfile = useUpdateProfile();
  const form = useSchemaForm(profileSetupSchema, { ...getProfileValues(user), languages: [locale] });
  const returnsToTask = useReturnsToTask();
  const isFooterFixed = useIsFooterFixed();

  const submitButton = (
    <Button
      variant="filled"
      label={t(returnsToTask ? 'account.profile.finishToTask' : 'account.profile.finish')}
      onPress={form.createSubmitHandler(updateProfile.run)}
    />
  );

  return (
    <Screen
      title={t('account.profile.setupTitle')}
      subtitle={t('account.profile.setupSubtitle')}
      overline={<LanguageSwitch />}
      backHref={null}
      footer={
        <>
          <FormError control={form.control} />
          {submitButton}
        </>
      }
    >
      <RequiredFields control={form.control} />
      {/* With very large text the bottom bar scrolls, and would come only after every optional field. */}
      {!isFooterFixed && submitButton}
      <Banner
        tone="fruit"
        announced={false}
        title={t('account.profile.optionalTitle')}
        message={t('account.profile.optionalHint')}
      />
      <DeferredUpdates>
        <PreferenceFields control={form.control} />
      </DeferredUpdates>
      <Stack gap="none">
        <Text variant="small" color="muted">
          {t('account.profile.otherAccount')}
        </Text>
        <Button variant="quiet" icon={LogOut} label={t('account.settings.signOut')} onPress={signOut} />
      </Stack>
      <DiscardGuard hasChanges={form.formState.isDirty} />
    </Screen>
  );
}

export function ProfileSetupScreen() {
  const { user } = useSession();
  return user && <ProfileSetupForm user={user} />;
}

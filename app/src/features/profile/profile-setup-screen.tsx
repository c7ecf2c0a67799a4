import { profileSetupSchema, type Me } from '@volunteer/core/schemas/account';
import LogOut from 'lucide-react-native/icons/log-out';
import { LanguageSwitch } from '../../components/language-switch';
import { useUpdateProfile } from '../../data/account';
import { useSession } from '../../data/use-session';
import { useI18n } from '../../i18n/use-i18n';
import { Button } from '../../ui/button';
import { FormError } from '../../ui/form/form-error';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { getProfileValues, ProfileFields } from './profile-fields';

function ProfileSetupForm({ user }: { user: Me }) {
  const { t, locale } = useI18n();
  const { signOut } = useSession();
  const updateProfile = useUpdateProfile();
  const form = useSchemaForm(profileSetupSchema, { ...getProfileValues(user), languages: [locale] });

  return (
    <Screen
      title={t('account.profile.setupTitle')}
      subtitle={t('account.profile.setupSubtitle')}
      overline={<LanguageSwitch />}
      backHref={null}
      footer={
        <>
          <FormError control={form.control} />
          <Button
            variant="filled"
            label={t('account.profile.finish')}
            onPress={form.createSubmitHandler(updateProfile.run)}
          />
        </>
      }
    >
      <ProfileFields control={form.control} />
      <Stack gap="none">
        <Text variant="small" color="muted">
          {t('account.profile.otherAccount')}
        </Text>
        <Button variant="quiet" icon={LogOut} label={t('account.settings.signOut')} onPress={signOut} />
      </Stack>
    </Screen>
  );
}

export function ProfileSetupScreen() {
  const { user } = useSession();
  return user && <ProfileSetupForm user={user} />;
}

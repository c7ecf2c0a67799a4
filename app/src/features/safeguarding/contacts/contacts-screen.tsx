import Pencil from 'lucide-react-native/icons/pencil';
import { EmergencyBanner } from '../../../components/emergency-banner';
import { useSession } from '../../../data/use-session';
import { useI18n } from '../../../i18n/use-i18n';
import { Button } from '../../../ui/button';
import { Screen } from '../../../ui/screen';
import { ContactList } from './contact-list';

export function ContactsScreen() {
  const { t } = useI18n();
  const { user } = useSession();
  return (
    <Screen
      title={t('safeguarding.contacts.title')}
      subtitle={t('safeguarding.contacts.subtitle')}
      backHref="/settings"
      footer={<Button variant="filled" label={t('common.raiseConcern')} href="/concerns/new" />}
    >
      <EmergencyBanner />
      <ContactList />
      {user?.role === 'coordinator' && !user.suspended && (
        <Button icon={Pencil} label={t('safeguarding.contacts.edit')} href="/coordinate/contacts" />
      )}
    </Screen>
  );
}

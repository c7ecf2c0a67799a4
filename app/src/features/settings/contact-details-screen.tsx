import { CODE_CHANNELS, type CodeChannel } from '@volunteer/core/accounts/codes';
import { formatStoredPhone } from '@volunteer/core/text/format-phone-number';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useRemoveContact } from '../../data/account';
import { useCodeChannels } from '../../data/one-time-codes';
import { useSession } from '../../data/use-session';
import { useI18n } from '../../i18n/use-i18n';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ConfirmButton } from '../../ui/confirmation';
import { FactRow } from '../../ui/fact-row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ChangeContactScreen } from './change-contact-screen';

interface ContactCardProps {
  channel: CodeChannel;
  address: string | null;
  isRemovable: boolean;
  onEdit: () => void;
}

function ContactCard({ channel, address, isRemovable, onEdit }: ContactCardProps) {
  const { t } = useI18n();
  const removeContact = useRemoveContact();
  const canSendCode = useCodeChannels()?.includes(channel) ?? true;
  if (address === null && !canSendCode) return null;

  return (
    <Card>
      <FactRow bold icon={channel === 'email' ? Mail : Smartphone} text={t(`account.contact.${channel}`)}>
        {address === null ? (
          <Text color="muted">{t('account.contacts.none')}</Text>
        ) : (
          <Text direction="ltr">{address}</Text>
        )}
      </FactRow>
      {canSendCode && (
        <Button
          label={t(`account.contacts.${channel}.${address === null ? 'add' : 'change'}`)}
          onPress={onEdit}
        />
      )}
      {isRemovable && (
        <ConfirmButton
          danger
          label={t(`account.contacts.${channel}.remove`)}
          question={t('account.contacts.removeQuestion')}
          message={t('account.contacts.removeMessage')}
          confirmLabel={t('account.contacts.removeConfirm')}
          onConfirm={() => removeContact.run(channel)}
        />
      )}
    </Card>
  );
}

export function ContactDetailsScreen() {
  const { t } = useI18n();
  const { user } = useSession();
  const [editedChannel, setEditedChannel] = useState<CodeChannel | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  if (!user) return null;

  function finishEditing(result: 'saved' | 'cancelled') {
    setEditedChannel(null);
    setIsSaved(result === 'saved');
  }

  if (editedChannel) {
    return (
      <ChangeContactScreen
        channel={editedChannel}
        onSaved={() => finishEditing('saved')}
        onCancel={() => finishEditing('cancelled')}
      />
    );
  }
  const addresses = {
    email: user.contactEmail,
    sms: user.contactPhone && formatStoredPhone(user.contactPhone),
  };
  return (
    <Screen
      title={t('account.contacts.title')}
      subtitle={t('account.contacts.subtitle')}
      backHref="/settings"
    >
      {isSaved && <Banner tone="success" message={t('common.saved')} />}
      {CODE_CHANNELS.map((channel) => (
        <ContactCard
          key={channel}
          channel={channel}
          address={addresses[channel]}
          isRemovable={addresses.email !== null && addresses.sms !== null}
          onEdit={() => setEditedChannel(channel)}
        />
      ))}
    </Screen>
  );
}

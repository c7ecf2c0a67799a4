import type { PrivateFields } from '@volunteer/core/schemas/tasks';
import { isolateText } from '@volunteer/core/text/bidi';
import Handshake from 'lucide-react-native/icons/handshake';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Phone from 'lucide-react-native/icons/phone';
import { useDevice } from '../device/use-device';
import { formatList } from '../i18n/format';
import { useI18n } from '../i18n/use-i18n';
import { FactRow } from '../ui/fact-row';

// The server omits a private field that the viewer may not see, and its row then renders nothing.

export function AddressRow({ task }: { task: PrivateFields }) {
  const { t } = useI18n();
  const { openInMaps } = useDevice();
  const { addressPrivate, postcodePrivate = '' } = task;
  if (!addressPrivate) return null;
  const includesPostcode = addressPrivate.toUpperCase().includes(postcodePrivate);
  const address = includesPostcode ? addressPrivate : `${addressPrivate}, ${postcodePrivate}`;
  const action = { label: t('tasks.facts.openInMaps'), onPress: () => void openInMaps(address) };
  // A no-break space keeps both halves of the postcode on one line.
  const text = address.replace(postcodePrivate, postcodePrivate.replace(' ', '\u00A0'));
  return <FactRow icon={MapPin} text={text} direction="ltr" action={action} />;
}

export function RecipientPhoneRow({ task }: { task: PrivateFields & { canManage?: boolean } }) {
  const { t } = useI18n();
  const { dialPhone } = useDevice();
  const phoneNumber = task.recipientPhonePrivate;
  if (!phoneNumber) return null;
  const label = t(task.canManage ? 'roster.callRecipient' : 'tasks.facts.callNeighbour');
  const action = { label, onPress: () => void dialPhone(phoneNumber) };
  return <FactRow icon={Phone} text={phoneNumber} direction="ltr" action={action} />;
}

export function PartnerRow({ task }: { task: PrivateFields }) {
  const { t } = useI18n();
  if (!task.partnerNamesPrivate?.length) return null;
  const names = formatList(t, task.partnerNamesPrivate.map(isolateText));
  return <FactRow icon={Handshake} text={t('tasks.facts.partners', { names })} />;
}

export function VisitNotesRow({ task }: { task: PrivateFields }) {
  const { t } = useI18n();
  if (!task.visitNotesPrivate) return null;
  return (
    <FactRow
      icon={NotebookPen}
      text={task.visitNotesPrivate}
      direction="auto"
      hint={t('common.visitNotes')}
    />
  );
}

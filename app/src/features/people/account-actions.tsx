import { ROLES } from '@volunteer/core/roles';
import { isUpcomingCommitment } from '@volunteer/core/safeguarding/dbs';
import type { Person, PersonUpdate } from '@volunteer/core/schemas/people';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import LockOpen from 'lucide-react-native/icons/lock-open';
import UserCog from 'lucide-react-native/icons/user-cog';
import { useState } from 'react';
import { useApiMutation } from '../../data/use-api-mutation';
import { useNow } from '../../data/use-now';
import { useSession } from '../../data/use-session';
import { useI18n } from '../../i18n/use-i18n';
import { Banner } from '../../ui/banner';
import { ConfirmButton } from '../../ui/confirmation';
import { DiscardGuard } from '../../ui/discard-guard';
import { RadioGroup } from '../../ui/radio-group';
import { TextField } from '../../ui/text-field';
import { LostPlacesWarning } from './lost-places-warning';

interface AccountActionProps {
  person: Person;
  /** The person's name, ready for use inside a sentence. */
  name: string;
  /** Receives the confirmation to show, or null if the page itself shows the result. */
  onSuccess: (message: string | null) => void;
}

function usePersonUpdate(personId: string, onSuccess: () => void) {
  const { user, refreshUser } = useSession();
  return useApiMutation(
    async (api, body: PersonUpdate) => {
      await api.PATCH('/api/people/{id}', { params: { path: { id: personId } }, body });
      if (personId === user?.id) await refreshUser();
    },
    { onSuccess },
  );
}

export function ChangeRoleButton({ person, name, onSuccess }: AccountActionProps) {
  const { t } = useI18n();
  const [role, setRole] = useState(person.role);
  const updatePerson = usePersonUpdate(person.id, () =>
    onSuccess(t('people.account.roleSaved', { role: t(`common.roles.${role}`) })),
  );
  const options = ROLES.map((value) => ({
    value,
    label: t(`common.roles.${value}`),
    hint: t(`people.account.roleHints.${value}`),
  }));
  return (
    <ConfirmButton
      icon={UserCog}
      label={t('people.account.changeRole')}
      question={t('people.account.roleQuestion', { name })}
      confirmLabel={t('people.account.saveRole')}
      onConfirm={() => updatePerson.run({ role })}
    >
      <RadioGroup label={t('people.account.role')} options={options} value={role} onChange={setRole} />
      {role === 'volunteer' && person.role !== 'volunteer' && (
        <Banner message={t('people.account.demotionWarning')} />
      )}
    </ConfirmButton>
  );
}

export function SuspendButton({ person, name, onSuccess }: AccountActionProps) {
  const { t } = useI18n();
  const now = useNow();
  const [suspensionReason, setSuspensionReason] = useState('');
  const updatePerson = usePersonUpdate(person.id, () => onSuccess(null));
  return (
    <ConfirmButton
      danger
      icon={CirclePause}
      label={t('people.account.suspend')}
      question={t('people.account.suspendQuestion', { name })}
      message={t('people.account.suspendMessage')}
      confirmLabel={t('people.account.suspendConfirm')}
      onConfirm={() => updatePerson.run({ suspended: true, suspensionReason })}
    >
      <LostPlacesWarning signups={person.commitments.filter((entry) => isUpcomingCommitment(entry, now))} />
      <TextField
        multiline
        label={t('people.account.reason')}
        hint={t('people.account.reasonHint')}
        value={suspensionReason}
        onChange={setSuspensionReason}
      />
      <DiscardGuard hasChanges={suspensionReason !== ''} />
    </ConfirmButton>
  );
}

export function RestoreButton({ person, name, onSuccess }: AccountActionProps) {
  const { t } = useI18n();
  const updatePerson = usePersonUpdate(person.id, () => onSuccess(t('people.account.restored')));
  return (
    <ConfirmButton
      label={t('people.account.restore')}
      question={t('people.account.restoreQuestion', { name })}
      message={t('people.account.restoreMessage')}
      confirmLabel={t('people.account.restoreConfirm')}
      onConfirm={() => updatePerson.run({ suspended: false })}
    />
  );
}

export function UnlockSignInButton({ person, name, onSuccess }: AccountActionProps) {
  const { t } = useI18n();
  const unlockSignIn = useApiMutation(
    (api) => api.POST('/api/people/{id}/unlock-sign-in', { params: { path: { id: person.id } }, body: {} }),
    { onSuccess: () => onSuccess(t('people.account.unlocked')) },
  );
  return (
    <ConfirmButton
      icon={LockOpen}
      label={t('people.account.unlock')}
      question={t('people.account.unlockQuestion', { name })}
      message={t('people.account.unlockMessage')}
      confirmLabel={t('people.account.unlockConfirm')}
      onConfirm={() => unlockSignIn.run()}
    />
  );
}

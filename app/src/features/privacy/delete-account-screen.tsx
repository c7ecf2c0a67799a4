import type { Me } from '@volunteer/core/schemas/account';
import { formatStoredPhone } from '@volunteer/core/text/format-phone-number';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { DownloadDataButton } from '../../components/download-data-button';
import { LanguageSwitch } from '../../components/language-switch';
import { PersonPicker } from '../../components/person-picker';
import { useDeleteAccount } from '../../data/account';
import { useSession } from '../../data/use-session';
import { useI18n } from '../../i18n/use-i18n';
import { Button } from '../../ui/button';
import { ConfirmButton } from '../../ui/confirmation';
import { Screen } from '../../ui/screen';
import { SuccessState } from '../../ui/states';
import { Text } from '../../ui/text';
import { formatRetentionPeriods } from './retention-periods';
import { StatementSection } from './statement-section';

function DeleteButton({ user, onDeleted }: { user: Me; onDeleted: () => void }) {
  const { t } = useI18n();
  const deleteAccount = useDeleteAccount(onDeleted);
  const [needsSuccessor, setNeedsSuccessor] = useState(false);
  const [successorId, setSuccessorId] = useState<string>();
  const contact = user.contactEmail ?? formatStoredPhone(user.contactPhone ?? '');

  async function confirmDeletion() {
    const result = await deleteAccount.run(successorId);
    if (!result.ok && result.error.code === 'successor_required') setNeedsSuccessor(true);
    return result;
  }

  return (
    <ConfirmButton
      danger
      icon={Trash}
      label={t('privacy.deletion.title')}
      question={t('privacy.deletion.question')}
      message={t('privacy.deletion.message')}
      confirmLabel={t('privacy.deletion.confirm')}
      cancelLabel={t('privacy.deletion.keep')}
      onConfirm={confirmDeletion}
    >
      <Text bold direction="ltr">
        {contact}
      </Text>
      {needsSuccessor && (
        <PersonPicker
          searchLabel={t('privacy.deletion.search')}
          optionsLabel={t('privacy.deletion.successor')}
          isSelectable={({ id, suspended, displayName }) =>
            id !== user.id && !suspended && displayName !== null
          }
          value={successorId}
          onChange={setSuccessorId}
        />
      )}
    </ConfirmButton>
  );
}

/** Also the public web address for deletion that Google Play requires. */
export function DeleteAccountScreen() {
  const { t } = useI18n();
  const { user, isLoading } = useSession();
  const [isDeleted, setIsDeleted] = useState(false);
  const isSignedOut = !user && !isLoading;

  if (isDeleted) {
    return (
      <Screen title={t('privacy.deletion.deletedTitle')} backHref={null}>
        <SuccessState message={t('privacy.deletion.deleted')}>
          <Button variant="filled" label={t('common.done')} href="/sign-in" dismissTo />
        </SuccessState>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('privacy.deletion.title')}
      subtitle={t('privacy.deletion.subtitle')}
      overline={isSignedOut && <LanguageSwitch />}
      backHref="/settings"
      footer={
        isSignedOut && (
          <>
            <Text color="muted">{t('privacy.deletion.signInHint')}</Text>
            <Button
              replace
              variant="filled"
              label={t('privacy.deletion.signIn')}
              href={{ pathname: '/sign-in', params: { next: '/delete-account' } }}
            />
          </>
        )
      }
    >
      <StatementSection
        title={t('privacy.deletion.removedTitle')}
        statements={t('privacy.deletion.removed', { returnObjects: true })}
      />
      <StatementSection
        title={t('privacy.deletion.keptTitle')}
        statements={t('privacy.deletion.kept', { ...formatRetentionPeriods(t), returnObjects: true })}
      />
      {user && <DownloadDataButton />}
      {user && <DeleteButton user={user} onDeleted={() => setIsDeleted(true)} />}
    </Screen>
  );
}

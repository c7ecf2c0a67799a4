import type { Person } from '@volunteer/core/schemas/people';
import { isolateText } from '@volunteer/core/text/bidi';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useSession } from '../../data/use-session';
import { useI18n } from '../../i18n/use-i18n';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Section } from '../../ui/section';
import { ChangeRoleButton, RestoreButton, SuspendButton, UnlockSignInButton } from './account-actions';

export function AccountSection({ person }: { person: Person }) {
  const { t } = useI18n();
  const isOwnAccount = useSession().user?.id === person.id;
  const [successMessage, setSuccessMessage] = useState<string | null>(null);
  const name = isolateText(person.displayName ?? t('audit.someone'));
  const actionProps = { person, name, onSuccess: setSuccessMessage };

  return (
    <Section title={t('people.account.title')}>
      {successMessage ? <Banner tone="success" message={successMessage} /> : null}
      {person.suspended && (
        <Banner
          tone="danger"
          icon={CirclePause}
          title={t('people.account.isSuspended')}
          message={isolateText(person.suspensionReason ?? t('people.account.noReason'))}
        >
          <RestoreButton {...actionProps} />
        </Banner>
      )}
      <ChangeRoleButton key={person.role} {...actionProps} />
      <UnlockSignInButton {...actionProps} />
      {!person.suspended && !isOwnAccount && <SuspendButton {...actionProps} />}
      <Button
        variant="quiet"
        icon={ScrollText}
        label={t('people.auditLink')}
        href={`/coordinate/audit?personId=${person.id}`}
      />
    </Section>
  );
}

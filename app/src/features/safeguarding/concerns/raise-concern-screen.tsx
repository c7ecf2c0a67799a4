import type { ConcernInput, ConcernReceipt } from '@volunteer/core/schemas/concerns';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { EmergencyBanner } from '../../../components/emergency-banner';
import { useApiMutation } from '../../../data/use-api-mutation';
import { useI18n } from '../../../i18n/use-i18n';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Screen } from '../../../ui/screen';
import { useGoBack } from '../../../ui/screen-header';
import { ContactList } from '../contacts/contact-list';
import { ConcernForm } from './concern-form';

function ReceiptScreen({ reachesCoordinator }: ConcernReceipt) {
  const { t } = useI18n();
  const goBack = useGoBack('/');
  return (
    <Screen
      title={t('safeguarding.raise.sentTitle')}
      footer={<Button variant="filled" label={t('common.done')} onPress={goBack} />}
    >
      {reachesCoordinator ? (
        <Banner tone="success" message={t('safeguarding.raise.sentMessage')} />
      ) : (
        <>
          <Banner
            title={t('safeguarding.raise.unreadTitle')}
            message={t('safeguarding.raise.unreadMessage')}
          />
          <ContactList />
        </>
      )}
      <EmergencyBanner />
    </Screen>
  );
}

/** With `?source=phone`, a coordinator logs someone else's concern. */
export function RaiseConcernScreen() {
  const { taskId, source } = useLocalSearchParams<{ taskId?: string; source?: string }>();
  const [receipt, setReceipt] = useState<ConcernReceipt>();
  const [loggedCallId, setLoggedCallId] = useState<string>();
  const raiseConcern = useApiMutation((api, body: ConcernInput) => api.POST('/api/concerns', { body }), {
    onSuccess: setReceipt,
  });
  const logCall = useApiMutation((api, body: ConcernInput) => api.POST('/api/concerns/calls', { body }), {
    onSuccess: ({ id }) => setLoggedCallId(id),
  });

  if (receipt) return <ReceiptScreen {...receipt} />;
  if (loggedCallId) return <Redirect href={`/coordinate/concerns/${loggedCallId}`} />;
  const isCall = source === 'phone';
  return (
    <ConcernForm
      taskId={taskId || undefined}
      isCall={isCall}
      onSubmit={isCall ? logCall.run : raiseConcern.run}
    />
  );
}

import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useApiMutation } from '../data/use-api-mutation';
import { useApiQuery } from '../data/use-api-query';
import { useQueryCache } from '../data/use-query-cache';
import { useI18n } from '../i18n/use-i18n';
import { Banner, ErrorBanner } from '../ui/banner';
import { Button } from '../ui/button';

/** `taskId` is the task that prompted the question, which tells a coordinator which check is needed. */
export function DbsRequestButton({ taskId }: { taskId?: string }) {
  const { t } = useI18n();
  const { setQueryData } = useQueryCache();
  const { data: request } = useApiQuery('/api/me/dbs-request', {});
  const sendRequest = useApiMutation((api) => api.PUT('/api/me/dbs-request', { body: { taskId } }), {
    onSuccess: (newRequest) => setQueryData('/api/me/dbs-request', {}, newRequest),
    revalidate: false,
  });

  if (request?.requestedAt) return <Banner tone="success" message={t('people.dbs.asked')} />;
  return (
    <>
      <ErrorBanner error={sendRequest.error} />
      <Button icon={ShieldCheck} label={t('people.dbs.ask')} onPress={() => sendRequest.run()} />
    </>
  );
}

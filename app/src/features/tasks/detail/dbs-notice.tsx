import { translateError, type Decision } from '@volunteer/core/errors';
import { DbsRequestButton } from '../../../components/dbs-request-button';
import { useI18n } from '../../../i18n/use-i18n';
import { Banner } from '../../../ui/banner';
import { Stack } from '../../../ui/layout';

export function isDbsRejection(decision: Decision): boolean {
  return !decision.ok && decision.code.startsWith('dbs_');
}

/** Scrolls with the page, because in the bottom bar it would cover half of a small screen. */
export function DbsNotice({ taskId, decision }: { taskId: string; decision: Decision }) {
  const { t } = useI18n();
  if (decision.ok || !isDbsRejection(decision)) return null;
  return (
    <Stack gap="sm">
      <Banner message={translateError(t, decision)} />
      <DbsRequestButton taskId={taskId} />
    </Stack>
  );
}

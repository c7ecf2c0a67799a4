import { ATTENTION_KINDS } from '@volunteer/core/safeguarding/attention';
import { Redirect, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useApiList } from '../../../data/use-api-list';
import { useI18n } from '../../../i18n/use-i18n';
import { ListScreen } from '../../../ui/list-screen';
import { EmptyState } from '../../../ui/states';
import { AttentionLink } from './attention-link';

export function AttentionSectionScreen() {
  const { t } = useI18n();
  const params = useLocalSearchParams<{ kind: string }>();
  const kind = ATTENTION_KINDS.find((candidate) => candidate === params.kind);
  const rows = useApiList('/api/attention/{kind}', kind ? { path: { kind } } : null);

  if (!kind) return <Redirect href="/coordinate" />;
  return (
    <ListScreen
      title={t(`safeguarding.attention.sections.${kind}`)}
      subtitle={rows.items.length > 0 ? t(`safeguarding.attention.hints.${kind}`) : undefined}
      backHref="/coordinate"
      list={rows}
      getKey={(row) => row.id}
      renderItem={(row) => <AttentionLink kind={kind} row={row} />}
      empty={<EmptyState icon={CircleCheck} title={t('safeguarding.attention.emptyTitle')} />}
    />
  );
}

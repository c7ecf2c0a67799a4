import Flag from 'lucide-react-native/icons/flag';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { ConcernStatusTag } from '../../../components/concern-status-tag';
import { useListSelection } from '../../../components/use-list-selection';
import { useApiList } from '../../../data/use-api-list';
import { formatTimestamp } from '../../../i18n/format-instant';
import { useI18n } from '../../../i18n/use-i18n';
import { Button } from '../../../ui/button';
import { DiscardGuard } from '../../../ui/discard-guard';
import { Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { ListScreen } from '../../../ui/list-screen';
import { SegmentedControl } from '../../../ui/segmented-control';
import { SplitView } from '../../../ui/split-view';
import { EmptyState } from '../../../ui/states';
import { Tag } from '../../../ui/tag';
import { useResultCountAnnouncement } from '../../../ui/use-announcement';
import { ConcernScreen } from './concern-screen';

const BASE_PATH = '/coordinate/concerns';
const STATES = ['unclosed', 'closed'] as const;

function ConcernList() {
  const { t, locale } = useI18n();
  const { getRowProps } = useListSelection(BASE_PATH, { keepsDrafts: true });
  const [state, setState] = useState<(typeof STATES)[number]>('unclosed');
  const concerns = useApiList('/api/concerns', { query: { state } });
  useResultCountAnnouncement(concerns.data && concerns);

  return (
    <ListScreen
      title={t('safeguarding.concerns.title')}
      backHref="/coordinate"
      list={concerns}
      getKey={(concern) => concern.id}
      renderItem={({ id, excerpt, status, source, createdAt }) => (
        <ListRow
          {...getRowProps(id)}
          title={excerpt || t('safeguarding.concerns.detailTitle')}
          subtitle={formatTimestamp(createdAt, locale)}
        >
          <Row wrap>
            <ConcernStatusTag status={status} />
            <Tag label={t(`safeguarding.concerns.sources.${source}`)} />
          </Row>
        </ListRow>
      )}
      empty={
        <EmptyState
          icon={Flag}
          title={t('safeguarding.concerns.emptyTitle')}
          message={t('safeguarding.concerns.emptyMessage')}
        />
      }
    >
      <Button icon={Phone} label={t('safeguarding.raise.callTitle')} href="/concerns/new?source=phone" />
      <SegmentedControl
        label={t('safeguarding.concerns.title')}
        options={STATES.map((value) => ({ value, label: t(`safeguarding.concerns.states.${value}`) }))}
        value={state}
        onChange={setState}
      />
    </ListScreen>
  );
}

export function ConcernsScreen() {
  const { t } = useI18n();
  const { selectedId } = useListSelection(BASE_PATH);
  // Held here by concern id, so that selecting another concern does not discard a half-written note.
  const [drafts, setDrafts] = useState<Record<string, string>>({});

  const detail = selectedId ? (
    <ConcernScreen
      key={selectedId}
      concernId={selectedId}
      draft={drafts[selectedId] ?? ''}
      onDraftChange={(draft) => setDrafts((previous) => ({ ...previous, [selectedId]: draft }))}
    />
  ) : null;
  return (
    <>
      <SplitView
        list={<ConcernList />}
        detail={detail}
        placeholder={t('safeguarding.concerns.placeholder')}
      />
      <DiscardGuard hasChanges={Object.values(drafts).some((draft) => draft.trim() !== '')} />
    </>
  );
}

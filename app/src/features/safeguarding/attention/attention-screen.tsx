import type { Attention } from '@volunteer/core/schemas/safeguarding';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Search from 'lucide-react-native/icons/search';
import { useRef } from 'react';
import { useApiQuery } from '../../../data/use-api-query';
import { useI18n } from '../../../i18n/use-i18n';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { FocusTarget, type Focusable } from '../../../ui/focus-target';
import { Column, Row, Stack } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { EmptyState, QueryView } from '../../../ui/states';
import { spacing, useIsWideLayout } from '../../../ui/theme';
import { CoordinatorMenu } from '../coordinator-menu';
import { AttentionLink } from './attention-link';
import { SetupSteps } from './setup-steps';

const REFRESH_INTERVAL_MS = 30_000;

function AttentionSection({ kind, total, items }: Attention['sections'][number]) {
  const { t } = useI18n();
  const section = (
    <Section
      title={t(`safeguarding.attention.sections.${kind}`)}
      hint={t(`safeguarding.attention.hints.${kind}`)}
    >
      {items.map((row) => (
        <AttentionLink key={row.id} kind={kind} row={row} />
      ))}
      {total > items.length && (
        <Button
          label={t('safeguarding.attention.showAll', { total })}
          href={`/coordinate/attention/${kind}`}
        />
      )}
    </Section>
  );
  // The only section that cannot wait, because someone may be in danger.
  return kind === 'visit_alerts' ? (
    <Card highlighted tone="danger">
      {section}
    </Card>
  ) : (
    section
  );
}

function AttentionSections({ sections, pendingSetupSteps, isSweepStalled }: Attention) {
  const { t } = useI18n();
  if (sections.length === 0 && pendingSetupSteps.length === 0 && !isSweepStalled) {
    return (
      <EmptyState
        icon={CircleCheck}
        title={t('safeguarding.attention.emptyTitle')}
        message={t('safeguarding.attention.emptyMessage')}
      />
    );
  }
  return (
    <Stack gap="xl">
      {isSweepStalled && <Banner tone="danger" message={t('community.sweep.stalledHint')} />}
      {sections.map((section) => (
        <AttentionSection key={section.kind} {...section} />
      ))}
      <SetupSteps steps={pendingSetupSteps} />
    </Stack>
  );
}

export function AttentionScreen() {
  const { t } = useI18n();
  const isWide = useIsWideLayout();
  const menuRef = useRef<Focusable>(null);
  const attention = useApiQuery('/api/attention', {}, { refreshInterval: REFRESH_INTERVAL_MS });
  return (
    <Screen
      wide
      title={t('safeguarding.attention.title')}
      backHref={isWide ? null : '/'}
      onRefresh={attention.refresh}
    >
      {/* On a phone the menu is below every row. */}
      {!isWide && (
        <Row wrap gap="none" style={{ columnGap: spacing.xl }}>
          <Button
            variant="quiet"
            icon={Search}
            label={t('safeguarding.attention.findPerson')}
            href="/coordinate/people"
          />
          <Button
            variant="quiet"
            icon={ArrowDown}
            label={t('safeguarding.attention.showMenu')}
            onPress={() => menuRef.current?.focus()}
          />
        </Row>
      )}
      <Row wrap gap="xl" align="flex-start">
        <Column minWidth={400}>
          <QueryView query={attention}>{(data) => <AttentionSections {...data} />}</QueryView>
        </Column>
        <Column minWidth={240}>
          <FocusTarget ref={menuRef}>
            <Section title={t('safeguarding.attention.links')}>
              <CoordinatorMenu />
            </Section>
          </FocusTarget>
        </Column>
      </Row>
    </Screen>
  );
}

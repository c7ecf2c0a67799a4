import { applyForcedFlags } from '@volunteer/core/tasks/flags';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { CategoryTile } from '../../../components/category-tile';
import { useI18n } from '../../../i18n/use-i18n';
import { Banner } from '../../../ui/banner';
import { DeferredUpdates } from '../../../ui/deferred';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useIsWideLayout } from '../../../ui/theme';
import { ItemsSection } from './items-section';
import { LocationSection, RecipientSection } from './location-section';
import { MoreOptions } from './more-options';
import { PeopleSection } from './people-section';
import { TimeSection } from './time-section';
import { useRequestedFlags, type TaskForm } from './use-task-form';
import { WordingSection } from './wording-section';

interface TaskFormFieldsProps {
  form: TaskForm;
  /** Secondary buttons, after the last field. */
  actions: ReactNode;
}

/** The fields that a template cannot fill in come first. */
export function TaskFormFields({ form, actions }: TaskFormFieldsProps) {
  const { t } = useI18n();
  const isWide = useIsWideLayout();
  const requested = useRequestedFlags(form);
  const { children, atHome, needsPair } = applyForcedFlags(requested);
  const publicHint = t(atHome ? 'posting.form.homePublicHint' : 'posting.form.publicHint');
  return (
    <DeferredUpdates>
      <Stack gap="xl">
        <Stack>
          <Row gap="md">
            <CategoryTile category={requested.category} />
            <Text bold>{t(`common.categories.${requested.category}`)}</Text>
          </Row>
          {children && (
            <Banner announced={false} icon={ShieldCheck} message={t('posting.form.childrenNote')} />
          )}
          {atHome && <Banner announced={false} icon={ShieldCheck} message={t('posting.form.homeNote')} />}
        </Stack>
        <Stack gap="xl" style={isWide && { flexDirection: 'row' }}>
          <Stack gap="xl" grow={isWide}>
            <TimeSection form={form} />
            <LocationSection form={form} atHome={atHome} />
            {atHome && <RecipientSection form={form} />}
            <PeopleSection form={form} needsPair={needsPair} />
          </Stack>
          <Stack gap="xl" grow={isWide}>
            <WordingSection form={form} hint={publicHint} />
            <ItemsSection form={form} hint={publicHint} />
            <MoreOptions form={form} />
            <Stack>{actions}</Stack>
          </Stack>
        </Stack>
      </Stack>
    </DeferredUpdates>
  );
}

import { applyForcedFlags } from '@volunteer/core/tasks/flags';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { CategoryTile } from '../../../components/category-tile';
import { useI18n } from '../../../i18n/use-i18n';
import { Banner } from '../../../ui/banner';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { ItemsSection } from './items-section';
import { LocationSection, RecipientSection } from './location-section';
import { MoreOptions } from './more-options';
import { PeopleSection } from './people-section';
import { TimeSection } from './time-section';
import { useRequestedFlags, type TaskForm } from './use-task-form';
import { WordingSection } from './wording-section';

/** The fields that a template cannot fill in come first. */
export function TaskFormFields({ form }: { form: TaskForm }) {
  const { t } = useI18n();
  const requested = useRequestedFlags(form);
  const { children, atHome, needsPair } = applyForcedFlags(requested);
  const publicHint = t(atHome ? 'posting.form.homePublicHint' : 'posting.form.publicHint');
  return (
    <Stack gap="xl">
      <Stack>
        <Row gap="md">
          <CategoryTile category={requested.category} />
          <Text bold>{t(`common.categories.${requested.category}`)}</Text>
        </Row>
        {children && <Banner announced={false} icon={ShieldCheck} message={t('posting.form.childrenNote')} />}
        {atHome && <Banner announced={false} icon={ShieldCheck} message={t('posting.form.homeNote')} />}
      </Stack>
      <LocationSection form={form} atHome={atHome} />
      <TimeSection form={form} />
      {atHome && <RecipientSection form={form} />}
      <PeopleSection form={form} needsPair={needsPair} />
      <WordingSection form={form} hint={publicHint} />
      <ItemsSection form={form} hint={publicHint} />
      <MoreOptions form={form} />
    </Stack>
  );
}

import { listIneligibleCommitments } from '@volunteer/core/safeguarding/dbs';
import { dbsCheckSchema, type DbsUpdate, type Person } from '@volunteer/core/schemas/people';
import { DBS_COVERAGES } from '@volunteer/core/signups/eligibility';
import { formatDayWithYear } from '@volunteer/core/time/format';
import { getLondonDay, type Day } from '@volunteer/core/time/london';
import { parseDay } from '@volunteer/core/time/parse-day';
import { useWatch } from 'react-hook-form';
import { useNow } from '../../data/use-now';
import { useI18n } from '../../i18n/use-i18n';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { DiscardGuard } from '../../ui/discard-guard';
import { FormError } from '../../ui/form/form-error';
import { FormRadioGroup, FormTextField } from '../../ui/form/form-fields';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { LostPlacesWarning } from './lost-places-warning';

/** Spells out the typed day, so that a swapped day and month is seen before it is saved. */
function ExpiryPreview({ expiry }: { expiry: Day }) {
  const { t, locale } = useI18n();
  const isExpired = expiry < getLondonDay(useNow());
  const day = formatDayWithYear(expiry, locale);
  if (isExpired) return <Banner tone="danger" message={t('people.dbs.alreadyExpired', { day })} />;
  return <Banner message={t('people.dbs.validThrough', { day })} />;
}

interface DbsFormProps {
  person: Person;
  onSubmit: (update: DbsUpdate) => unknown;
  onCancel: () => void;
}

export function DbsForm({ person, onSubmit, onCancel }: DbsFormProps) {
  const { t, locale } = useI18n();
  const now = useNow();
  const form = useSchemaForm(dbsCheckSchema, {
    verified: true,
    covers: person.dbsCovers ?? undefined,
    expiry: person.dbsExpiry ? formatDayWithYear(person.dbsExpiry, locale) : '',
  });
  const { covers, expiry = '' } = useWatch({ control: form.control });
  const parsedExpiry = parseDay(expiry);
  const title = t(person.dbsVerified ? 'people.dbs.update' : 'people.dbs.record');

  return (
    <Card gap="lg" accessibilityLabel={title}>
      <Stack gap="xs">
        <Text variant="heading">{title}</Text>
        <Text bold direction="auto">
          {person.displayName ?? t('people.unnamed')}
        </Text>
        <Text color="muted">{t('people.dbs.noCopies')}</Text>
      </Stack>
      <FormRadioGroup
        control={form.control}
        name="covers"
        label={t('people.dbs.covers')}
        hint={t('people.dbs.coversHint')}
        options={DBS_COVERAGES.map((value) => ({ value, label: t(`people.dbs.coverages.${value}`) }))}
      />
      <FormTextField
        control={form.control}
        name="expiry"
        label={t('people.dbs.expiry')}
        hint={t('people.dbs.expiryHint')}
        autoComplete="off"
        autoCorrect={false}
      />
      {parsedExpiry.ok && <ExpiryPreview expiry={parsedExpiry.day} />}
      {parsedExpiry.ok && covers && (
        <LostPlacesWarning
          signups={listIneligibleCommitments(
            { dbsVerified: true, dbsExpiry: parsedExpiry.day, dbsCovers: covers },
            person.commitments,
            now,
          )}
        />
      )}
      <FormError control={form.control} />
      <Button variant="filled" label={t('people.dbs.save')} onPress={form.createSubmitHandler(onSubmit)} />
      <Button label={t('common.cancel')} onPress={onCancel} />
      <DiscardGuard hasChanges={form.formState.isDirty} />
    </Card>
  );
}

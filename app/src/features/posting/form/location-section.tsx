import { isolateLeftToRight } from '@volunteer/core/text/bidi';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useWatch } from 'react-hook-form';
import { useRecentVenues } from '../../../data/posting';
import { useI18n } from '../../../i18n/use-i18n';
import { SingleSelectChips } from '../../../ui/chips';
import { FormCheckbox, FormTextField } from '../../../ui/form/form-fields';
import { Section } from '../../../ui/section';
import type { TaskForm } from './use-task-form';

function RecentVenues({ form }: { form: TaskForm }) {
  const { t } = useI18n();
  const venues = useRecentVenues().data?.items ?? [];
  const selectedPostcode = useWatch({ control: form.control, name: 'areaPostcode' });
  if (venues.length === 0) return null;

  function selectVenue(areaPostcode: string) {
    const venue = venues.find((candidate) => candidate.areaPostcode === areaPostcode);
    form.changeValues({ areaPostcode, addressPrivate: venue?.addressPrivate ?? '' });
  }

  return (
    <SingleSelectChips
      label={t('posting.form.recentVenues')}
      options={venues.map(({ areaPostcode, areaName, addressPrivate }) => ({
        value: areaPostcode,
        label: isolateLeftToRight(addressPrivate ?? `${areaName}, ${areaPostcode}`),
        icon: MapPin,
      }))}
      value={selectedPostcode}
      onChange={selectVenue}
    />
  );
}

export function LocationSection({ form, atHome }: { form: TaskForm; atHome: boolean }) {
  const { t } = useI18n();
  return (
    <Section title={t('posting.form.where')}>
      {!atHome && <RecentVenues form={form} />}
      <FormTextField
        control={form.control}
        name="areaPostcode"
        label={t('posting.form.postcode')}
        hint={t(atHome ? 'posting.form.homePostcodeHint' : 'posting.form.publicHint')}
        direction="ltr"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormTextField
        control={form.control}
        name="addressPrivate"
        label={t('posting.form.address')}
        hint={t('posting.form.privateHint')}
        direction="ltr"
        autoCapitalize="words"
        autoComplete="off"
      />
    </Section>
  );
}

/** Autofill is off, so that the device neither offers the organiser's details nor stores the recipient's. */
export function RecipientSection({ form: { control } }: { form: TaskForm }) {
  const { t } = useI18n();
  return (
    <Section title={t('posting.form.recipient')} hint={t('posting.form.recipientHint')}>
      <FormCheckbox control={control} name="recipientAgreed" label={t('posting.form.recipientAgreed')} />
      <FormTextField
        control={control}
        name="recipientNamePrivate"
        label={t('posting.form.recipientName')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="recipientPhonePrivate"
        label={t('posting.form.recipientPhone')}
        hint={t('posting.form.recipientPhoneHint')}
        direction="ltr"
        inputMode="tel"
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="visitNotesPrivate"
        label={t('common.visitNotes')}
        hint={t('common.optional')}
        autoComplete="off"
        multiline
      />
    </Section>
  );
}

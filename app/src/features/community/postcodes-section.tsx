import type { AddedPostcode, Setup } from '@volunteer/core/schemas/community';
import { isolateLeftToRight } from '@volunteer/core/text/bidi';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useRemovePostcode } from '../../data/setup';
import { formatDayOf } from '../../i18n/format-instant';
import { useI18n } from '../../i18n/use-i18n';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { ConfirmButton } from '../../ui/confirmation';
import { FactRow } from '../../ui/fact-row';
import { Section } from '../../ui/section';
import { NewPostcodeForm } from './new-postcode-form';

function AddedPostcodeCard({ postcode, neighbourPostcode, areaName }: AddedPostcode) {
  const { t } = useI18n();
  const removePostcode = useRemovePostcode();
  return (
    <Card>
      <FactRow
        bold
        icon={MapPin}
        text={postcode}
        direction="ltr"
        hint={t('community.postcodes.placedBeside', {
          postcode: isolateLeftToRight(neighbourPostcode),
          areaName: isolateLeftToRight(areaName),
        })}
      />
      <ConfirmButton
        danger
        label={t('community.postcodes.remove', { postcode: isolateLeftToRight(postcode) })}
        question={t('community.postcodes.removeQuestion')}
        message={t('community.postcodes.removeMessage')}
        confirmLabel={t('community.postcodes.confirmRemove')}
        onConfirm={() => removePostcode.run(postcode)}
      />
    </Card>
  );
}

export function PostcodesSection({
  postcodeEdition,
  addedPostcodes,
}: Pick<Setup, 'postcodeEdition' | 'addedPostcodes'>) {
  const { t, locale } = useI18n();
  if (!postcodeEdition) {
    return (
      <Section title={t('community.postcodes.title')}>
        <Banner announced={false} message={t('community.postcodes.notLoaded')} />
      </Section>
    );
  }

  const day = formatDayOf(postcodeEdition.loadedAt, locale);
  return (
    <>
      <Section title={t('community.postcodes.title')}>
        <Card>
          <FactRow
            bold
            icon={MapIcon}
            text={t('community.postcodes.edition', { version: postcodeEdition.version })}
            hint={t('community.postcodes.loaded', { day })}
          />
        </Card>
      </Section>
      <Section title={t('community.postcodes.addTitle')} hint={t('community.postcodes.addHint')}>
        <NewPostcodeForm />
        {addedPostcodes.map((added) => (
          <AddedPostcodeCard key={added.postcode} {...added} />
        ))}
      </Section>
    </>
  );
}

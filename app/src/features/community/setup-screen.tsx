import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useSetup } from '../../data/setup';
import { useI18n } from '../../i18n/use-i18n';
import { Column, Row, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { QueryView } from '../../ui/states';
import { CommunityForm } from './community-form';
import { ChannelsSection, FailuresSection, SweepSection } from './health-sections';
import { PostcodesSection } from './postcodes-section';

const MIN_COLUMN_WIDTH = 340;

export function SetupScreen() {
  const { t } = useI18n();
  const query = useSetup();
  return (
    <Screen wide title={t('community.setup.title')} backHref="/coordinate" onRefresh={query.refresh}>
      <QueryView query={query}>
        {(setup) => (
          <Row wrap gap="xl" align="flex-start">
            <Column minWidth={MIN_COLUMN_WIDTH}>
              <Stack gap="xl">
                <CommunityForm community={setup.community} />
                <ListRow
                  icon={LifeBuoy}
                  title={t('safeguarding.contacts.title')}
                  href="/coordinate/contacts"
                />
                <PostcodesSection
                  postcodeEdition={setup.postcodeEdition}
                  addedPostcodes={setup.addedPostcodes}
                />
              </Stack>
            </Column>
            <Column minWidth={MIN_COLUMN_WIDTH}>
              <Stack gap="xl">
                <SweepSection sweep={setup.sweep} />
                <ChannelsSection delivery={setup.delivery} />
                <FailuresSection delivery={setup.delivery} />
              </Stack>
            </Column>
          </Row>
        )}
      </QueryView>
    </Screen>
  );
}

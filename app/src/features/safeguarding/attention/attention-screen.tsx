import type { Attention } from '@volunteer/core/schemas/safeguarding';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import { useApiQuery } from '../../../data/use-api-query';
import { useI18n } from '../../../i18n/use-i18n';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Column, Row, Stack } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { EmptyState, QueryView } from '../../../ui/states';
import { AttentionLink } from './attention-link';

const REFRESH_INTERVAL_MS = 30_000;

const DESTINATIONS = [
  { href: '/coordinate/people', icon: Users, titleKey: 'people.title' },
  { href: '/coordinate/concerns', icon: Flag, titleKey: 'safeguarding.concerns.title' },
  { href: '/coordinate/feedback', icon: MessageCircle, titleKey: 'safeguarding.feedback.title' },
  { href: '/coordinate/disclosures', icon: Eye, titleKey: 'safeguarding.disclosures.title' },
  { href: '/coordinate/audit', icon: ScrollText, titleKey: 'safeguarding.audit.title' },
  { href: '/safeguarding', icon: LifeBuoy, titleKey: 'safeguarding.contacts.title' },
  { href: '/coordinate/report', icon: ChartColumn, titleKey: 'safeguarding.attention.report' },
  { href: '/coordinate/setup', icon: Wrench, titleKey: 'community.setup.title' },
] as const;

function AttentionSections({ sections, hasContacts }: Attention) {
  const { t } = useI18n();
  if (sections.length === 0 && hasContacts) {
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
      {sections.map(({ kind, total, items }) => (
        <Section key={kind} title={t(`safeguarding.attention.sections.${kind}`)}>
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
      ))}
      {!hasContacts && (
        <Banner announced={false} message={t('safeguarding.attention.noContacts')}>
          <Button label={t('safeguarding.attention.nameContacts')} href="/coordinate/contacts" />
        </Banner>
      )}
    </Stack>
  );
}

export function AttentionScreen() {
  const { t } = useI18n();
  const attention = useApiQuery('/api/attention', {}, { refreshInterval: REFRESH_INTERVAL_MS });
  return (
    <Screen
      wide
      title={t('safeguarding.attention.title')}
      actions={
        <Button
          variant="quiet"
          icon={Search}
          label={t('safeguarding.attention.findPerson')}
          href="/coordinate/people"
        />
      }
      onRefresh={attention.refresh}
    >
      <Row wrap gap="xl" align="flex-start">
        <Column minWidth={400}>
          <QueryView query={attention}>{(data) => <AttentionSections {...data} />}</QueryView>
        </Column>
        <Column minWidth={240}>
          <Section title={t('safeguarding.attention.links')}>
            {DESTINATIONS.map(({ href, icon, titleKey }) => (
              <ListRow key={href} href={href} icon={icon} title={t(titleKey)} />
            ))}
          </Section>
        </Column>
      </Row>
    </Screen>
  );
}

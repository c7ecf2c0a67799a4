import ChartColumn from 'lucide-react-native/icons/chart-column';
import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { SplitView } from '../../ui/split-view';

const DESTINATIONS = [
  { href: '/coordinate/people', icon: Users, titleKey: 'people.title' },
  { href: '/coordinate/concerns', icon: Flag, titleKey: 'safeguarding.concerns.title' },
  { href: '/coordinate/feedback', icon: MessageCircle, titleKey: 'safeguarding.feedback.title' },
  { href: '/coordinate/disclosures', icon: Eye, titleKey: 'audit.disclosures.title' },
  { href: '/coordinate/audit', icon: ScrollText, titleKey: 'audit.title' },
  { href: '/coordinate/contacts', icon: LifeBuoy, titleKey: 'safeguarding.contacts.title' },
  { href: '/coordinate/report', icon: ChartColumn, titleKey: 'reports.title' },
  { href: '/coordinate/setup', icon: Wrench, titleKey: 'community.setup.title' },
] as const;

export function CoordinatorMenu({ selectedHref }: { selectedHref?: string }) {
  const { t } = useI18n();
  return DESTINATIONS.map(({ href, icon, titleKey }) => (
    <ListRow key={href} href={href} icon={icon} title={t(titleKey)} selected={href === selectedHref} />
  ));
}

/** On a wide layout, shows the menu beside `children`, which is the screen at `href`. */
export function CoordinatorSplitView({ href, children }: { href: string; children: ReactNode }) {
  const { t } = useI18n();
  const title = t('safeguarding.attention.links');
  const menu = (
    <Screen title={title} backHref="/coordinate">
      <Stack>
        <CoordinatorMenu selectedHref={href} />
      </Stack>
    </Screen>
  );
  return <SplitView list={menu} detail={children} placeholder={title} />;
}

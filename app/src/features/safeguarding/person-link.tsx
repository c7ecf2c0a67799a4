import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { Card } from '../../ui/card';
import { FactRow } from '../../ui/fact-row';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Tag } from '../../ui/tag';

interface PersonLinkProps {
  /** Null once the account has been deleted, when only its name remains. */
  id: string | null;
  name: string | null;
  subtitle: string;
  children?: ReactNode;
}

export function PersonLink({ id, name, subtitle, children }: PersonLinkProps) {
  const { t } = useI18n();
  const title = name || t('people.unnamed');
  if (id) {
    return (
      <ListRow icon={User} title={title} subtitle={subtitle} href={`/coordinate/people/${id}`}>
        {children}
      </ListRow>
    );
  }
  return (
    <Card>
      <FactRow bold icon={User} text={title} direction="auto" hint={subtitle}>
        <Stack gap="xs">
          {children}
          <Tag label={t('people.deleted')} />
        </Stack>
      </FactRow>
    </Card>
  );
}

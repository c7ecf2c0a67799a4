import { ContactRows } from '../../../components/contact-rows';
import { useApiQuery } from '../../../data/use-api-query';
import { useI18n } from '../../../i18n/use-i18n';
import { Card } from '../../../ui/card';
import { Stack } from '../../../ui/layout';
import { QueryView } from '../../../ui/states';
import { Text } from '../../../ui/text';

export function ContactList() {
  const { t } = useI18n();
  const query = useApiQuery('/api/safeguarding/contacts', {});
  return (
    <Stack>
      <QueryView query={query}>
        {({ contacts }) =>
          contacts.map(({ name, title, phone, email }, index) => (
            <Card key={index}>
              <Stack gap="none">
                <Text variant="heading" headingLevel={2} direction="auto">
                  {name}
                </Text>
                {title ? (
                  <Text color="muted" direction="auto">
                    {title}
                  </Text>
                ) : null}
              </Stack>
              <ContactRows phone={phone} email={email} />
            </Card>
          ))
        }
      </QueryView>
      {query.data?.contacts.length === 0 && <Text bold>{t('safeguarding.contacts.emptyTitle')}</Text>}
      <Text color="muted">{t('safeguarding.contacts.fallback')}</Text>
    </Stack>
  );
}

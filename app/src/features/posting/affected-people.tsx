import type { Impact } from '@volunteer/core/schemas/posting';
import Bell from 'lucide-react-native/icons/bell';
import UserX from 'lucide-react-native/icons/user-x';
import { useI18n } from '../../i18n/use-i18n';
import { Card } from '../../ui/card';
import { FactRow } from '../../ui/fact-row';
import { Section } from '../../ui/section';
import { Tag } from '../../ui/tag';

type AffectedPerson = Impact['people'][number];

interface AffectedPeopleProps {
  title: string;
  hint?: string;
  impact: Impact;
  outcome: AffectedPerson['outcome'];
}

/** Lists the people of `impact` who have `outcome`, or renders nothing if there are none. */
export function AffectedPeople({ title, hint, impact, outcome }: AffectedPeopleProps) {
  const { t } = useI18n();
  const people = impact.people.filter((person) => person.outcome === outcome);
  if (people.length === 0) return null;

  function getPersonHint({ isGuest, taskCount }: AffectedPerson) {
    if (isGuest) return t('posting.impact.guest');
    return impact.taskCount > 1 ? t('common.taskCount', { count: taskCount }) : undefined;
  }

  return (
    <Section
      title={title}
      hint={hint}
      action={<Tag label={t('common.personCount', { count: people.length })} />}
    >
      <Card accessibilityLabel={title} tone={outcome === 'cancelled' ? 'danger' : undefined}>
        {people.map((person, index) => (
          <FactRow
            key={index}
            icon={outcome === 'cancelled' ? UserX : Bell}
            text={person.name}
            direction="auto"
            hint={getPersonHint(person)}
          />
        ))}
      </Card>
    </Section>
  );
}

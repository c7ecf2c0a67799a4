import type { Role } from '@volunteer/core/roles';
import type { ProfileUpdate } from '@volunteer/core/schemas/account';

interface SamplePerson extends ProfileUpdate {
  role?: Role;
  /** If set, the person has a DBS check for adults and children that expires in this many days. */
  dbsDaysLeft?: number;
}

const SAMPLE_PEOPLE = {
  maryam: { displayName: 'Maryam Khan', role: 'coordinator', postcode: 'LS7 3PD' },
  yusuf: { displayName: 'Yusuf Demir', role: 'organiser', postcode: 'LS6 2UE', dbsDaysLeft: 700 },
  huda: { displayName: 'Huda Saleh', role: 'organiser', postcode: 'LS8 5AJ', dbsDaysLeft: 400 },
  sam: { displayName: 'Sam Taylor', postcode: 'LS6 1JD', alertPreference: 'alerts' },
  zeynep: {
    displayName: 'Zeynep Yılmaz',
    locale: 'tr',
    postcode: 'LS4 2PR',
    dbsDaysLeft: 25,
    alertPreference: 'alerts',
  },
  ismail: { displayName: 'İsmail Çelik', locale: 'tr', postcode: 'LS7 4EE', alertPreference: 'digest' },
  mahmoud: {
    displayName: 'محمود الحسن',
    locale: 'ar',
    postcode: 'LS8 4DX',
    dbsDaysLeft: 900,
    alertPreference: 'alerts',
  },
  layla: { displayName: 'ليلى عبد الله', locale: 'ar', postcode: 'LS2 9JT' },
} satisfies Record<string, SamplePerson>;

export type SampleName = keyof typeof SAMPLE_PEOPLE;

export function listSamplePeople(): (SamplePerson & { name: string; contact: string })[] {
  return Object.entries(SAMPLE_PEOPLE).map(([name, person]) => ({
    ...person,
    name,
    contact: getSampleContact(name),
  }));
}

export function getSampleContact(name: string): string {
  return `${name}@example.org`;
}

import type { Category } from '../categories';

/** Such an interest is special category data under the UK GDPR, so storing it needs explicit agreement. */
export function revealsReligion(category: Category): boolean {
  return category === 'quran';
}

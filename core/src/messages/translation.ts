import type { Locale } from '../locales';

interface PluralCategories extends Record<Locale, string> {
  en: 'one' | 'other';
  tr: 'one' | 'other';
  ar: 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';
}

/** The keys of the English `Source`, with each plural key expanded to the plural categories of `Target`. */
export type Translation<Source, Target extends Locale> = {
  [
    Key in keyof Source as Key extends `${infer Stem}_other` ? `${Stem}_${PluralCategories[Target]}` : Key
  ]: Source[Key] extends string ? string : Translation<Source[Key], Target>;
};

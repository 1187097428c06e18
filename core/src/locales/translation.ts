import type { StatisticsStrings } from './en';

/** Replaces the English `_one` and `_other` keys by one key for each `PluralForm`. */
type TranslatedKey<Key, PluralForm extends string> = Key extends `${infer Name}_${'one' | 'other'}`
  ? `${Name}_${PluralForm}`
  : Key;

/**
 * The English keys in another language. `PluralForm` lists the CLDR categories that the language
 * selects for whole numbers below one million, which covers every count in the statistics.
 */
export type Translation<PluralForm extends Intl.LDMLPluralRule, Source = StatisticsStrings> = {
  [Key in keyof Source as TranslatedKey<Key, PluralForm>]: Source[Key] extends string
    ? string
    : Translation<PluralForm, Source[Key]>;
};

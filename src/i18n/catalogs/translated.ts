/**
 * The keys of the English `Source`. Languages without a singular need the `_one` keys too: Hermes has no
 * `Intl.PluralRules`, and i18next then applies the English rule to every language.
 */
export type Translated<Source> = {
  readonly [Key in keyof Source]: Source[Key] extends string ? string : Translated<Source[Key]>;
};

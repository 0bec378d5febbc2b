type PolishForm = 'one' | 'few' | 'many' | 'other';

/** The keys of an English catalogue, with the four plural forms that Polish needs. */
export type Polish<English> = {
  [
    Key in keyof English as Key extends `${infer Stem}_other`
      ? `${Stem}_${PolishForm}`
      : Key
  ]: English[Key] extends string ? string : Polish<English[Key]>;
};

type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
};

/** Pairs a feature's texts. A German text that is missing or left over fails the type check. */
export function defineTexts<const English>(texts: {
  en: English;
  de: NoInfer<Translation<English>>;
}) {
  return texts;
}

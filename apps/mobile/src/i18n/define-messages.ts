type Translation<Messages> = {
  [Key in keyof Messages]: Messages[Key] extends string ? string : Translation<Messages[Key]>;
};

/** Pairs a namespace's English and French, so that the compiler refuses a missing translation. */
export function defineMessages<const English>(en: English, fr: NoInfer<Translation<English>>) {
  return { en, fr };
}

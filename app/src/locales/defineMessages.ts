type Wording<Messages> = {
  [Key in keyof Messages]: Messages[Key] extends string ? string : Wording<Messages[Key]>;
};

/** Pairs an area's English with its Turkish, which must have exactly the same keys. */
export const defineMessages = <const English>(
  en: English,
  tr: NoInfer<Wording<English>>,
): { en: English; tr: Wording<English> } => ({ en, tr });

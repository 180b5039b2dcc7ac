interface MessageTree {
  [key: string]: string | MessageTree;
}

/** Japanese has no plural forms, so `key_one` and `key_other` become the single message `key`. */
type JapaneseMessages<English> = {
  [Key in keyof English as Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key]: English[Key] extends string
    ? string
    : JapaneseMessages<English[Key]>;
};

interface Messages<English> {
  en: English;
  ja: JapaneseMessages<NoInfer<English>>;
}

/** Declares one namespace in both languages. A key that is missing from either is a type error. */
export function defineMessages<English extends MessageTree>(messages: Messages<English>): Messages<English> {
  return messages;
}

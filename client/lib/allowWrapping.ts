const ZERO_WIDTH_SPACE = "\u200B";

/** Lets an e-mail address or URL wrap before its `@` or a `/`, instead of inside a word. */
export function allowWrapping(text: string): string {
  return text.replace(/@|\/+/g, `${ZERO_WIDTH_SPACE}$&`);
}

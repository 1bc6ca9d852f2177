/** Replaces the spaces in `text` with no-break spaces. */
export function preventWrapping(text: string): string {
  return text.replaceAll(" ", "\u00a0");
}

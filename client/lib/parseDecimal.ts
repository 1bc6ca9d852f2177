const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

/** Parses a number with a decimal comma or point. Returns NaN for any other `text`. */
export function parseDecimal(text: string): number {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText)
    ? Number(trimmedText.replace(",", "."))
    : NaN;
}

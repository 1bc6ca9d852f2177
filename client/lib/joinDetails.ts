/** Joins the present `details` with middle dots. Returns undefined if there are none. */
export function joinDetails(
  details: readonly (string | false | null | undefined)[],
): string | undefined {
  return details.filter(Boolean).join(" · ") || undefined;
}

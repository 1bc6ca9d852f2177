type Detail = string | false | null | undefined;

/** Joins the present `details` with middle dots. Returns undefined if there are none. */
export function joinDetails(details: readonly [string, ...Detail[]]): string;
export function joinDetails(details: readonly Detail[]): string | undefined;
export function joinDetails(details: readonly Detail[]): string | undefined {
  return details.filter(Boolean).join(" · ") || undefined;
}

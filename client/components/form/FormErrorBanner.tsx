import { ErrorBanner } from "@/components/ErrorBanner";
import { getRefusedFields } from "@/lib/formErrors";

interface FormErrorBannerProps {
  error: Error | null;
}

/** Shows a failed submission that `showFieldErrors` cannot put beside a field. */
export function FormErrorBanner({ error }: FormErrorBannerProps) {
  return getRefusedFields(error).length === 0 ? (
    <ErrorBanner error={error} />
  ) : null;
}

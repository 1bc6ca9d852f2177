import { useEffect } from "react";
import { z } from "zod";

import { useAppConfig } from "@/hooks/useAppConfig";
import { useStoredValue } from "@/hooks/useStoredValue";
import { SUPPORT_PHONE_KEY } from "@/lib/storage";

const phoneSchema = z.string().nullable();

/** Returns the support number. Its stored copy outlasts the query cache's expiry and sign-out. */
export function useSupportPhone(): string | null {
  const config = useAppConfig().data;
  const [storedPhone, setStoredPhone, isLoaded] = useStoredValue(
    SUPPORT_PHONE_KEY,
    phoneSchema,
    null,
  );
  const phone = config ? (config.supportPhone ?? null) : storedPhone;

  useEffect(() => {
    if (isLoaded && phone !== storedPhone) setStoredPhone(phone);
  }, [isLoaded, phone, storedPhone, setStoredPhone]);

  return phone;
}

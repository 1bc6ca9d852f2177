import { z } from "zod";

import { i18n } from "@/lib/i18n";

function describeIssue(issue: z.core.$ZodRawIssue): string {
  const { t } = i18n;
  if (issue.input === "") return t("validation.required");

  switch (issue.code) {
    case "invalid_type":
      if (issue.expected === "int") return t("validation.integer");
      return issue.expected === "number"
        ? t("validation.number")
        : t("validation.required");
    case "invalid_format":
      return issue.format === "email"
        ? t("validation.email")
        : t("validation.invalid");
    case "too_small": {
      const limit = Number(issue.minimum);
      if (issue.origin === "string")
        return t("validation.minLength", { count: limit });
      if (issue.origin === "array")
        return t("validation.minItems", { count: limit });
      return t(issue.inclusive ? "validation.minimum" : "validation.above", {
        limit,
      });
    }
    case "too_big": {
      const limit = Number(issue.maximum);
      if (issue.origin === "string")
        return t("validation.maxLength", { count: limit });
      return t("validation.maximum", { limit });
    }
    default:
      return t("validation.invalid");
  }
}

/** Makes every zod schema, the generated ones included, report issues in the driver's words. */
export function configureValidationMessages(): void {
  z.config({ customError: describeIssue });
}

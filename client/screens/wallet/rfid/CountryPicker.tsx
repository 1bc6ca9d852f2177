import { useTranslation } from "react-i18next";

import type { DeliveryCountry } from "@/api/generated";
import { zDeliveryCountry } from "@/api/generated/zod.gen";
import { ChoiceRow } from "@/components/ChoiceRow";
import { RowGroup } from "@/components/RowGroup";

interface CountryPickerProps {
  value: DeliveryCountry;
  onChange: (country: DeliveryCountry) => void;
}

export function CountryPicker(props: CountryPickerProps) {
  const { t, i18n } = useTranslation("wallet");
  const options = zDeliveryCountry.options
    .map((value) => ({ value, label: t(`countries.${value}`) }))
    .sort((first, second) =>
      first.label.localeCompare(second.label, i18n.language),
    );

  return (
    <RowGroup>
      <ChoiceRow
        icon="globe"
        title={t("rfid.order.country")}
        options={options}
        {...props}
      />
    </RowGroup>
  );
}

import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import { useSupportPhone } from "@/hooks/useSupportPhone";
import { createCallUrl } from "@/lib/phoneNumber";

/** Calls the 24/7 line. Renders nothing when the server has no number. */
export function CallSupportRow() {
  const { t } = useTranslation("account");
  const openUrl = useOpenUrl();
  const supportPhone = useSupportPhone();

  if (!supportPhone) return null;

  return (
    <RowGroup>
      <ListRow
        icon="phone"
        title={t("support.needHelp")}
        subtitle={t("support.callHint")}
        onPress={() => openUrl(createCallUrl(supportPhone))}
      />
    </RowGroup>
  );
}

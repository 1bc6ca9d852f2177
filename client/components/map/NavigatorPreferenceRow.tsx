import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { ModalSheet } from "@/components/ModalSheet";
import { RowGroup } from "@/components/RowGroup";
import { useNavigatorChoice } from "@/hooks/useNavigatorChoice";
import type { NavigatorId } from "@/lib/externalNavigators";

/** Shows and changes the external navigator that "Open in…" remembers. */
export function NavigatorPreferenceRow() {
  const { t } = useTranslation("map");
  const { installedIds, chosenId = null, setChosenId } = useNavigatorChoice();
  const [isChoosing, setIsChoosing] = useState(false);

  function getName(navigatorId: NavigatorId | null): string {
    return navigatorId
      ? t(`openIn.navigators.${navigatorId}`)
      : t("openIn.askNextTime");
  }

  return (
    <>
      <ListRow
        icon="navigation"
        tone="info"
        title={t("openIn.preference")}
        subtitle={getName(chosenId)}
        onPress={() => setIsChoosing(true)}
      />
      <ModalSheet
        visible={isChoosing}
        title={t("openIn.preference")}
        onClose={() => setIsChoosing(false)}
      >
        <RowGroup>
          {[...installedIds, null].map((navigatorId) => (
            <ListRow
              key={navigatorId}
              title={getName(navigatorId)}
              isSelected={navigatorId === chosenId}
              onPress={() => {
                setChosenId(navigatorId);
                setIsChoosing(false);
              }}
            />
          ))}
        </RowGroup>
      </ModalSheet>
    </>
  );
}

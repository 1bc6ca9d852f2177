import { type ComponentProps, useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { ListRow } from "@/components/ListRow";
import { ModalSheet } from "@/components/ModalSheet";
import { RowGroup } from "@/components/RowGroup";
import { usePlatform } from "@/context/RuntimeContext";
import { useToast } from "@/context/ToastContext";
import { useNavigatorChoice } from "@/hooks/useNavigatorChoice";
import {
  createHandoff,
  type Itinerary,
  type NavigatorId,
} from "@/lib/externalNavigators";

type ButtonAppearance = Partial<
  Pick<
    ComponentProps<typeof ActionButton>,
    "label" | "icon" | "variant" | "size" | "style"
  >
>;

interface OpenInButtonProps extends ButtonAppearance {
  itinerary: Itinerary;
}

/**
 * Hands `itinerary` to an external navigator. It asks which one the first time, and whenever the
 * remembered one takes fewer stops than `itinerary` has.
 */
export function OpenInButton({ itinerary, ...appearance }: OpenInButtonProps) {
  const { t } = useTranslation("map");
  const { links } = usePlatform();
  const showToast = useToast();
  const { installedIds, chosenId, setChosenId } = useNavigatorChoice();
  const [isChoosing, setIsChoosing] = useState(false);

  function openNavigator(navigatorId: NavigatorId) {
    setIsChoosing(false);
    setChosenId(navigatorId);
    links.openUrl(createHandoff(navigatorId, itinerary).url).catch(() => {
      setChosenId(null);
      showToast(t("openIn.failed"), "danger");
    });
  }

  function handlePress() {
    if (chosenId && !createHandoff(chosenId, itinerary).nextStop)
      openNavigator(chosenId);
    else setIsChoosing(true);
  }

  function describeHandoff(navigatorId: NavigatorId): string | undefined {
    const { nextStop } = createHandoff(navigatorId, itinerary);
    if (nextStop) return t("openIn.nextStopOnly", { name: nextStop.name });
    const count = itinerary.stops.length;
    return count > 0 ? t("openIn.allStops", { count }) : undefined;
  }

  return (
    <>
      <ActionButton
        label={t("openIn.title")}
        icon="external-link"
        variant="secondary"
        onPress={handlePress}
        {...appearance}
      />
      <ModalSheet
        visible={isChoosing}
        title={t("openIn.title")}
        onClose={() => setIsChoosing(false)}
      >
        <RowGroup>
          {installedIds.map((navigatorId) => (
            <ListRow
              key={navigatorId}
              icon={navigatorId === "geo" ? "map" : "navigation"}
              tone="info"
              title={t(`openIn.navigators.${navigatorId}`)}
              subtitle={describeHandoff(navigatorId)}
              onPress={() => openNavigator(navigatorId)}
            />
          ))}
        </RowGroup>
        <AppText variant="detail" color="textMuted" align="center">
          {t("openIn.remembered")}
        </AppText>
      </ModalSheet>
    </>
  );
}

import { useQuery } from "@tanstack/react-query";
import { z } from "zod";

import { usePlatform } from "@/context/RuntimeContext";
import { useStoredValue } from "@/hooks/useStoredValue";
import {
  findNavigators,
  NAVIGATOR_IDS,
  type NavigatorId,
} from "@/lib/externalNavigators";
import { readStoredValue } from "@/lib/storage";
import type { LinkService } from "@/platform/types";

const CHOICE_KEY = "externalNavigator";
const choiceSchema = z.enum(NAVIGATOR_IDS).nullable();

interface NavigatorChoice {
  installedIds: NavigatorId[];
  /** The navigator that the driver chose last, if it is still installed. */
  chosenId: NavigatorId | undefined;
  setChosenId: (navigatorId: NavigatorId | null) => void;
}

/** Returns the navigator that the driver chose last, or else the first that is installed. */
export async function loadNavigatorId(
  links: LinkService,
): Promise<NavigatorId> {
  const storedId = await readStoredValue(CHOICE_KEY, choiceSchema);
  const installedIds = await findNavigators(links.canOpenUrl);
  return (
    installedIds.find((id) => id === storedId) ??
    installedIds[0] ??
    "googleMaps"
  );
}

export function useNavigatorChoice(): NavigatorChoice {
  const { links } = usePlatform();
  const [storedId, setChosenId] = useStoredValue(
    CHOICE_KEY,
    choiceSchema,
    null,
  );
  const { data: installedIds = [] } = useQuery({
    queryKey: ["installedNavigators"],
    queryFn: () => findNavigators(links.canOpenUrl),
    networkMode: "always",
    meta: { persist: false },
  });

  return {
    installedIds,
    chosenId: installedIds.find((id) => id === storedId),
    setChosenId,
  };
}

import { useQuery } from "@tanstack/react-query";
import { z } from "zod";

import { usePlatform } from "@/context/RuntimeContext";
import { useStoredValue } from "@/hooks/useStoredValue";
import {
  findNavigators,
  NAVIGATOR_IDS,
  type NavigatorId,
} from "@/lib/externalNavigators";

const choiceSchema = z.enum(NAVIGATOR_IDS).nullable();

interface NavigatorChoice {
  installedIds: NavigatorId[];
  /** The navigator that the driver chose last, if it is still installed. */
  chosenId: NavigatorId | undefined;
  setChosenId: (navigatorId: NavigatorId | null) => void;
}

export function useNavigatorChoice(): NavigatorChoice {
  const { links } = usePlatform();
  const [storedId, setChosenId] = useStoredValue(
    "externalNavigator",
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

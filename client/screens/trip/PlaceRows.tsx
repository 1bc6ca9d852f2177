import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Place, TripPlace } from "@/api/generated";
import { AppText } from "@/components/AppText";
import type { IconName } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { PlaceSearch } from "@/components/map/PlaceSearch";
import { PressableScale } from "@/components/PressableScale";
import { RowGroup } from "@/components/RowGroup";
import { spacing, type Tone } from "@/constants/theme";
import { usePlatform } from "@/context/RuntimeContext";
import { usePermission } from "@/hooks/usePermission";
import type { TripDraft } from "@/hooks/useTripDraft";
import type { Coordinates } from "@/lib/geography";
import { reportError } from "@/lib/reportError";

import { useTripText } from "./useTripText";

const MAX_WAYPOINT_COUNT = 8;

/** The place that the open search sets. A number is the index of a waypoint. */
type SearchTarget = "origin" | "destination" | number;

interface PlaceRowProps {
  icon: IconName;
  tone: Tone;
  label: string;
  name: string;
  isEmpty?: boolean;
  action?: ReactNode;
  onPress: () => void;
}

function PlaceRow({
  icon,
  tone,
  label,
  name,
  isEmpty,
  action,
  onPress,
}: PlaceRowProps) {
  return (
    <View style={styles.row}>
      <PressableScale
        aria-label={`${label}: ${name}`}
        onPress={onPress}
        style={styles.place}
      >
        <IconTile icon={icon} tone={tone} />
        <View style={styles.fill}>
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
          <AppText
            variant="bodyStrong"
            color={isEmpty ? "accent" : "text"}
            numberOfLines={2}
          >
            {name}
          </AppText>
        </View>
      </PressableScale>
      {action}
    </View>
  );
}

function DeviceLocationRow({ onSelect }: { onSelect: () => void }) {
  const { t } = useTranslation("trip");
  const { links } = usePlatform();
  const permission = usePermission("location");
  const isDenied = permission.state === "denied";

  async function selectLocation() {
    if (isDenied) await links.openSettings();
    else if ((await permission.request()) === "granted") onSelect();
  }

  return (
    <RowGroup>
      <ListRow
        icon="crosshair"
        tone={isDenied ? "warning" : "accent"}
        title={t("yourLocation")}
        subtitle={isDenied ? t("form.locationOff") : undefined}
        onPress={() => void selectLocation().catch(reportError)}
      />
    </RowGroup>
  );
}

interface PlaceRowsProps {
  draft: TripDraft;
  position: Coordinates | undefined;
  onChange: (change: Partial<TripDraft>) => void;
}

/** The origin, waypoints and destination of the Trip form. */
export function PlaceRows({ draft, position, onChange }: PlaceRowsProps) {
  const { t } = useTranslation("trip");
  const { getOriginName, getPlaceName } = useTripText();
  const [target, setTarget] = useState<SearchTarget>();
  const { destination, waypoints } = draft;
  const origin: TripPlace | undefined = draft.origin ?? position;

  function selectPlace({ name, lat, lon }: Place) {
    const place = { name, lat, lon };
    if (typeof target === "number") {
      onChange({
        waypoints: [
          ...waypoints.slice(0, target),
          place,
          ...waypoints.slice(target + 1),
        ],
      });
    } else if (target) {
      onChange({ [target]: place });
    }
  }

  function selectDeviceLocation() {
    setTarget(undefined);
    onChange({ origin: null });
  }

  function getSearchLabel(): string {
    if (typeof target === "number") return t("form.searchWaypoint");
    return t(
      target === "origin" ? "form.searchOrigin" : "form.searchDestination",
    );
  }

  return (
    <>
      <RowGroup>
        <PlaceRow
          icon={draft.origin ? "circle" : "crosshair"}
          tone="accent"
          label={t("form.origin")}
          name={origin ? getOriginName(origin) : t("form.chooseOrigin")}
          isEmpty={!origin}
          action={
            origin &&
            destination && (
              <IconButton
                icon="repeat"
                variant="plain"
                label={t("form.swap")}
                onPress={() =>
                  onChange({
                    origin: destination,
                    destination: origin,
                    waypoints: [...waypoints].reverse(),
                  })
                }
              />
            )
          }
          onPress={() => setTarget("origin")}
        />
        {waypoints.map((waypoint, index) => (
          <PlaceRow
            key={index}
            icon="map-pin"
            tone="neutral"
            label={t("form.waypoint")}
            name={getPlaceName(waypoint)}
            action={
              <IconButton
                icon="x"
                variant="plain"
                label={t("form.removeWaypoint", {
                  name: getPlaceName(waypoint),
                })}
                onPress={() =>
                  onChange({
                    waypoints: waypoints.filter((_, other) => other !== index),
                  })
                }
              />
            }
            onPress={() => setTarget(index)}
          />
        ))}
        <PlaceRow
          icon="flag"
          tone="info"
          label={t("form.destination")}
          name={
            destination
              ? getPlaceName(destination)
              : t("form.chooseDestination")
          }
          isEmpty={!destination}
          action={
            destination &&
            waypoints.length < MAX_WAYPOINT_COUNT && (
              <IconButton
                icon="plus"
                variant="plain"
                label={t("form.addWaypoint")}
                onPress={() => setTarget(waypoints.length)}
              />
            )
          }
          onPress={() => setTarget("destination")}
        />
      </RowGroup>
      <PlaceSearch
        visible={target !== undefined}
        label={getSearchLabel()}
        position={position}
        shortcuts={
          target === "origin" && (
            <DeviceLocationRow onSelect={selectDeviceLocation} />
          )
        }
        onSelect={selectPlace}
        onClose={() => setTarget(undefined)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginRight: -spacing.sm },
  place: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  fill: { flex: 1 },
});

import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { SavedRoute } from "@/api/generated";
import { Banner } from "@/components/Banner";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { SkeletonRows } from "@/components/SkeletonRows";
import { spacing } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useDeleteSavedRoute, useSavedRoutes } from "@/hooks/useSavedRoutes";
import { joinDetails } from "@/lib/joinDetails";

import { useTripText } from "./useTripText";

export function SavedRoutes() {
  const { t } = useTranslation(["trip", "common"]);
  const navigation = useNavigation();
  const { formatDistance, formatDuration } = useFormatter();
  const { getRouteName } = useTripText();
  const isOnline = useIsOnline();
  const { data: routes, isError, isPaused, refetch } = useSavedRoutes();
  const deletion = useDeleteSavedRoute();
  const [routeToDelete, setRouteToDelete] = useState<SavedRoute>();

  function closeDialog() {
    setRouteToDelete(undefined);
    deletion.reset();
  }

  if (!routes) {
    if (isPaused) return null;
    if (!isError) return <SkeletonRows title={t("saved.title")} rowCount={1} />;
    return (
      <Banner
        icon="alert-circle"
        tone="danger"
        message={t("saved.failed")}
        actionLabel={t("common:actions.retry")}
        onAction={() => void refetch()}
      />
    );
  }

  return (
    <>
      <RowGroup title={t("saved.title")}>
        {routes.length === 0 && (
          <ListRow
            icon="bookmark"
            tone="neutral"
            title={t("saved.emptyTitle")}
            subtitle={t("saved.emptyMessage")}
          />
        )}
        {routes.map((route) => (
          <View key={route.id} style={styles.row}>
            <View style={styles.fill}>
              <ListRow
                icon="bookmark"
                title={getRouteName(route.request)}
                subtitle={joinDetails([
                  formatDistance(route.distanceKm),
                  formatDuration(route.durationMin),
                  t("stopCount", { count: route.stops.length }),
                ])}
                trailing={null}
                disabled={!isOnline}
                onPress={() =>
                  navigation.navigate("TripPlan", { request: route.request })
                }
              />
            </View>
            <IconButton
              icon="x"
              variant="plain"
              label={t("saved.delete", { name: getRouteName(route.request) })}
              disabled={!isOnline}
              onPress={() => setRouteToDelete(route)}
            />
          </View>
        ))}
      </RowGroup>
      {routeToDelete && (
        <ConfirmDialog
          visible
          title={t("saved.deleteTitle")}
          message={getRouteName(routeToDelete.request)}
          confirmLabel={t("saved.deleteConfirm")}
          isLoading={deletion.isPending}
          error={deletion.error}
          onConfirm={() =>
            deletion.mutate(
              { path: { id: routeToDelete.id } },
              { onSuccess: closeDialog },
            )
          }
          onCancel={closeDialog}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginRight: -spacing.sm },
  fill: { flex: 1 },
});

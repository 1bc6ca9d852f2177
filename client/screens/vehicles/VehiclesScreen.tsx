import { useTranslation } from "react-i18next";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { GuestState } from "@/components/GuestState";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { OfflineBanner } from "@/components/OfflineBanner";
import { QueryContent } from "@/components/QueryContent";
import { RowGroup } from "@/components/RowGroup";
import { ScreenLayout } from "@/components/ScreenLayout";
import { StateMessage } from "@/components/StateMessage";
import { useAuth } from "@/context/AuthContext";
import { useAppTheme } from "@/context/ThemeContext";
import { useVehicles } from "@/hooks/useVehicles";
import type { StackScreenProps } from "@/navigation/types";

import { useDescribeVehicle } from "./useDescribeVehicle";

export default function VehiclesScreen({
  navigation,
}: StackScreenProps<"Vehicles">) {
  const { t } = useTranslation("vehicles");
  const { colors } = useAppTheme();
  const { isSignedIn } = useAuth();
  const describeVehicle = useDescribeVehicle();
  const query = useVehicles();
  const openEmptyForm = () => navigation.navigate("VehicleForm");

  if (!isSignedIn) {
    return (
      <ScreenLayout>
        <GuestState
          icon="truck"
          title={t("list.guestTitle")}
          message={t("list.guestMessage")}
        />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      onRefresh={query.refetch}
      footer={
        query.data?.length ? (
          <ActionButton
            label={t("list.add")}
            icon="plus"
            onPress={openEmptyForm}
          />
        ) : null
      }
    >
      <QueryContent query={query}>
        {(vehicles) =>
          vehicles.length === 0 ? (
            <StateMessage
              icon="truck"
              title={t("list.emptyTitle")}
              message={t("list.emptyMessage")}
              actionLabel={t("list.add")}
              actionIcon="plus"
              onAction={openEmptyForm}
            />
          ) : (
            <>
              <OfflineBanner />
              <RowGroup>
                {vehicles.map((vehicle) => (
                  <ListRow
                    key={vehicle.id}
                    icon="truck"
                    tone={vehicle.isDefault ? "accent" : "neutral"}
                    title={vehicle.model}
                    subtitle={describeVehicle(vehicle)}
                    trailing={
                      <Icon name="chevron-right" color={colors.textMuted} />
                    }
                    badge={
                      vehicle.isDefault ? (
                        <Badge label={t("list.default")} />
                      ) : undefined
                    }
                    onPress={() =>
                      navigation.navigate("VehicleForm", {
                        vehicleId: vehicle.id,
                      })
                    }
                  />
                ))}
              </RowGroup>
              <AppText variant="detail" color="textMuted" align="center">
                {t("list.defaultHint")}
              </AppText>
            </>
          )
        }
      </QueryContent>
    </ScreenLayout>
  );
}

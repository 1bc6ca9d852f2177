import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { VehicleModel } from "@/api/generated";
import { searchVehicleModelsOptions } from "@/api/generated/@tanstack/react-query.gen";
import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { QueryContent } from "@/components/QueryContent";
import { RowGroup } from "@/components/RowGroup";
import { SkeletonRows } from "@/components/SkeletonRows";
import { StateMessage } from "@/components/StateMessage";
import { TextInputBox } from "@/components/TextInputBox";
import { contentColumn, spacing } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";
import { useFormatter } from "@/hooks/useFormatter";
import { useScreenSize } from "@/hooks/useScreenSize";
import { allowWrapping } from "@/lib/allowWrapping";
import { joinDetails } from "@/lib/joinDetails";
import { preventWrapping } from "@/lib/preventWrapping";

const MAX_QUERY_LENGTH = 100;

interface VehicleCatalogueProps {
  onSelect: (model: VehicleModel) => void;
  onClose: () => void;
}

/** A full-screen search in the vehicle catalogue. */
export function VehicleCatalogue({ onSelect, onClose }: VehicleCatalogueProps) {
  const { t } = useTranslation(["vehicles", "common", "map"]);
  const { colors } = useAppTheme();
  const { formatEnergy, formatPower } = useFormatter();
  const insets = useSafeAreaInsets();
  const { hasLargeText } = useScreenSize();
  const credit = t("catalogue.credit");
  const [text, setText] = useState("");
  const results = useQuery({
    ...searchVehicleModelsOptions({ query: { query: text.trim() } }),
    placeholderData: keepPreviousData,
    gcTime: 60_000,
    meta: { persist: false },
  });

  function describeModel({
    releaseYear,
    batteryKwh,
    maxDcPowerKw,
  }: VehicleModel): string | undefined {
    return joinDetails([
      releaseYear?.toString(),
      formatEnergy(batteryKwh),
      maxDcPowerKw !== null && preventWrapping(formatPower(maxDcPowerKw)),
    ]);
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View
        style={[
          styles.fill,
          { backgroundColor: colors.background, paddingTop: insets.top },
        ]}
      >
        <View style={styles.column}>
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.fill}>
              {t("catalogue.title")}
            </AppText>
            <IconButton
              icon="x"
              label={t("common:actions.close")}
              onPress={onClose}
            />
          </View>
          <TextInputBox
            label={t("catalogue.label")}
            icon="search"
            placeholder={t("catalogue.placeholder")}
            autoCorrect={false}
            autoFocus
            enterKeyHint="search"
            maxLength={MAX_QUERY_LENGTH}
            value={text}
            onChangeText={setText}
          />
        </View>
        <KeyboardAwareScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={[
            styles.column,
            styles.results,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          <QueryContent
            query={{
              ...results,
              data: results.isPaused ? undefined : results.data,
            }}
            skeleton={<SkeletonRows rowCount={6} />}
          >
            {(models) =>
              models.length === 0 ? (
                <StateMessage
                  icon="search"
                  tone="neutral"
                  title={t("catalogue.emptyTitle")}
                  message={t("catalogue.emptyMessage")}
                  actionLabel={t("map:search.clear")}
                  actionIcon="x"
                  onAction={() => setText("")}
                />
              ) : (
                <RowGroup>
                  {models.map((model) => (
                    <ListRow
                      key={model.id}
                      title={model.name}
                      subtitle={describeModel(model)}
                      onPress={() => onSelect(model)}
                    />
                  ))}
                </RowGroup>
              )
            }
          </QueryContent>
          <AppText variant="caption" color="textMuted">
            {hasLargeText ? allowWrapping(credit) : credit}
          </AppText>
        </KeyboardAwareScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    ...contentColumn,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  results: { flexGrow: 1 },
});

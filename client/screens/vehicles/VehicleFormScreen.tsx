import { revalidateLogic, useStore } from "@tanstack/react-form";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type TextInput, View } from "react-native";
import { z } from "zod";

import type { Vehicle, VehicleModel } from "@/api/generated";
import { zVehicleRequest } from "@/api/generated/zod.gen";
import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { Chip } from "@/components/Chip";
import { ChipGroup } from "@/components/ChipGroup";
import { DiscardGuard } from "@/components/DiscardGuard";
import { getFirstError } from "@/components/form/formContext";
import { FormErrorBanner } from "@/components/form/FormErrorBanner";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { ScreenLayout } from "@/components/ScreenLayout";
import { useToast } from "@/context/ToastContext";
import { useAppForm } from "@/hooks/useAppForm";
import { useFormatter } from "@/hooks/useFormatter";
import { useOfflineReason } from "@/hooks/useOfflineReason";
import {
  useDeleteVehicle,
  useSaveVehicle,
  useVehicles,
} from "@/hooks/useVehicles";
import { showFieldErrors } from "@/lib/formErrors";
import { SELECTABLE_CONNECTOR_TYPES, toggleItem } from "@/lib/stationFilters";
import type { StackScreenProps } from "@/navigation/types";

import { VehicleActions } from "./VehicleActions";
import { VehicleCatalogue } from "./VehicleCatalogue";

/** The request's rules. An empty decimal field holds NaN, which for the power means "unknown". */
const formSchema = zVehicleRequest.extend({
  model: z.string().trim().pipe(zVehicleRequest.shape.model),
  modelId: z.string().nullable(),
  maxDcPowerKw: z
    .custom<number>()
    .transform((powerKw): number | null | undefined =>
      Number.isNaN(powerKw) ? null : powerKw,
    )
    .pipe(zVehicleRequest.shape.maxDcPowerKw),
});

function createFormValues(
  vehicle: Vehicle | undefined,
): z.input<typeof formSchema> {
  return {
    model: vehicle?.model ?? "",
    modelId: vehicle?.modelId ?? null,
    batteryKwh: vehicle?.batteryKwh ?? NaN,
    consumptionKwhPer100km: vehicle?.consumptionKwhPer100km ?? NaN,
    connectorTypes: vehicle?.connectorTypes ?? ["Type2", "CCS"],
    maxDcPowerKw: vehicle?.maxDcPowerKw ?? NaN,
  };
}

export default function VehicleFormScreen({
  navigation,
  route,
}: StackScreenProps<"VehicleForm">) {
  const { t } = useTranslation(["vehicles", "common", "station"]);
  const { formatPower } = useFormatter();
  const showToast = useToast();
  const offlineReason = useOfflineReason();
  const vehicleId = route.params?.vehicleId;
  const vehicle = useVehicles().data?.find(({ id }) => id === vehicleId);
  const save = useSaveVehicle(vehicleId);
  const deletion = useDeleteVehicle();
  const batteryInputRef = useRef<TextInput>(null);
  const [isSearching, setIsSearching] = useState(false);
  const [defaultValues] = useState(() => createFormValues(vehicle));
  const form = useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: formSchema },
    onSubmit: ({ value, formApi }) =>
      save.mutate(formSchema.parse(value), {
        onSuccess: () => showToast(t("form.saved")),
        onError: (error) => showFieldErrors(formApi, error),
      }),
  });
  const isUnchanged = useStore(form.store, (state) => state.isDefaultValue);
  const catalogueDcPowerKw = useStore(form.store, ({ values }) =>
    values.modelId ? values.maxDcPowerKw : NaN,
  );
  const hasCatalogueCurve = !Number.isNaN(catalogueDcPowerKw);
  const isFinished = save.isSuccess || deletion.isSuccess;

  // The guard must be released by a render before the screen can close.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  function fillFromModel(model: VehicleModel) {
    setIsSearching(false);
    form.setFieldValue("model", model.name);
    form.setFieldValue("modelId", model.id);
    form.setFieldValue("batteryKwh", model.batteryKwh);
    form.setFieldValue("consumptionKwhPer100km", model.consumptionKwhPer100km);
    form.setFieldValue("connectorTypes", model.connectorTypes);
    form.setFieldValue("maxDcPowerKw", model.maxDcPowerKw ?? NaN);
  }

  return (
    <ScreenLayout
      footer={
        <ActionButton
          label={t("common:actions.save")}
          isLoading={save.isPending}
          disabledReason={offlineReason}
          onPress={form.handleSubmit}
        />
      }
    >
      <FormErrorBanner error={save.error} />
      <RowGroup>
        <ListRow
          icon="search"
          title={t("form.findModel")}
          subtitle={t("form.findModelHint")}
          onPress={() => setIsSearching(true)}
        />
        {hasCatalogueCurve && (
          <ListRow
            icon="activity"
            tone="info"
            title={t("form.curve")}
            subtitle={t("form.curveHint", {
              power: formatPower(catalogueDcPowerKw),
            })}
            trailing={
              <IconButton
                icon="x"
                variant="plain"
                label={t("form.removeCurve")}
                onPress={() => form.setFieldValue("modelId", null)}
              />
            }
          />
        )}
      </RowGroup>
      <form.AppField name="model">
        {(field) => (
          <field.TextField
            label={t("form.model")}
            icon="tag"
            placeholder={t("form.modelPlaceholder")}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="next"
            onSubmitEditing={() => batteryInputRef.current?.focus()}
          />
        )}
      </form.AppField>
      <form.AppField name="batteryKwh">
        {(field) => (
          <field.DecimalField
            ref={batteryInputRef}
            label={t("form.battery")}
            icon="battery"
            unit={t("form.batteryUnit")}
          />
        )}
      </form.AppField>
      <form.AppField name="consumptionKwhPer100km">
        {(field) => (
          <field.DecimalField
            label={t("form.consumption")}
            icon="trending-down"
            unit={t("form.consumptionUnit")}
            hint={t("form.consumptionHint")}
          />
        )}
      </form.AppField>
      {!hasCatalogueCurve && (
        <form.AppField name="maxDcPowerKw">
          {(field) => (
            <field.DecimalField
              label={t("form.maxDcPower")}
              icon="zap"
              unit={t("form.maxDcPowerUnit")}
              hint={t("form.maxDcPowerHint")}
            />
          )}
        </form.AppField>
      )}
      <form.Field name="connectorTypes">
        {(field) => (
          <View>
            <ChipGroup title={t("form.connectors")}>
              {SELECTABLE_CONNECTOR_TYPES.map((type) => (
                <Chip
                  key={type}
                  label={t(`station:connectorTypes.${type}`)}
                  isSelected={field.state.value.includes(type)}
                  onPress={() =>
                    field.handleChange((types) => toggleItem(types, type))
                  }
                />
              ))}
            </ChipGroup>
            {!field.state.meta.isValid && (
              <AppText role="alert" variant="detail" color="danger">
                {getFirstError(field.state)}
              </AppText>
            )}
          </View>
        )}
      </form.Field>
      {vehicle && <VehicleActions vehicle={vehicle} deletion={deletion} />}
      {isSearching && (
        <VehicleCatalogue
          onSelect={fillFromModel}
          onClose={() => setIsSearching(false)}
        />
      )}
      <DiscardGuard hasUnsavedInput={!isUnchanged && !isFinished} />
    </ScreenLayout>
  );
}

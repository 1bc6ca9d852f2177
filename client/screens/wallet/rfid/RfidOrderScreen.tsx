import { revalidateLogic, useStore } from "@tanstack/react-form";
import { useLocales } from "expo-localization";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import type { CreateRfidOrderRequest } from "@/api/generated";
import {
  zCreateRfidOrderRequest,
  zDeliveryCountry,
} from "@/api/generated/zod.gen";
import { ActionButton } from "@/components/ActionButton";
import { DiscardGuard } from "@/components/DiscardGuard";
import { Footnote } from "@/components/Footnote";
import { FormErrorBanner } from "@/components/form/FormErrorBanner";
import { ScreenLayout } from "@/components/ScreenLayout";
import { useToast } from "@/context/ToastContext";
import { useAccount } from "@/hooks/useAccount";
import { useAppForm } from "@/hooks/useAppForm";
import { useOfflineReason } from "@/hooks/useOfflineReason";
import { useCreateRfidOrder } from "@/hooks/useRfidOrders";
import { clearFieldErrors, showFieldErrors } from "@/lib/formErrors";
import type { StackScreenProps } from "@/navigation/types";
import { CountryPicker } from "@/screens/wallet/rfid/CountryPicker";
import { FormatPicker } from "@/screens/wallet/rfid/FormatPicker";

const NEXT_FIELD_PROPS = {
  returnKeyType: "next",
  submitBehavior: "submit",
} as const;

function useInitialOrder(): CreateRfidOrderRequest {
  const [{ regionCode }] = useLocales();
  const { data: user } = useAccount();
  const [order] = useState<CreateRfidOrderRequest>({
    format: "keyfob",
    address: {
      name: user?.displayName ?? "",
      street: "",
      postalCode: "",
      city: "",
      country: zDeliveryCountry.catch("DE").parse(regionCode),
    },
  });
  return order;
}

export default function RfidOrderScreen({
  navigation,
}: StackScreenProps<"RfidOrder">) {
  const { t } = useTranslation("wallet");
  const showToast = useToast();
  const offlineReason = useOfflineReason();
  const streetInput = useRef<TextInput>(null);
  const postalCodeInput = useRef<TextInput>(null);
  const cityInput = useRef<TextInput>(null);
  const createOrder = useCreateRfidOrder();
  const form = useAppForm({
    defaultValues: useInitialOrder(),
    validationLogic: revalidateLogic(),
    validators: { onDynamic: zCreateRfidOrderRequest },
    onSubmit: ({ value, formApi }) =>
      createOrder.mutate(
        { body: value },
        {
          onSuccess: () => showToast(t("rfid.order.placed")),
          onError: (error) => showFieldErrors(formApi, error),
        },
      ),
  });
  const format = useStore(form.store, (state) => state.values.format);
  const hasTypedAddress = useStore(form.store, ({ values: { address } }) =>
    Boolean(address.street || address.postalCode || address.city),
  );

  // The guard must be released by a render before the screen can close.
  useEffect(() => {
    if (createOrder.isSuccess) navigation.popTo("RfidTokens");
  }, [createOrder.isSuccess, navigation]);

  return (
    <ScreenLayout
      footer={
        <>
          <FormErrorBanner error={createOrder.error} />
          <ActionButton
            label={t(`rfid.order.submit.${format}`)}
            isLoading={createOrder.isPending}
            disabledReason={offlineReason}
            onPress={form.handleSubmit}
          />
        </>
      }
    >
      <FormatPicker
        value={format}
        onChange={(value) => form.setFieldValue("format", value)}
      />
      <Footnote icon="truck" text={t("rfid.order.terms")} />
      <form.Field
        name="address.country"
        listeners={{ onChange: () => clearFieldErrors(form) }}
      >
        {(field) => (
          <CountryPicker
            value={field.state.value}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
      <form.AppField name="address.name">
        {(field) => (
          <field.TextField
            {...NEXT_FIELD_PROPS}
            label={t("rfid.order.name")}
            icon="user"
            autoCapitalize="words"
            autoComplete="name"
            onSubmitEditing={() => streetInput.current?.focus()}
          />
        )}
      </form.AppField>
      <form.AppField name="address.street">
        {(field) => (
          <field.TextField
            {...NEXT_FIELD_PROPS}
            ref={streetInput}
            label={t("rfid.order.street")}
            icon="home"
            autoCapitalize="words"
            autoComplete="street-address"
            onSubmitEditing={() => postalCodeInput.current?.focus()}
          />
        )}
      </form.AppField>
      <form.AppField name="address.postalCode">
        {(field) => (
          <field.TextField
            {...NEXT_FIELD_PROPS}
            ref={postalCodeInput}
            label={t("rfid.order.postalCode")}
            icon="hash"
            autoCapitalize="characters"
            autoComplete="postal-code"
            autoCorrect={false}
            onSubmitEditing={() => cityInput.current?.focus()}
          />
        )}
      </form.AppField>
      <form.AppField name="address.city">
        {(field) => (
          <field.TextField
            ref={cityInput}
            label={t("rfid.order.city")}
            icon="map-pin"
            autoCapitalize="words"
            autoComplete="postal-address-locality"
            textContentType="addressCity"
            returnKeyType="done"
          />
        )}
      </form.AppField>
      <DiscardGuard
        hasUnsavedInput={hasTypedAddress && !createOrder.isSuccess}
      />
    </ScreenLayout>
  );
}

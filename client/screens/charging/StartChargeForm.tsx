import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { getErrorCode } from "@/api/errors";
import type { ChargeQuote, PaymentMethod, SessionLimit } from "@/api/generated";
import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { ErrorBanner } from "@/components/ErrorBanner";
import { Footnote } from "@/components/Footnote";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { ScreenLayout } from "@/components/ScreenLayout";
import { useFormatter } from "@/hooks/useFormatter";
import { useOfflineReason } from "@/hooks/useOfflineReason";
import { usePermission } from "@/hooks/usePermission";
import { useScreenSize } from "@/hooks/useScreenSize";
import { useActiveSession, useStartSession } from "@/hooks/useSessions";
import { useVehicles } from "@/hooks/useVehicles";
import { formatCardName } from "@/lib/cards";
import { reportError } from "@/lib/reportError";
import { LimitRow } from "@/screens/charging/LimitRow";
import { QuoteSummary } from "@/screens/charging/QuoteSummary";
import { useOpenWallet } from "@/screens/charging/useOpenWallet";
import { useOwnPriceParts } from "@/screens/charging/useOwnPriceParts";
import { VehicleRow } from "@/screens/charging/VehicleRow";
import { CardPickerSheet } from "@/screens/wallet/cards/CardPickerSheet";

const PRICE_FIELDS = ["pricePerKwh", "pricePerMin", "discountPct"] as const;

interface StartChargeFormProps {
  quote: ChargeQuote;
  cards: PaymentMethod[];
  defaultCard: PaymentMethod;
  /** Loads the current price. The driver cannot confirm while `isQuoteLoading`. */
  reloadQuote: () => void;
  isQuoteLoading: boolean;
}

export function StartChargeForm({
  quote,
  cards,
  defaultCard,
  reloadQuote,
  isQuoteLoading,
}: StartChargeFormProps) {
  const { t } = useTranslation(["charging", "wallet"]);
  const { formatMoney } = useFormatter();
  const navigation = useNavigation();
  const openWallet = useOpenWallet();
  const offlineReason = useOfflineReason();
  const { isShort } = useScreenSize();
  const activeSession = useActiveSession();
  const start = useStartSession();
  const notifications = usePermission("notifications");
  const { data: vehicles = [] } = useVehicles();
  const [selectedVehicleId, setSelectedVehicleId] = useState<string>();
  const [selectedCardId, setSelectedCardId] = useState<string>();
  const [isPickingCard, setIsPickingCard] = useState(false);
  const [limit, setLimit] = useState<SessionLimit>({});
  const card = cards.find(({ id }) => id === selectedCardId) ?? defaultCard;
  const vehicle = vehicles.find(({ id, isDefault }) =>
    selectedVehicleId ? id === selectedVehicleId : isDefault,
  );
  const isCardRefused = getErrorCode(start.error) === "payment_refused";
  const ownPriceParts = useOwnPriceParts(quote.price);
  const refusedPrice =
    getErrorCode(start.error) === "price_changed" &&
    start.variables?.confirmedPrice;
  const isNewPriceLoaded =
    refusedPrice &&
    PRICE_FIELDS.some((field) => refusedPrice[field] !== quote.price[field]);
  const isStarting = start.isPending || start.isSuccess;

  function openSession(sessionId: string) {
    navigation.dispatch(StackActions.replace("ActiveCharging", { sessionId }));
  }

  function handleStart() {
    const { pricePerKwh, pricePerMin, discountPct } = quote.price;
    const confirmedPrice = { pricePerKwh, pricePerMin, discountPct };
    start.mutate(
      {
        connectorId: quote.connectorId,
        paymentMethodId: card.id,
        vehicleId: vehicle?.id,
        confirmedPrice,
        limit,
      },
      {
        onSuccess(session) {
          openSession(session.id);
          // The server sends a notification when the charge ends or fails.
          if (notifications.state === "undetermined")
            notifications.request().catch(reportError);
        },
        onError(error) {
          if (getErrorCode(error) === "payment_refused") setIsPickingCard(true);
          if (getErrorCode(error) === "price_changed") reloadQuote();
        },
      },
    );
  }

  function handleCardSelected(paymentMethodId: string) {
    start.reset();
    setSelectedCardId(paymentMethodId);
    setIsPickingCard(false);
  }

  function renderFooter() {
    if (activeSession && !isStarting) {
      return (
        <>
          <Banner
            icon="zap"
            tone="info"
            message={t("start.alreadyCharging", {
              stationName: activeSession.location.stationName,
            })}
          />
          <ActionButton
            label={t("start.viewCharge")}
            onPress={() => openSession(activeSession.id)}
          />
        </>
      );
    }
    if (getErrorCode(start.error) === "balance_outstanding") {
      return (
        <>
          <ErrorBanner error={start.error} />
          <ActionButton
            label={t("start.openWallet")}
            icon="credit-card"
            onPress={openWallet}
          />
        </>
      );
    }
    return (
      <>
        {isNewPriceLoaded ? (
          <Banner
            icon="alert-circle"
            message={t("start.newPrice", { price: ownPriceParts.join(" + ") })}
          />
        ) : (
          <ErrorBanner error={start.error} />
        )}
        {isShort && !start.error && !offlineReason && (
          <AppText variant="caption" color="textMuted" align="center">
            {t("start.holdSummary", {
              amount: formatMoney(quote.preauthorisationEur),
              card: formatCardName(card),
            })}
          </AppText>
        )}
        <ActionButton
          label={t("start.submit")}
          icon="zap"
          isLoading={isStarting || isQuoteLoading}
          disabledReason={
            quote.pointStatus === "out_of_service"
              ? t("errors.point_out_of_service")
              : offlineReason
          }
          onPress={handleStart}
        />
      </>
    );
  }

  return (
    <ScreenLayout footer={renderFooter()}>
      <QuoteSummary quote={quote} />
      <RowGroup title={t("start.payWith")}>
        <ListRow
          icon="credit-card"
          tone={isCardRefused ? "danger" : "info"}
          title={formatCardName(card)}
          subtitle={card.isDefault ? t("wallet:cards.default") : undefined}
          onPress={() => setIsPickingCard(true)}
        />
        {vehicle && (
          <VehicleRow
            vehicle={vehicle}
            vehicles={vehicles}
            connectorType={quote.location.connectorType}
            onSelect={setSelectedVehicleId}
          />
        )}
        <LimitRow
          limit={limit}
          canLimitBattery={quote.location.currentType === "DC"}
          onChange={setLimit}
        />
      </RowGroup>
      <Footnote
        icon="shield"
        text={t("start.reservation", {
          amount: formatMoney(quote.preauthorisationEur),
        })}
      />
      <CardPickerSheet
        visible={isPickingCard}
        cards={cards}
        selectedId={card.id}
        refusedId={isCardRefused ? card.id : undefined}
        onSelect={handleCardSelected}
        onClose={() => setIsPickingCard(false)}
      />
    </ScreenLayout>
  );
}

import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Receipt, Session } from "@/api/generated";
import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { IconTile } from "@/components/IconTile";
import { OfflineBanner } from "@/components/OfflineBanner";
import { ScreenLayout } from "@/components/ScreenLayout";
import { Skeleton } from "@/components/Skeleton";
import { SkeletonRows } from "@/components/SkeletonRows";
import { type ValueTile, ValueTiles } from "@/components/ValueTiles";
import { radii, spacing } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSession } from "@/hooks/useSessions";
import { useShareReceipt } from "@/hooks/useWallet";
import { preventWrapping } from "@/lib/preventWrapping";
import type { StackScreenProps } from "@/navigation/types";
import { FailedSession } from "@/screens/charging/FailedSession";
import { PaymentCard } from "@/screens/charging/PaymentCard";
import { ReceiptLines } from "@/screens/charging/ReceiptLines";
import { SessionContent } from "@/screens/charging/SessionContent";
import { useOpenWallet } from "@/screens/charging/useOpenWallet";

interface ReceiptDetailsProps {
  session: Session;
  receipt: Receipt;
}

function ReceiptDetails({ session, receipt }: ReceiptDetailsProps) {
  const { t } = useTranslation("charging");
  const {
    formatDateTime,
    formatDuration,
    formatEnergy,
    formatMoney,
    formatPercent,
  } = useFormatter();
  const navigation = useNavigation();
  const openWallet = useOpenWallet();
  const isOnline = useIsOnline();
  const share = useShareReceipt(session.id, receipt.number);
  const { startSocPct, carSocPct } = session;
  const { seller } = receipt;
  const hasFailed = session.state === "failed";
  const isUnpaid = session.payment.status === "outstanding";
  const outcomeIcon = hasFailed ? "zap-off" : "check";
  const tiles: ValueTile[] = [
    { value: formatEnergy(receipt.kwh), label: t("energy") },
    {
      value: formatDuration(receipt.durationSeconds / 60),
      label: t("receipt.duration"),
    },
  ];
  if (startSocPct !== null && carSocPct !== null) {
    tiles.push({
      value: `${startSocPct} → ${formatPercent(carSocPct)}`,
      label: t("battery"),
    });
  }

  return (
    <ScreenLayout
      secondaryAction={
        <ActionButton
          label={t("receipt.share")}
          icon="share"
          variant="secondary"
          disabled={!isOnline}
          isLoading={share.isPending}
          onPress={share.mutate}
        />
      }
      footer={
        isUnpaid ? (
          <ActionButton
            label={t("start.openWallet")}
            icon="credit-card"
            onPress={openWallet}
          />
        ) : (
          <ActionButton
            label={t("receipt.openHistory")}
            onPress={() => navigation.dispatch(StackActions.popTo("History"))}
          />
        )
      }
    >
      <OfflineBanner message={t("receipt.offline")} />
      <View style={styles.summary}>
        <IconTile
          icon={isUnpaid ? "alert-circle" : outcomeIcon}
          tone={hasFailed || isUnpaid ? "warning" : "accent"}
          size={64}
        />
        <AppText variant="amount">{formatMoney(receipt.totalEur)}</AppText>
        {isUnpaid && (
          <AppText variant="bodyStrong" color="danger" align="center">
            {t("balance.title", {
              ns: "wallet",
              amount: formatMoney(session.payment.outstandingEur),
            })}
          </AppText>
        )}
        <AppText color="textMuted" align="center">
          {`${session.location.stationName} · ${preventWrapping(formatDateTime(session.startedAt))}`}
        </AppText>
      </View>
      {hasFailed && <Banner icon="info" message={t("receipt.failedNote")} />}
      {receipt.replacesNumber !== null && (
        <Banner
          icon="edit-3"
          tone="info"
          message={t("receipt.corrected", { number: receipt.replacesNumber })}
        />
      )}
      <ValueTiles tiles={tiles} />
      <ReceiptLines receipt={receipt} planName={session.price.planName} />
      <PaymentCard payment={session.payment} />
      <AppText variant="caption" color="textMuted" align="center">
        {t("receipt.legal", { number: receipt.number, ...seller })}
      </AppText>
    </ScreenLayout>
  );
}

function ReceiptSkeleton() {
  return (
    <>
      <View style={[styles.summary, styles.skeletonSummary]}>
        <Skeleton width={64} height={64} radius={radii.card} />
        <Skeleton width={160} height={40} />
        <Skeleton width={200} height={16} />
      </View>
      <Skeleton height={66} radius={radii.card} />
      <Skeleton height={160} radius={radii.card} />
      <SkeletonRows rowCount={1} />
    </>
  );
}

export default function ReceiptScreen({ route }: StackScreenProps<"Receipt">) {
  return (
    <SessionContent
      query={useSession(route.params.sessionId)}
      skeleton={<ReceiptSkeleton />}
    >
      {(session) =>
        session.receipt ? (
          <ReceiptDetails session={session} receipt={session.receipt} />
        ) : (
          <FailedSession session={session} />
        )
      }
    </SessionContent>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: "center", gap: spacing.xs, paddingBottom: spacing.sm },
  skeletonSummary: { gap: spacing.md },
});

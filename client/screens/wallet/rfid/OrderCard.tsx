import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { RfidOrder } from "@/api/generated";
import { zRfidOrderStatus } from "@/api/generated/zod.gen";
import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { Surface } from "@/components/Surface";
import { radii, spacing } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";
import { useFormatter } from "@/hooks/useFormatter";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useBlockRfidToken } from "@/hooks/useRfidOrders";
import { useScreenSize } from "@/hooks/useScreenSize";
import { preventWrapping } from "@/lib/preventWrapping";
import { ActivationSheet } from "@/screens/wallet/rfid/ActivationSheet";
import { OrderStatusBadge } from "@/screens/wallet/rfid/OrderStatusBadge";
import { TokenPicture } from "@/screens/wallet/rfid/TokenPicture";

interface OrderProps {
  order: RfidOrder;
}

function DeliveryProgress({ order }: OrderProps) {
  const { t } = useTranslation("wallet");
  const { isNarrow } = useScreenSize();
  const { colors } = useAppTheme();
  const reachedIndex = zRfidOrderStatus.options.indexOf(order.status);

  return (
    <View aria-hidden style={styles.progress}>
      {zRfidOrderStatus.options.map((status, index) => (
        <View key={status} style={styles.step}>
          <View
            style={[
              styles.bar,
              {
                backgroundColor:
                  index <= reachedIndex ? colors.accent : colors.border,
              },
            ]}
          />
          {!isNarrow && (
            <AppText
              variant="caption"
              color={index === reachedIndex ? "text" : "textMuted"}
            >
              {t(`rfid.statuses.${status}`)}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

/** Blocking an order that has not shipped withdraws it. */
function BlockButton({ order }: OrderProps) {
  const { t } = useTranslation("wallet");
  const isOnline = useIsOnline();
  const block = useBlockRfidToken();
  const [isConfirming, setIsConfirming] = useState(false);
  const action = order.status === "ordered" ? "withdraw" : "block";

  function closeDialog() {
    block.reset();
    setIsConfirming(false);
  }

  return (
    <>
      <ActionButton
        label={t(`rfid.${action}.action`)}
        variant="secondary"
        size="compact"
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
        style={styles.action}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t(`rfid.${action}.title`)}
        message={t(`rfid.${action}.message`)}
        confirmLabel={t(`rfid.${action}.confirm`)}
        cancelLabel={t("rfid.keep")}
        isLoading={block.isPending}
        error={block.error}
        onConfirm={() => block.mutate({ path: { id: order.id } })}
        onCancel={closeDialog}
      />
    </>
  );
}

export function OrderCard({ order }: OrderProps) {
  const { t } = useTranslation("wallet");
  const { formatDate } = useFormatter();
  const isOnline = useIsOnline();
  const [isActivating, setIsActivating] = useState(false);
  const { street, postalCode, city } = order.address;
  const isBlocked = order.blockedAt !== null;

  return (
    <Surface style={styles.card}>
      <View style={styles.header}>
        <View style={isBlocked && styles.blocked}>
          <TokenPicture format={order.format} width={60} />
        </View>
        <View style={styles.texts}>
          <AppText
            variant="subheading"
            color={isBlocked ? "textMuted" : "text"}
          >
            {t(`rfid.formats.${order.format}`)}
          </AppText>
          <AppText variant="detail" color="textMuted">
            {order.tokenUid ??
              t("rfid.orderedOn", {
                date: preventWrapping(formatDate(order.createdAt)),
              })}
          </AppText>
        </View>
        <OrderStatusBadge order={order} />
      </View>
      {!isBlocked && (
        <>
          {order.status !== "activated" && <DeliveryProgress order={order} />}
          <AppText variant="detail" color="textMuted">
            {t(`rfid.statusNotes.${order.status}`, {
              address: `${street}, ${postalCode} ${city}`,
            })}
          </AppText>
          <View style={styles.actions}>
            {(order.status === "shipped" || order.status === "delivered") && (
              <ActionButton
                label={t("rfid.activation.action")}
                size="compact"
                disabled={!isOnline}
                onPress={() => setIsActivating(true)}
                style={styles.action}
              />
            )}
            <BlockButton order={order} />
          </View>
        </>
      )}
      {isActivating && (
        <ActivationSheet order={order} onClose={() => setIsActivating(false)} />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
  progress: { flexDirection: "row", gap: spacing.xs },
  step: { flex: 1, gap: spacing.xs },
  blocked: { opacity: 0.4 },
  bar: { height: 4, borderRadius: radii.full },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
});

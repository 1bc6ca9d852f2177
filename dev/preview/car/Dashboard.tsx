import Feather from "@expo/vector-icons/Feather";
import { useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import {
  Image,
  Pressable,
  ScrollView,
  StyleSheet,
  Text,
  useColorScheme,
  View,
} from "react-native";

import {
  fontFamilies,
  type Palette,
  palettes,
  radii,
  spacing,
} from "@/constants/theme";
import { ROW_ICONS } from "@/platform/car/rowIcons";
import type {
  CarInformationTemplate,
  CarListRow,
  CarRow,
} from "@/platform/car/types";

import { getTemplates, sendCommand, subscribeToTemplates } from "./previewCar";

const APP_ICON = require("../../../assets/icon.png");

/** A car switches between day and night itself. Here the browser's colour scheme does. */
function useDashboardTheme() {
  const colors = palettes[useColorScheme() === "light" ? "light" : "dark"];
  return { colors, styles: createStyles(colors) };
}

function RowContent({ title, detail, icon }: CarRow) {
  const { colors, styles } = useDashboardTheme();

  return (
    <>
      {icon && (
        <Image
          source={ROW_ICONS[icon].image}
          tintColor={colors[ROW_ICONS[icon].colorName]}
          style={styles.icon}
        />
      )}
      <View style={styles.fill}>
        <Text numberOfLines={1} style={styles.label}>
          {title}
        </Text>
        {detail !== undefined && <Text style={styles.detail}>{detail}</Text>}
      </View>
    </>
  );
}

function ListRow({ command, ...row }: CarListRow) {
  const { colors, styles } = useDashboardTheme();

  if (!command)
    return (
      <View style={styles.row}>
        <RowContent {...row} />
      </View>
    );

  return (
    <Pressable
      role="button"
      onPress={() => sendCommand(command)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <RowContent {...row} />
      {command.type !== "refresh" && (
        <Feather name="chevron-right" size={26} color={colors.textMuted} />
      )}
    </Pressable>
  );
}

function Information({ rows, actions }: CarInformationTemplate) {
  const { styles } = useDashboardTheme();

  return (
    <>
      <ScrollView>
        {rows
          .filter((row) => row !== undefined)
          .map((row, index) => (
            <ListRow key={index} {...row} />
          ))}
      </ScrollView>
      <View style={styles.actions}>
        {actions
          .filter((action) => action !== undefined)
          .map(({ label, command, isPrimary }) => (
            <Pressable
              key={label}
              role="button"
              onPress={() => sendCommand(command)}
              style={({ pressed }) => [
                styles.action,
                isPrimary && styles.primaryAction,
                pressed && styles.pressed,
              ]}
            >
              <Text style={[styles.label, isPrimary && styles.primaryLabel]}>
                {label}
              </Text>
            </Pressable>
          ))}
      </View>
    </>
  );
}

/** Draws the topmost template on a head unit of 800 by 480, as CarPlay or Android Auto would. */
export function Dashboard() {
  const { t } = useTranslation();
  const { colors, styles } = useDashboardTheme();
  const templates = useSyncExternalStore(subscribeToTemplates, getTemplates);
  const template = templates.at(-1);

  return (
    <View style={styles.page}>
      {/* A phone bundles the icons, but a browser cannot fetch them once it is offline. */}
      {Object.entries(ROW_ICONS).map(([name, { image }]) => (
        <Image key={name} source={image} style={styles.preloadedIcon} />
      ))}
      <View style={styles.headUnit}>
        <View style={styles.dock}>
          <Image source={APP_ICON} style={styles.appIcon} />
          <Feather name="grid" size={28} color={colors.textMuted} />
        </View>
        <View style={styles.content}>
          <View style={styles.header}>
            {templates.length > 1 && (
              <Pressable
                role="button"
                aria-label={t("actions.back")}
                onPress={() => sendCommand({ type: "back" })}
                style={styles.backButton}
              >
                <Feather name="chevron-left" size={28} color={colors.text} />
              </Pressable>
            )}
            <Text role="heading" numberOfLines={1} style={styles.title}>
              {template?.title}
            </Text>
          </View>
          {template?.kind === "list" && (
            <ScrollView key={template.title}>
              {template.rows.map((row, index) => (
                <ListRow key={index} {...row} />
              ))}
            </ScrollView>
          )}
          {template?.kind === "information" && <Information {...template} />}
        </View>
      </View>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    page: {
      flex: 1,
      alignItems: "center",
      justifyContent: "center",
      backgroundColor: "black",
    },
    headUnit: {
      width: 800,
      height: 480,
      flexDirection: "row",
      overflow: "hidden",
      borderRadius: radii.sheet,
      backgroundColor: colors.background,
    },
    dock: {
      alignItems: "center",
      justifyContent: "space-between",
      padding: spacing.lg,
      backgroundColor: colors.surface,
    },
    appIcon: { width: 52, height: 52, borderRadius: radii.tile },
    content: { flex: 1, paddingHorizontal: spacing.xl },
    header: {
      height: 72,
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.lg,
    },
    backButton: {
      padding: spacing.sm,
      borderRadius: radii.full,
      backgroundColor: colors.surfaceRaised,
    },
    title: { fontFamily: fontFamilies.bold, fontSize: 26, color: colors.text },
    label: {
      fontFamily: fontFamilies.semiBold,
      fontSize: 21,
      color: colors.text,
    },
    detail: {
      fontFamily: fontFamilies.regular,
      fontSize: 18,
      color: colors.textMuted,
    },
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.lg,
      paddingVertical: spacing.md,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
    icon: { width: 40, height: 40 },
    preloadedIcon: { position: "absolute", opacity: 0 },
    fill: { flex: 1 },
    actions: {
      flexDirection: "row",
      gap: spacing.lg,
      marginVertical: spacing.lg,
    },
    action: {
      flex: 1,
      alignItems: "center",
      padding: spacing.lg,
      borderRadius: radii.full,
      backgroundColor: colors.surfaceRaised,
    },
    primaryAction: { backgroundColor: colors.accent },
    primaryLabel: { color: colors.onAccent },
    pressed: { opacity: 0.7 },
  });

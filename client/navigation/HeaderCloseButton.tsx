import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/IconButton";

interface HeaderCloseButtonProps {
  icon?: "x" | "chevron-down";
}

export function HeaderCloseButton({ icon = "x" }: HeaderCloseButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon={icon}
      variant="plain"
      label={t("actions.close")}
      onPress={navigation.goBack}
    />
  );
}

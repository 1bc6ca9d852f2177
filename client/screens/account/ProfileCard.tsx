import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ErrorBanner } from "@/components/ErrorBanner";
import { PressableScale } from "@/components/PressableScale";
import { Skeleton } from "@/components/Skeleton";
import { radii } from "@/constants/theme";
import { useAccount } from "@/hooks/useAccount";
import { ProfileHero } from "@/screens/account/ProfileHero";

export function ProfileCard() {
  const { t } = useTranslation("account");
  const navigation = useNavigation();
  const { data: user, error, isPaused, refetch } = useAccount();

  if (!user && error) {
    return <ErrorBanner error={error} onRetry={refetch} />;
  }
  if (!user)
    return isPaused ? null : <Skeleton height={96} radius={radii.sheet} />;

  return (
    <PressableScale
      aria-label={`${user.displayName}, ${t("profile.edit")}`}
      onPress={() => navigation.navigate("Profile")}
    >
      <ProfileHero user={user} isSummary />
    </PressableScale>
  );
}

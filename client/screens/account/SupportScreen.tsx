import { useTranslation } from "react-i18next";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { HeroCard } from "@/components/HeroCard";
import { QuerySection } from "@/components/QuerySection";
import { ScreenLayout } from "@/components/ScreenLayout";
import { useAppConfig } from "@/hooks/useAppConfig";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import { useSupportPhone } from "@/hooks/useSupportPhone";
import { createCallUrl, formatPhoneNumber } from "@/lib/phoneNumber";
import { SuggestionForm } from "@/screens/account/SuggestionForm";

function SupportLine({ phone }: { phone: string }) {
  const { t } = useTranslation("account");
  const openUrl = useOpenUrl();

  return (
    <>
      <HeroCard>
        <AppText variant="detailStrong" color="onHeroAccent">
          {t("support.hours")}
        </AppText>
        <AppText selectable variant="heading" color="onHero">
          {formatPhoneNumber(phone)}
        </AppText>
        <AppText variant="detail" color="onHeroMuted">
          {t("support.advice")}
        </AppText>
      </HeroCard>
      <ActionButton
        label={t("support.call")}
        icon="phone"
        onPress={() => openUrl(createCallUrl(phone))}
      />
    </>
  );
}

export default function SupportScreen() {
  const { t } = useTranslation("account");
  const configQuery = useAppConfig();
  const phone = useSupportPhone();

  return (
    <ScreenLayout>
      {phone ? (
        <SupportLine phone={phone} />
      ) : (
        <QuerySection title={t("support.hours")} query={configQuery}>
          {() => null}
        </QuerySection>
      )}
      <SuggestionForm />
    </ScreenLayout>
  );
}

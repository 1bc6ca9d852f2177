import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { User } from "@/api/generated";
import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { ChangePasswordSheet } from "@/screens/account/ChangePasswordSheet";
import { VerifyEmailSheet } from "@/screens/account/VerifyEmailSheet";

export function SignInDetails({ user }: { user: User }) {
  const { t } = useTranslation("account");
  const [openSheet, setOpenSheet] = useState<"verification" | "password">();
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <>
      <RowGroup title={t("profile.signIn")}>
        {user.isEmailVerified ? (
          <ListRow
            icon="mail"
            title={t("verification.email")}
            badge={<Badge icon="check" label={t("verification.verified")} />}
          />
        ) : (
          <ListRow
            icon="mail"
            tone="warning"
            title={t("verification.email")}
            subtitle={t("verification.title")}
            badge={
              <Badge tone="warning" label={t("verification.unverified")} />
            }
            onPress={() => setOpenSheet("verification")}
          />
        )}
        {user.hasPassword && (
          <ListRow
            icon="lock"
            tone="info"
            title={t("password.change")}
            onPress={() => setOpenSheet("password")}
          />
        )}
      </RowGroup>
      {openSheet === "verification" && (
        <VerifyEmailSheet email={user.email} onClose={closeSheet} />
      )}
      {openSheet === "password" && <ChangePasswordSheet onClose={closeSheet} />}
    </>
  );
}

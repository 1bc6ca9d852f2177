import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { User } from "@/api/generated";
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
            icon="check-circle"
            title={t("verification.verified")}
            subtitle={user.email}
          />
        ) : (
          <ListRow
            icon="mail"
            tone="warning"
            title={t("verification.unverified")}
            subtitle={user.email}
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

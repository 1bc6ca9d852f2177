import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { completeProviderSignIn, startProviderSignIn } from "@/api/generated";
import { ActionButton } from "@/components/ActionButton";
import { ErrorBanner } from "@/components/ErrorBanner";
import { usePlatform } from "@/context/RuntimeContext";
import { useAppConfig } from "@/hooks/useAppConfig";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useLanguage } from "@/hooks/useLanguage";
import { useAuthFlow } from "@/screens/auth/useAuthFlow";

function useProviderSignIn() {
  const { browser } = usePlatform();
  const { completeSignIn } = useAuthFlow();
  const language = useLanguage();

  return useMutation({
    async mutationFn(providerId: string) {
      const { data: signIn } = await startProviderSignIn({
        body: { providerId, returnUrl: browser.returnUrl },
        throwOnError: true,
      });
      const returnUrl = await browser.openSignInPage(signIn.authorizationUrl);
      const query = returnUrl ? new URL(returnUrl).searchParams : undefined;
      const providerError = query?.get("error");
      if (providerError)
        throw new Error(`the identity provider answered ${providerError}`);
      const code = query?.get("code");
      // Without a code, the driver closed the page or declined.
      if (!code) return;
      const { data } = await completeProviderSignIn({
        body: { code, codeVerifier: signIn.codeVerifier, language },
        throwOnError: true,
      });
      await completeSignIn(data);
    },
  });
}

/** One button for each identity provider that the server has configured. */
export function ProviderButtons() {
  const { t } = useTranslation("auth");
  const isOnline = useIsOnline();
  const providers = useAppConfig().data?.identityProviders ?? [];
  const signIn = useProviderSignIn();

  return (
    <>
      {providers.map(({ id, name }) => (
        <ActionButton
          key={id}
          label={t("continueWith", { name })}
          icon="log-in"
          variant="secondary"
          disabled={!isOnline}
          isLoading={signIn.isPending && signIn.variables === id}
          onPress={() => signIn.mutate(id)}
        />
      ))}
      <ErrorBanner error={signIn.error} />
    </>
  );
}

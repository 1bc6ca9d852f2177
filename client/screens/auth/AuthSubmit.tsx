import { StyleSheet } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { FormErrorBanner } from "@/components/form/FormErrorBanner";
import { spacing } from "@/constants/theme";
import { useOfflineReason } from "@/hooks/useOfflineReason";

interface AuthSubmitProps {
  label: string;
  mutation: { error: Error | null; isPending: boolean };
  onPress: () => void;
}

/** The end of a form in `AuthLayout`: why the last attempt failed, and the submit button. */
export function AuthSubmit({ label, mutation, onPress }: AuthSubmitProps) {
  const offlineReason = useOfflineReason();

  return (
    <>
      <FormErrorBanner error={mutation.error} />
      <ActionButton
        label={label}
        isLoading={mutation.isPending}
        disabledReason={offlineReason}
        onPress={onPress}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.sm },
});

import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { ErrorBoundary } from "react-error-boundary";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { CrashScreen } from "@/components/CrashScreen";
import { AuthProvider } from "@/context/AuthContext";
import { PreferencesProvider } from "@/context/PreferencesContext";
import { RuntimeContext } from "@/context/RuntimeContext";
import { SessionUpdatesProvider } from "@/context/SessionUpdatesContext";
import { SchemeProvider, ThemeProvider } from "@/context/ThemeContext";
import { ToastProvider } from "@/context/ToastContext";
import { reportError } from "@/lib/reportError";
import type { Runtime } from "@/lib/runtime";
import AppNavigation from "@/navigation/AppNavigation";

interface AppProps {
  runtime: Runtime;
}

export default function App({ runtime }: AppProps) {
  const { queryClient, persistOptions } = runtime;

  // Cached data may have caused the crash, so a restart begins without it.
  function handleRestart() {
    queryClient.clear();
    void persistOptions.persister.removeClient();
  }

  return (
    <ErrorBoundary
      fallbackRender={(props) => (
        <SchemeProvider>
          <CrashScreen {...props} />
        </SchemeProvider>
      )}
      onError={reportError}
      onReset={handleRestart}
    >
      <RuntimeContext value={runtime}>
        <PersistQueryClientProvider
          client={queryClient}
          persistOptions={persistOptions}
        >
          <PreferencesProvider>
            <AuthProvider>
              <ThemeProvider>
                <SafeAreaProvider>
                  <KeyboardProvider>
                    <GestureHandlerRootView style={styles.root}>
                      <ToastProvider>
                        <SessionUpdatesProvider>
                          <AppNavigation />
                        </SessionUpdatesProvider>
                      </ToastProvider>
                    </GestureHandlerRootView>
                  </KeyboardProvider>
                </SafeAreaProvider>
              </ThemeProvider>
            </AuthProvider>
          </PreferencesProvider>
        </PersistQueryClientProvider>
      </RuntimeContext>
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

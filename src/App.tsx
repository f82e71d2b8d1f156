import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState, type ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { OperationBlocker } from "@/components/notices/OperationBlocker";
import { ConfirmProvider } from "@/components/ui/ConfirmProvider";
import { ToastHost } from "@/components/ui/ToastHost";
import { FONT_ASSETS } from "@/constants/fonts";
import { ServicesContext, useServices } from "@/contexts/ServicesContext";
import { ThemeProvider } from "@/contexts/ThemeContext";
import { TodayProvider } from "@/contexts/TodayContext";
import { createQueryClient } from "@/hooks/app/queryClient";
import { useAppServices } from "@/hooks/app/useAppServices";
import { useAppearance } from "@/hooks/app/useAppearance";
import { useBackgroundSync } from "@/hooks/app/useBackgroundSync";
import { useBackupCleanup } from "@/hooks/backup/useBackupCleanup";
import { usePhotoRecovery } from "@/hooks/check/usePhotoRecovery";
import { useReminderSchedule } from "@/hooks/reminders/useReminderSchedule";
import { AppNavigator } from "@/navigation/AppNavigator";
import { FailureScreen } from "@/screens/startup/FailureScreen";
import type { PlatformServices } from "@/services/platform/platformServices";

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: PlatformServices }): ReactElement | null {
  const [queryClient] = useState(() => createQueryClient(services));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const startup = useAppServices(services);
  const isLoading = startup.type === "loading" || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);
  useEffect(() => {
    if (fontError) services.reportError("loadFonts", fontError);
  }, [fontError, services]);

  if (isLoading) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {startup.type === "failed" ? (
            <ThemeProvider appearance="system">
              <FailureScreen cause={startup.cause} onRetry={startup.retry} />
            </ThemeProvider>
          ) : (
            <ServicesContext value={startup.services}>
              <QueryClientProvider client={queryClient}>
                <AppContent />
              </QueryClientProvider>
            </ServicesContext>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** A component of its own, so that a change to the garden does not render the navigator again. */
function ReminderSchedule(): null {
  useReminderSchedule();
  return null;
}

function AppContent(): ReactElement {
  const { reportError } = useServices();
  const appearance = useAppearance();
  useBackupCleanup();
  useBackgroundSync();
  usePhotoRecovery();
  return (
    <ThemeProvider appearance={appearance}>
      <ErrorBoundary
        onError={(error) => reportError("render", error)}
        fallbackRender={({ resetErrorBoundary }) => (
          <FailureScreen cause="render" onRetry={resetErrorBoundary} />
        )}
      >
        <TodayProvider>
          <ReminderSchedule />
          <ConfirmProvider>
            <OperationBlocker>
              <AppNavigator />
            </OperationBlocker>
          </ConfirmProvider>
        </TodayProvider>
      </ErrorBoundary>
      <ToastHost />
    </ThemeProvider>
  );
}

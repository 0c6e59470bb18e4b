import { Fredoka_500Medium } from "@expo-google-fonts/fredoka/500Medium";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { hide as hideSplash } from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useState, type ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { StatusBar, useColorScheme } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Failure } from "../display/Failure";
import { CoverLayer } from "../overlays/CoverLayer";
import { CoversContext, createCovers } from "../overlays/covers";
import { Header } from "./Header";
import { Screen } from "./Screen";
import { SchemeContext } from "../theme";
import { palettes } from "../tokens";

/** What both apps stand on: fonts, theme, safe areas, and a way back from a crash. */
export function Shell({ children }: { children: ReactNode }) {
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  const [fontsLoaded, fontError] = useFonts({ Fredoka_500Medium, ...Ionicons.font });
  const [covers] = useState(createCovers);
  const ready = fontsLoaded || !!fontError;

  useEffect(() => {
    void setBackgroundColorAsync(palettes[scheme].background);
  }, [scheme]);
  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar barStyle={scheme === "dark" ? "light-content" : "dark-content"} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <CoversContext value={covers}>
          {ready && <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>}
          <CoverLayer />
        </CoversContext>
      </SafeAreaProvider>
    </SchemeContext>
  );
}

function Crashed({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen header={<Header brand title="DeskTally" />}>
      <Failure
        title="This screen stopped working"
        line="Everything you saved or marked is still on this device."
        action="Back to the start"
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}

import { OverlayScope } from "@desktally/ui/overlays/OverlayScope";
import { useCovers } from "@desktally/ui/overlays/useCovers";
import { useStackOptions } from "@desktally/ui/layout/useStackOptions";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect } from "react";
import { useSession, useSessionState } from "../hooks/useSession";
import { Count } from "../screens/Count";
import { Done } from "../screens/Done";
import { Join } from "../screens/Join";
import { Waiting } from "../screens/Waiting";

const Stack = createNativeStackNavigator();

/** The session decides which one screen exists, so there is no way back to a count that was sent. */
export function Navigator() {
  const step = useSessionState((state) => state.step);
  const { store } = useSession();
  const { coverScreen } = useCovers();
  // The teacher and the clock change these screens, whatever the student is tapping.
  useEffect(
    () =>
      store.subscribe((now, before) => {
        if (now.step.phase !== before.step.phase) coverScreen();
      }),
    [store, coverScreen],
  );
  return (
    <NavigationContainer documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={useStackOptions()}
        screenLayout={({ children }) => <OverlayScope>{children}</OverlayScope>}
      >
        {(step.phase === "idle" || step.phase === "joining") && (
          <Stack.Screen name="Join" component={Join} />
        )}
        {step.phase === "waiting" && (
          <Stack.Screen name="Waiting">
            {() => <Waiting safetyCode={step.safetyCode} />}
          </Stack.Screen>
        )}
        {step.phase === "counting" && (
          <Stack.Screen name="Count">{() => <Count grant={step.grant} />}</Stack.Screen>
        )}
        {(step.phase === "submitting" || step.phase === "done") && (
          <Stack.Screen name="Done">{() => <Done {...step} />}</Stack.Screen>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

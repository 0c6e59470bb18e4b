import { OverlayScope } from "@desktally/ui/overlays/OverlayScope";
import { useStackOptions } from "@desktally/ui/layout/useStackOptions";
import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { Archive } from "../screens/Archive";
import { Check } from "../screens/Check";
import { ClassDetail } from "../screens/ClassDetail";
import { ClassEditor } from "../screens/ClassEditor";
import { Classes } from "../screens/Classes";
import { Export } from "../screens/Export";
import { History } from "../screens/History";
import { Review } from "../screens/Review";
import { Settings } from "../screens/Settings";
import { StillOwed } from "../screens/StillOwed";
import type { Routes } from "../types/routes";
import { SessionWatcher } from "./SessionWatcher";

const Stack = createNativeStackNavigator<Routes>();

/** Launch does not wait for this screen's QR code and SVG libraries. */
// eslint-disable-next-line @typescript-eslint/no-require-imports
const loadHelperSession = () => require("../screens/HelperSession").HelperSession;

export function Navigator() {
  const navigation = useNavigationContainerRef<Routes>();
  return (
    <NavigationContainer ref={navigation} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={useStackOptions()}
        screenLayout={({ children }) => <OverlayScope>{children}</OverlayScope>}
      >
        <Stack.Screen name="Classes" component={Classes} />
        <Stack.Screen name="Archive" component={Archive} />
        <Stack.Screen name="ClassEditor" component={ClassEditor} />
        <Stack.Screen name="ClassDetail" component={ClassDetail} />
        <Stack.Screen
          name="Check"
          component={Check}
          getId={({ params }) => `${params.subjectId}/${params.date}`}
        />
        <Stack.Screen name="StillOwed" component={StillOwed} />
        <Stack.Screen name="History" component={History} />
        <Stack.Screen name="Export" component={Export} />
        <Stack.Screen name="Settings" component={Settings} />
        <Stack.Screen name="HelperSession" getComponent={loadHelperSession} />
        <Stack.Screen name="Review" component={Review} />
      </Stack.Navigator>
      <SessionWatcher navigation={navigation} />
    </NavigationContainer>
  );
}

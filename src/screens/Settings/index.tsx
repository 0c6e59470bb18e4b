import { Group } from "@desktally/ui/display/Card";
import { Header } from "@desktally/ui/layout/Header";
import { Row } from "@desktally/ui/controls/Row";
import { Screen } from "@desktally/ui/layout/Screen";
import { Text } from "@desktally/ui/display/Text";
import { expo } from "../../../app.json";
import { useServices } from "../../hooks/useServices";
import type { RouteProps } from "../../types/routes";
import { CloudCopy } from "./components/CloudCopy";
import { SyncNow } from "./components/SyncNow";
import { SyncStatus } from "./components/SyncStatus";

export function Settings({ navigation }: RouteProps<"Settings">) {
  const { sync } = useServices();
  return (
    <Screen
      header={<Header title="Settings" onBack={navigation.goBack} />}
      footer={sync && <SyncNow sync={sync} />}
    >
      <Text heading={2} kind="section">
        Cloud sync
      </Text>
      <SyncStatus />
      {sync && <CloudCopy sync={sync} />}
      <Text heading={2} kind="section">
        About
      </Text>
      <Group>
        <Row
          icon="lock-closed-outline"
          title="Privacy"
          detail="No student names, no sign-in and no analytics. Sync keeps your classes, subjects and saved records under an anonymous key. Nothing is collected for the developers."
        />
        <Row icon="grid-outline" title="DeskTally" detail={`Version ${expo.version}`} />
      </Group>
    </Screen>
  );
}

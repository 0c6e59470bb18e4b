import { Empty } from "@desktally/ui/display/Empty";
import { Header } from "@desktally/ui/layout/Header";
import { Screen } from "@desktally/ui/layout/Screen";
import { useNavigation } from "@react-navigation/native";

/** Takes the place of a screen whose class or subject was deleted while it was open. */
export function Deleted({ what }: { what: string }) {
  const navigation = useNavigation();
  return (
    <Screen header={<Header title="Deleted" onBack={navigation.goBack} />}>
      <Empty
        icon="trash-outline"
        title={`This ${what} has been deleted`}
        line="Go back to choose another."
      />
    </Screen>
  );
}

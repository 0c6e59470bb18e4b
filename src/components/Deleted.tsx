import { Empty } from "@desktally/ui/Empty";
import { Header } from "@desktally/ui/Header";
import { Screen } from "@desktally/ui/Screen";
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

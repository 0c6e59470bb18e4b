import { Button } from "@desktally/ui/controls/Button";
import { Inline } from "@desktally/ui/layout/Layout";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { ReorderList } from "../../../components/ReorderList";
import type { Navigation } from "../../../types/routes";

export function NewClassButton({ look }: { look: "filled" | "dashed" }) {
  const navigation = useNavigation<Navigation>();
  return (
    <Button
      icon="add"
      label="New class"
      look={look}
      onPress={() => navigation.navigate("ClassEditor", { purpose: "new" })}
    />
  );
}

/** What follows the class list, given how many classes there are. */
export const ListActions = memo(function ListActions({
  active,
  archived,
}: {
  active: number;
  archived: number;
}) {
  const navigation = useNavigation<Navigation>();
  const { sheet } = useOverlays();
  const reorder = () => sheet("Reorder classes", () => <ReorderList />, { body: "rows" });
  return (
    <>
      {active > 0 && <NewClassButton look="dashed" />}
      <Inline wrap>
        {active > 1 && (
          <Button
            grow
            look="bare"
            tone="muted"
            icon="swap-vertical"
            label="Reorder"
            onPress={reorder}
          />
        )}
        {archived > 0 && (
          <Button
            grow
            look="bare"
            tone="muted"
            icon="archive-outline"
            label={`Archived (${archived})`}
            onPress={() => navigation.navigate("Archive")}
          />
        )}
      </Inline>
    </>
  );
});

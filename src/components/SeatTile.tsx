import { Text } from "@desktally/ui/display/Text";
import { Tile } from "@desktally/ui/display/Tile";

export function SeatTile({ seat }: { seat: number }) {
  return (
    <Tile>
      <Text kind="section" tone="primary">
        {seat}
      </Text>
    </Tile>
  );
}

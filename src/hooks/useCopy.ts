import { withoutIsolates } from "@desktally/core/phrases";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import { setStringAsync } from "expo-clipboard";

export function useCopy() {
  const { toast } = useOverlays();
  return async (text: string) =>
    toast(
      (await setStringAsync(withoutIsolates(text)).catch(() => false))
        ? "Copied"
        : "Could not copy",
    );
}

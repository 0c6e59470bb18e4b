import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a screen reader say `text` when it appears or changes. Phones ignore the alert role. */
export function useAnnounce(text: string | false | undefined) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Gives Android's back button a job. With one screen in the stack, it would leave the app. */
export function useSystemBack(action: () => void) {
  const onBack = useEffectEvent(action);
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, []);
}

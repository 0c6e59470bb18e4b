import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

const DOUBLE_TAP_MS = 300;

/**
 * Catches the second half of a double tap that changed the screen. Every main button is in the same
 * place, so tapping Check twice would otherwise land on Save.
 */
export function TapShield({ children }: { children: ReactNode }) {
  const [raised, setRaised] = useState(true);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setRaised(false), DOUBLE_TAP_MS);
      return () => {
        clearTimeout(timer);
        setRaised(true);
      };
    }, []),
  );
  return (
    <>
      {children}
      {raised && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </>
  );
}

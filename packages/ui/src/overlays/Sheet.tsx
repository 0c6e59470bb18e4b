import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Header } from "../layout/Header";
import { IconButton } from "../controls/IconButton";
import { bodyLayout } from "../layout/Screen";
import { themed } from "../theme";
import { radius, size, space } from "../tokens";
import { Entrance } from "./Entrance";

interface Props {
  title: string;
  onClose: () => void;
  /** The content is rows, which bring their own padding. */
  rows?: boolean;
  children: ReactNode;
}

export function Sheet({ title, onClose, rows, children }: Props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
      />
      <Entrance rise={120} style={[styles.sheet, { paddingBottom: bottom + space.sm }]}>
        <Header title={title} right={<IconButton icon="close" label="Close" onPress={onClose} />} />
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={!rows && bodyLayout}>
          {children}
        </ScrollView>
      </Entrance>
    </>
  );
}

const useStyles = themed((palette) => ({
  sheet: {
    marginTop: "auto",
    flexShrink: 1,
    width: "100%",
    maxWidth: size.column,
    backgroundColor: palette.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
}));

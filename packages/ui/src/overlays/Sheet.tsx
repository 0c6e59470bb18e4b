import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View, type GestureResponderEvent } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../controls/IconButton";
import { Header } from "../layout/Header";
import { bodyLayout } from "../layout/Screen";
import { themed } from "../theme";
import { radius, size, space } from "../tokens";
import { Entrance } from "./Entrance";
import { useCovers } from "./useCovers";

interface Props {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({ title, subtitle, onClose, children }: Props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const covers = useCovers();

  function pressOutside({ nativeEvent }: GestureResponderEvent) {
    if (covers.claim(nativeEvent)) onClose();
  }

  return (
    <>
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={pressOutside}
      />
      <Entrance rise={120} style={[styles.sheet, { paddingBottom: bottom + space.sm }]}>
        <Header
          title={title}
          subtitle={subtitle}
          right={<IconButton icon="close" label="Close" onPress={onClose} />}
        />
        {children}
      </Entrance>
    </>
  );
}

interface BodyProps {
  /** The content is rows, which bring their own padding. */
  rows?: boolean;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

export function SheetBody({ rows, footer, children }: BodyProps) {
  const styles = useStyles();
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={!rows && bodyLayout}>
        {children}
      </ScrollView>
      {!!footer && <View style={styles.footer}>{footer}</View>}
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
  footer: { paddingHorizontal: space.lg, paddingVertical: space.sm },
}));

import type { ReactNode, Ref } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themed } from "../theme";
import { size, space } from "../tokens";

interface Props {
  header?: ReactNode;
  /** Stays under the thumb while the body scrolls. */
  footer?: ReactNode;
  /** The body is a list that scrolls by itself. */
  list?: boolean;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

export function Screen({ header, footer, list, scrollRef, children }: Props) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.ground}>
      <View role="main" style={[styles.column, { paddingTop: top, paddingBottom: bottom }]}>
        {header}
        {list ? (
          children
        ) : (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
        )}
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

/** The padding and spacing of a screen's body, for a list that takes its place. */
export const bodyLayout = {
  flexGrow: 1,
  gap: space.md,
  paddingHorizontal: space.lg,
  paddingTop: space.xs,
  paddingBottom: space.sm,
};

const useStyles = themed((palette) => ({
  ground: { flex: 1, backgroundColor: palette.background },
  column: { flex: 1, width: "100%", maxWidth: size.column, alignSelf: "center" },
  body: bodyLayout,
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
}));

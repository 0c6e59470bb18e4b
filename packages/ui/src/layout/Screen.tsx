import { useState, type ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useCovers } from "../overlays/useCovers";
import { themed } from "../theme";
import { size, space } from "../tokens";
import { followFingers } from "../touch/fingers";
import { FingersContext, ThumbArea } from "../touch/ThumbArea";
import { useNewViewport, ViewportContext } from "./useViewport";

interface Props {
  header?: ReactNode;
  /** Stays under the thumb while the body scrolls. */
  footer?: ReactNode;
  /** The body is a list that scrolls by itself. */
  list?: boolean;
  children?: ReactNode;
}

/** react-native-web offers a second finger to a view only if a view above it also takes part. */
const declineTouch = () => false;

export function Screen({ header, footer, list, children }: Props) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { isCovered } = useCovers();
  const [fingers] = useState(() => followFingers(isCovered));
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.ground}
      onStartShouldSetResponder={declineTouch}
    >
      <View
        role="main"
        {...fingers.screenHandlers}
        style={[styles.column, { paddingTop: top, paddingBottom: bottom }]}
      >
        <FingersContext value={fingers}>
          {header}
          {list ? children : <Body>{children}</Body>}
          {!!footer && <ThumbArea style={styles.footer}>{footer}</ThumbArea>}
        </FingersContext>
      </View>
    </KeyboardAvoidingView>
  );
}

function Body({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const viewport = useNewViewport();
  const { frame, scroller, onScroll } = viewport;
  return (
    <ThumbArea ref={frame} style={styles.frame}>
      <ScrollView
        ref={scroller}
        onScroll={onScroll}
        scrollEventThrottle={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}
      >
        <ViewportContext value={viewport}>{children}</ViewportContext>
      </ScrollView>
    </ThumbArea>
  );
}

/** Holds the filters that stay above a list. */
export function ListTop({ children }: { children: ReactNode }) {
  return <View style={useStyles().listTop}>{children}</View>;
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
  frame: { flex: 1 },
  body: bodyLayout,
  listTop: { ...bodyLayout, flexGrow: 0 },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
}));

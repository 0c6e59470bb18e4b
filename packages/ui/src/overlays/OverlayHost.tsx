import { useDeferredValue, useState, type ReactNode } from "react";
import { KeyboardAvoidingView, Modal, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { createOverlays, OverlayContext } from "./controller";
import { Toast } from "./Toast";
import { themed } from "../theme";
import { space } from "../tokens";

/**
 * Every sheet and dialog shares this one modal, because iOS cannot present a modal while another is
 * up or closing. Only the top layer shows; those under it keep their state.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [overlays] = useState(createOverlays);
  const { layers, toast } = useStore(overlays.store);
  const top = layers.at(-1);
  // Lagging by a render keeps the modal up when one layer closes and the next opens at once.
  const previous = useDeferredValue(top);
  const shown = top ?? previous;
  return (
    <OverlayContext value={overlays}>
      {children}
      {toast && <Toast key={toast.id} text={toast.text} onDone={overlays.endToast} />}
      <Modal
        visible={!!shown}
        aria-label={shown?.title}
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={() => top?.dismiss()}
      >
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.stage, { paddingTop: insets.top + space.xl }]}
        >
          {layers.map((layer) => (
            <View key={layer.id} style={layer === top ? styles.layer : styles.covered}>
              {layer.content}
            </View>
          ))}
        </KeyboardAvoidingView>
      </Modal>
    </OverlayContext>
  );
}

const useStyles = themed((palette) => ({
  stage: { flex: 1, backgroundColor: palette.scrim },
  layer: { flex: 1, alignItems: "center" },
  covered: { display: "none" },
}));

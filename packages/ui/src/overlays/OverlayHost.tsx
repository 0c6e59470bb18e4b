import { useDeferredValue, useState, type ReactNode } from "react";
import { KeyboardAvoidingView, Modal, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { themed } from "../theme";
import { space } from "../tokens";
import { LayersContext } from "./controller";
import { CoverLayer } from "./CoverLayer";
import { createLayers, type Layers } from "./layers";
import { OverlayScope } from "./OverlayScope";
import { Toast } from "./Toast";

export function OverlayHost({ children }: { children: ReactNode }) {
  const [layers] = useState(createLayers);
  return (
    <LayersContext value={layers}>
      <OverlayScope>{children}</OverlayScope>
      <Stage store={layers.store} />
    </LayersContext>
  );
}

/**
 * Every sheet and dialog shares this one modal, because iOS cannot present a modal while another is
 * up or closing. Only the top layer shows; those under it keep their state.
 */
function Stage({ store }: Pick<Layers, "store">) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const layers = useStore(store, (state) => state.layers);
  // The screen that a toast speaks of is drawn first.
  const toast = useDeferredValue(useStore(store, (state) => state.toast));
  const top = layers.at(-1);
  // Lagging by a render keeps the modal up when one layer closes and the next opens at once.
  const previous = useDeferredValue(top);
  const shown = top ?? previous;
  const toastView = toast && <Toast key={toast.id} text={toast.text} />;
  return (
    <>
      {!shown && toastView}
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
            <View
              key={layer.id}
              collapsable={false}
              onAccessibilityEscape={layer.dismiss}
              style={layer === top ? styles.layer : styles.covered}
            >
              {layer.content}
            </View>
          ))}
          {/* In a view of its own, the toast rises with the keyboard. */}
          <View style={styles.toastLine}>{toastView}</View>
        </KeyboardAvoidingView>
        <CoverLayer />
      </Modal>
    </>
  );
}

const useStyles = themed((palette) => ({
  stage: { flex: 1, backgroundColor: palette.scrim },
  layer: { flex: 1, alignItems: "center" },
  covered: { display: "none" },
  toastLine: { height: 0 },
}));

import type { ReactNode } from "react";
import { AccessibilityInfo } from "react-native";
import { createStore } from "zustand";

const TOAST_MS = 3000;

export interface Layer {
  id: number;
  title: string;
  content: ReactNode;
  dismiss: () => void;
}

/** The sheets and dialogs that are open, the top one last, and the toast. */
export function createLayers() {
  const store = createStore(() => ({
    layers: [] as Layer[],
    toast: null as { id: number; text: string } | null,
  }));
  let lastId = 0;
  let toastEnd: ReturnType<typeof setTimeout> | undefined;

  return {
    store,

    /** Returns the way to remove it. */
    add(layer: Omit<Layer, "id">) {
      const id = ++lastId;
      store.setState(({ layers }) => ({ layers: [...layers, { ...layer, id }] }));
      return () =>
        store.setState(({ layers }) => ({ layers: layers.filter((other) => other.id !== id) }));
    },

    toast(text: string) {
      store.setState({ toast: { id: ++lastId, text } });
      AccessibilityInfo.announceForAccessibility(text);
      clearTimeout(toastEnd);
      toastEnd = setTimeout(() => store.setState({ toast: null }), TOAST_MS);
    },
  };
}

export type Layers = ReturnType<typeof createLayers>;

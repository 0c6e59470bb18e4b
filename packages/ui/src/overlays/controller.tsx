import { createContext, type ReactNode } from "react";
import { createStore } from "zustand";
import type { IconName } from "../display/Icon";
import { Row } from "../controls/Row";
import type { Tone } from "../tokens";
import { Dialog, type Question } from "./Dialog";
import { Sheet } from "./Sheet";

interface Layer {
  id: number;
  title: string;
  content: ReactNode;
  dismiss: () => void;
}

interface MenuEntry {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  chosen?: boolean;
  run: () => unknown;
}

type LossQuestion = Omit<Question<string>, "answers" | "danger"> & { verb: string };

const DISCARD_TYPING = {
  title: "Discard what you typed?",
  message: "It has not been saved.",
  verb: "Discard",
  cancel: "Keep editing",
};

/** Lets a sheet's content say whether dismissing it would lose something. */
export const GuardContext = createContext<(guarded: boolean) => void>(() => {});

export function createOverlays() {
  const store = createStore(() => ({
    layers: [] as Layer[],
    toast: null as { id: number; text: string } | null,
  }));
  let lastId = 0;

  /** Shows a layer until it closes with a result, or is dismissed without one. */
  function open<T>(
    title: string,
    render: (close: (result?: T) => void, dismiss: () => void) => ReactNode,
  ) {
    return new Promise<T | undefined>((resolve) => {
      const id = ++lastId;
      const close = (result?: T) => {
        store.setState(({ layers }) => ({ layers: layers.filter((layer) => layer.id !== id) }));
        resolve(result);
      };
      let guarded = false;
      const dismiss = async () => {
        if (!guarded || (await confirmLoss(DISCARD_TYPING))) close();
      };
      const content = (
        <GuardContext value={(on) => (guarded = on)}>{render(close, dismiss)}</GuardContext>
      );
      const layer = { id, title, content, dismiss };
      store.setState(({ layers }) => ({ layers: [...layers, layer] }));
    });
  }

  const sheet = <T,>(
    title: string,
    render: (close: (result?: T) => void) => ReactNode,
    { rows = false } = {},
  ) =>
    open<T>(title, (close, dismiss) => (
      <Sheet title={title} rows={rows} onClose={dismiss}>
        {render(close)}
      </Sheet>
    ));

  /** Resolves to the chosen answer, or to undefined for the way out. */
  const ask = <const Answer extends string>(
    question: Question<Answer>,
  ): Promise<Answer | undefined> =>
    open<Answer>(question.title, (close) => <Dialog {...question} onAnswer={close} />);

  /** Asks before something is destroyed, with `verb` on the one button that goes ahead. */
  const confirmLoss = async ({ verb, ...question }: LossQuestion): Promise<boolean> =>
    (await ask({ ...question, answers: [verb], danger: verb })) === verb;

  return {
    store,
    sheet,
    ask,
    confirmLoss,
    /** Runs the chosen entry. Entries that are `false` are left out. */
    async menu(title: string, entries: (MenuEntry | false)[]) {
      const chosen = await sheet<MenuEntry>(
        title,
        (close) =>
          entries.map(
            (entry, index) => entry && <Row key={index} {...entry} onPress={() => close(entry)} />,
          ),
        { rows: true },
      );
      await chosen?.run();
    },
    dismissAll: () => store.getState().layers.forEach((layer) => layer.dismiss()),
    toast: (text: string) => store.setState({ toast: { id: ++lastId, text } }),
    endToast: () => store.setState({ toast: null }),
  };
}

export type Overlays = ReturnType<typeof createOverlays>;

export const OverlayContext = createContext<Overlays | null>(null);

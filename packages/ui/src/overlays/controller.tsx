import { dotted } from "@desktally/core/phrases";
import { createContext, type ReactNode } from "react";
import { Row } from "../controls/Row";
import type { IconName } from "../display/Icon";
import type { Tone } from "../tokens";
import { Dialog, type Question } from "./Dialog";
import type { Layers } from "./layers";
import { Sheet, SheetBody } from "./Sheet";

interface MenuEntry {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  chosen?: boolean;
  run: () => unknown;
}

type LossQuestion = Omit<Question<string>, "answers" | "danger"> & { verb: string };
type Close<T> = (result?: T) => void;

export interface Overlays {
  /** A sheet whose content is a form or text, or with `body` "rows" rows, or with "own" a `SheetBody`. */
  sheet<T>(
    title: string,
    render: (close: Close<T>) => ReactNode,
    options?: { subtitle?: string; body?: "rows" | "own" },
  ): Promise<T | undefined>;
  /** Resolves to the chosen answer, or to undefined for the way out. */
  ask<const Answer extends string>(question: Question<Answer>): Promise<Answer | undefined>;
  /** Asks before something is destroyed, with `verb` on the one button that goes ahead. */
  confirmLoss(question: LossQuestion): Promise<boolean>;
  /** Says what has happened. Unlike the rest, it stays when its screen goes. */
  tell(title: string, message: string): Promise<void>;
  /** Runs the chosen entry. Entries that are `false` are left out. */
  menu(title: string, entries: (MenuEntry | false)[]): Promise<void>;
  toast(text: string): void;
  isAnyOpen(): boolean;
  /** A line that every sheet and question of this screen carries, since they hide its header. */
  setCaption(caption: string | undefined): void;
}

const DISCARD_TYPING = {
  title: "Discard what you typed?",
  message: "It has not been saved.",
  verb: "Discard",
  cancel: "Keep editing",
};

export const LayersContext = createContext<Layers | null>(null);
export const OverlayContext = createContext<Overlays | null>(null);
/** Lets a sheet's content say whether dismissing it would lose something. */
export const GuardContext = createContext<(guarded: boolean) => void>(() => {});

/** The overlays of one screen or sheet. When it goes, they close as if dismissed, and no more open. */
export function createOverlayScope(layers: Layers, caption?: string) {
  const closers = new Set<() => void>();
  let present = true;

  function open<T>(title: string, render: (close: Close<T>, dismiss: () => void) => ReactNode) {
    return new Promise<T | undefined>((resolve) => {
      if (!present) return resolve(undefined);
      const inner = createOverlayScope(layers, caption);
      let guarded = false;

      function close(result?: T) {
        closers.delete(close);
        inner.setPresent(false);
        remove();
        resolve(result);
      }
      async function dismiss() {
        if (!guarded || (await inner.overlays.confirmLoss(DISCARD_TYPING))) close();
      }
      function guard(on: boolean) {
        guarded = on;
      }

      const content = (
        <OverlayContext value={inner.overlays}>
          <GuardContext value={guard}>{render(close, dismiss)}</GuardContext>
        </OverlayContext>
      );
      const remove = layers.add({ title, content, dismiss });
      closers.add(close);
    });
  }

  const overlays: Overlays = {
    sheet: (title, render, { subtitle, body } = {}) =>
      open(title, (close, dismiss) => (
        <Sheet title={title} subtitle={dotted(caption, subtitle)} onClose={dismiss}>
          {body === "own" ? (
            render(close)
          ) : (
            <SheetBody rows={body === "rows"}>{render(close)}</SheetBody>
          )}
        </Sheet>
      )),

    ask: (question) =>
      open(question.title, (close) => <Dialog {...question} caption={caption} onAnswer={close} />),

    confirmLoss: async ({ verb, ...question }) =>
      (await overlays.ask({ ...question, answers: [verb], danger: verb })) === verb,

    async tell(title, message) {
      await createOverlayScope(layers, caption).overlays.ask({ title, message });
    },

    async menu(title, entries) {
      const rows = (close: Close<MenuEntry>) =>
        entries.map(
          (entry, index) => entry && <Row key={index} {...entry} onPress={() => close(entry)} />,
        );
      const chosen = await overlays.sheet(title, rows, { body: "rows" });
      await chosen?.run();
    },

    setCaption(text) {
      caption = text;
    },

    toast: layers.toast,
    isAnyOpen: () => layers.store.getState().layers.length > 0,
  };

  return {
    overlays,
    setPresent(now: boolean) {
      present = now;
      if (!present) closers.forEach((close) => close());
    },
  };
}

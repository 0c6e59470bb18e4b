import { createContext, useContext } from "react";
import { useStore } from "zustand";
import type { Visit } from "../state/visit";

export const VisitContext = createContext<Visit | null>(null);

export const useVisit = () => useContext(VisitContext)!;

export const useVisitState = <T>(select: (state: ReturnType<Visit["store"]["getState"]>) => T) =>
  useStore(useVisit().store, select);

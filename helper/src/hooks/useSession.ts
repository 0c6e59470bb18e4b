import { createContext, useContext } from "react";
import { useStore } from "zustand";
import type { Session } from "../state/session";

export const SessionContext = createContext<Session | null>(null);

export const useSession = () => useContext(SessionContext)!;

export const useSessionState = <T>(
  select: (state: ReturnType<Session["store"]["getState"]>) => T,
) => useStore(useSession().store, select);

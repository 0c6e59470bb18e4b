import { createContext, useContext } from "react";
import { useStore } from "zustand";
import type { Services } from "../state/services";

export const ServicesContext = createContext<Services | null>(null);

export const useServices = () => useContext(ServicesContext)!;

export const useHelperSession = () => useStore(useServices().session.store).session;

export const useToday = () => useStore(useServices().today.store);

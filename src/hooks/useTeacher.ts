import { createContext, useContext } from "react";
import { useStore } from "zustand";
import type { Teacher } from "../state/teacher";

export const TeacherContext = createContext<Teacher | null>(null);

export const useTeacher = () => useContext(TeacherContext)!;

export const useHelperSession = () => useStore(useTeacher().session.store).session;

export const useToday = () => useStore(useTeacher().today.store);

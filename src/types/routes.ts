import type { Day } from "@desktally/core/days";
import type { Slot } from "@desktally/core/entities";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

export type Routes = {
  Classes: undefined;
  Archive: undefined;
  Settings: undefined;
  /** Edits `classId`, or makes a new class, as a copy of `copyOf` if that is given. */
  ClassEditor: { classId?: string; copyOf?: string };
  ClassDetail: { classId: string };
  StillOwed: { classId: string };
  Check: Slot;
  HelperSession: Slot;
  Review: undefined;
  /** `month` is any day in it. */
  History: { classId: string; month: Day };
  Export: { classId: string; month: Day; subjectId: string | null };
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type Navigation = NativeStackNavigationProp<Routes>;

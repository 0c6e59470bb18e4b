import type { Day } from "@desktally/core/days";
import type { Slot } from "@desktally/core/entities";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

export type EditorPurpose = "new" | "edit" | "duplicate" | "nextYear";

export type Routes = {
  /** `savedId` is a class to bring into view. */
  Classes: { savedId: string } | undefined;
  Archive: undefined;
  Settings: undefined;
  /** Every purpose but "new" starts from the class `classId`. */
  ClassEditor: { purpose: EditorPurpose; classId?: string };
  ClassDetail: { classId: string };
  StillOwed: { classId: string };
  Check: Slot;
  /** `subjectId` is given if the teacher chose one. */
  HelperSession: Omit<Slot, "subjectId"> & Partial<Slot>;
  Review: undefined;
  /** `month` is any day in it. */
  History: { classId: string; month: Day };
  Export: { classId: string; month: Day; subjectId: string | null };
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type Navigation = NativeStackNavigationProp<Routes>;

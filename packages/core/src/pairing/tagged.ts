import type { AnyObjectSchema, InferType } from "yup";

type Shapes = Record<string, AnyObjectSchema>;

/** The union of `shapes`, each with its name as `type`. */
export type Tagged<S extends Shapes> = {
  [Type in keyof S]: { type: Type } & InferType<S[Type]>;
}[keyof S];

/** Reads JSON whose `type` names one of `shapes`. Anything else, or a failure of `text`, gives null. */
export function readTagged<S extends Shapes>(shapes: S, text: () => string): Tagged<S> | null {
  try {
    const value = JSON.parse(text());
    return shapes[value.type]!.validateSync(value, { strict: true });
  } catch {
    return null;
  }
}

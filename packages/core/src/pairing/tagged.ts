import type { AnyObjectSchema, InferType } from "yup";

type Shapes = Record<string, AnyObjectSchema>;

/** The union of `shapes`, each with its name as `type`. */
export type Tagged<S extends Shapes> = {
  [Type in keyof S]: { type: Type } & InferType<S[Type]>;
}[keyof S];

/** Above the longest frame. */
const MAX_LENGTH = 8192;
/** A message, its payload, its marks and one mark, with room for a later release. */
const MAX_DEPTH = 6;

function isShallow(value: unknown, levels: number): boolean {
  if (typeof value !== "object" || value === null) return true;
  return levels > 0 && Object.values(value).every((inner) => isShallow(inner, levels - 1));
}

/** Reads JSON whose `type` names one of `shapes`. Anything else, or a failure of `text`, gives null. */
export function readTagged<S extends Shapes>(shapes: S, text: () => string): Tagged<S> | null {
  try {
    const json = text();
    if (json.length > MAX_LENGTH) return null;
    const value = JSON.parse(json);
    // Yup prints a wrong value in full, which for a deep one takes all the memory there is.
    if (!isShallow(value, MAX_DEPTH)) return null;
    return shapes[value.type]!.validateSync(value, { strict: true });
  } catch {
    return null;
  }
}

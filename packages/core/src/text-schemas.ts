import { validate } from "uuid";
import { string } from "yup";
import { isDay } from "./days";

/** A required string that `passes`, or else a message saying what it must be. */
export const textRule = (description: string, passes: (text: string) => boolean) => {
  const message = `\${path} must be ${description}`;
  return string()
    .typeError(message)
    .required(message)
    .test({ message, skipAbsent: true, test: passes });
};

export const isId = (text: string) => validate(text) && text === text.toLowerCase();

export const idRule = textRule("a lower-case UUID", isId);

export const dayRule = textRule("a real date, as YYYY-MM-DD", isDay);

import { textRule } from "@desktally/core/text-schemas";
import { boolean, number, object, string } from "yup";

const BAD_PORT = "PORT must be a whole number from 0 to 65535";

const schema = object({
  DATABASE_URL: textRule(
    "PostgreSQL's address, as postgres://user:password@host:5432/database",
    (url) => /^postgres(ql)?:\/\//.test(url),
  ),
  HOST: string().default("127.0.0.1"),
  PORT: number()
    .typeError(BAD_PORT)
    .integer(BAD_PORT)
    .min(0, BAD_PORT)
    .max(65535, BAD_PORT)
    .default(8787),
  TRUST_PROXY: boolean().typeError("TRUST_PROXY must be true or false"),
});

/** A setting left empty counts as not set. */
export const readSettings = (environment: NodeJS.ProcessEnv) =>
  schema.validateSync(
    Object.fromEntries(
      Object.keys(schema.fields).map((name) => [name, environment[name]?.trim() || undefined]),
    ),
  );

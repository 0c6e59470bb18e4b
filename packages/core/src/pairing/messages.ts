import {
  array,
  boolean,
  mixed,
  number,
  object,
  string,
  type InferType,
  type ObjectShape,
} from "yup";
import { ROW_WIDTHS } from "../entities";
import { rosterProblem, type SeatMark } from "../marks";
import { dayRule } from "../text-schemas";
import type { Tagged } from "./tagged";

const grant = object({
  className: string().required(),
  subject: string().required(),
  date: dayRule,
  studentCount: number().required(),
  vacantSeats: array(number().required()).required(),
  seatsPerRow: number<(typeof ROW_WIDTHS)[number]>().oneOf(ROW_WIDTHS).nullable(),
})
  .required()
  .test((roster) => rosterProblem(roster) === null);

const carrying = <Shape extends ObjectShape>(shape: Shape) =>
  object({ payload: object(shape).required() });

/** The messages that travel encrypted. */
export const MESSAGES = {
  join: carrying({ deviceName: string().defined() }),
  approve: carrying({}),
  grant: object({ payload: grant }),
  reject: carrying({
    reason: string()
      .required()
      .oneOf(["rejected", "not approved", "invalid marks", "already submitted"] as const),
    /** With "already submitted": the count that the teacher holds is this very one. */
    same: boolean(),
  }),
  submit: carrying({ marks: mixed<SeatMark[]>().required() }),
  ack: carrying({}),
  close: carrying({
    reason: string()
      .required()
      .oneOf(["cancelled", "closed"] as const),
  }),
};

export type Message = Tagged<typeof MESSAGES>;
export type Grant = InferType<typeof grant>;
export type ReasonOf<Type extends "reject" | "close"> = Extract<
  Message,
  { type: Type }
>["payload"]["reason"];

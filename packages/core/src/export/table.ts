import Papa from "papaparse";
import { keepAsText } from "./spreadsheet";

/** A name as one cell. A semicolon is quoted for spreadsheets that part cells there too. */
export const nameCell = (name: string) =>
  Papa.unparse([[keepAsText(name)]], { quotes: (cell: string) => /^'|;/.test(cell) });

/** Takes `nameCell`s, numbers, dates and fixed words. Examining those too would be most of the work. */
export const toCsvText = (rows: (string | number | null)[][]) =>
  `${Papa.BYTE_ORDER_MARK}${rows.map((row) => row.join(",")).join("\r\n")}\r\n`;

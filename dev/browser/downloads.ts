import { hasFault } from "./faults";

const link = document.createElement("a");

export function writeCsv(fileName: string, text: string) {
  URL.revokeObjectURL(link.href);
  link.download = fileName;
  return URL.createObjectURL(new Blob([text], { type: "text/csv" }));
}

/** A download stands in for the share sheet. */
export async function shareCsv(uri: string) {
  if (hasFault("shareFails")) throw new Error("No app accepted the file.");
  if (hasFault("shareHangs")) await new Promise(() => {});
  link.href = uri;
  link.click();
}

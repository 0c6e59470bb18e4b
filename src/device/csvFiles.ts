import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export function writeCsv(fileName: string, text: string): string {
  // The last file stays until the next export, since the app that it was shared to may read it late.
  const folder = new Directory(Paths.cache, "exports");
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, fileName);
  file.create();
  file.write(new TextEncoder().encode(text));
  return file.uri;
}

export const shareCsv = (uri: string) =>
  shareAsync(uri, {
    mimeType: "text/csv",
    UTI: "public.comma-separated-values-text",
    dialogTitle: "Export CSV",
  });

import { monthAround, type DayRange } from "@desktally/core/days";
import { causeOf } from "@desktally/core/errors";
import type { Grouping } from "@desktally/core/export/file-name";
import { exportForm } from "@desktally/core/forms";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import { useFormik } from "formik";
import { useRecordCount, useSyncSummary } from "../../../hooks/queries";
import { useAttempt } from "../../../hooks/useAttempt";
import { useServices } from "../../../hooks/useServices";
import type { Routes } from "../../../types/routes";

type Values = Routes["Export"] & DayRange & { mode: "month" | "range"; grouping: Grouping };

const filterOf = ({ classId, subjectId, mode, month, start, end }: Values) => ({
  classId,
  subjectId,
  range: mode === "month" ? monthAround(month) : { start, end },
});

const UNFINISHED_RESTORE = {
  title: "Export before the restore is finished?",
  message: "The file will lack any records that have not arrived yet.",
  answers: ["Export anyway"],
};

export function useExportForm(viewed: Routes["Export"]) {
  const { records, device } = useServices();
  const restoring = useSyncSummary().data?.restoring;
  const { ask, tell } = useOverlays();
  const attempt = useAttempt();

  async function exportCsv(values: Values) {
    if (restoring && !(await ask(UNFINISHED_RESTORE))) return;
    const file = await records.buildExport(filterOf(values), values.grouping);
    if (!file)
      return void tell(
        "Nothing to export",
        "There are no records for this choice. Try other dates or another subject.",
      );
    // Not awaited: a share sheet that never answers must not keep the form busy.
    device
      .shareCsv(device.writeCsv(file.fileName, file.text))
      .catch((error: unknown) =>
        tell("Could not share the file", `Try Export CSV again.\n\n${causeOf(error)}`),
      );
  }

  const form = useFormik<Values>({
    initialValues: { mode: "month", grouping: "day", ...viewed, ...monthAround(viewed.month) },
    validationSchema: exportForm,
    onSubmit: (values) => attempt(() => exportCsv(values), "Could not export"),
  });
  return { form, total: useRecordCount(filterOf(form.values)).data };
}

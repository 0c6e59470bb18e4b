import { monthAround, type DayRange } from "@desktally/core/days";
import { causeOf } from "@desktally/core/errors";
import { exportForm } from "@desktally/core/forms";
import { useOverlays } from "@desktally/ui/useOverlays";
import { useFormik } from "formik";
import { useCallback } from "react";
import type { Db } from "../../../db/database";
import { buildExport } from "../../../db/export";
import { countRecords } from "../../../db/records";
import { useAttempt } from "../../../hooks/useAttempt";
import { useRead } from "../../../hooks/useRead";
import { useTeacher } from "../../../hooks/useTeacher";
import type { Routes } from "../../../types/routes";

type Values = Routes["Export"] & DayRange & { mode: "month" | "range" };

const filterOf = ({ classId, subjectId, mode, month, start, end }: Values) => ({
  classId,
  subjectId,
  range: mode === "month" ? monthAround(month) : { start, end },
});

export function useExportForm(viewed: Routes["Export"]) {
  const { database, device } = useTeacher();
  const { ask } = useOverlays();
  const attempt = useAttempt();

  async function exportCsv(values: Values) {
    const file = await database.read((db) => buildExport(db, filterOf(values)));
    if (!file) {
      return void ask({
        title: "Nothing to export",
        message: "There are no records for this choice. Try other dates or another subject.",
      });
    }
    // Not awaited: a share sheet that never answers must not keep the form busy.
    device.shareCsv(device.writeCsv(file.fileName, file.text)).catch((error: unknown) =>
      ask({
        title: "Could not share the file",
        message: `Try Export CSV again.\n\n${causeOf(error)}`,
      }),
    );
  }

  const form = useFormik<Values>({
    initialValues: { mode: "month", ...viewed, ...monthAround(viewed.month) },
    validationSchema: exportForm,
    onSubmit: (values) => attempt(() => exportCsv(values), "Could not export"),
  });
  const { values } = form;
  const total = useRead(useCallback((db: Db) => countRecords(db, filterOf(values)), [values])).data;
  return { form, total };
}

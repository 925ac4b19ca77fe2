import type {
  DateOrder,
  ImportField,
  ImportQuestion,
  PatientImportReport,
  SheetColumn,
} from "@rubrica/clinical/patientImport";
import { useEffect, useState } from "react";
import { UNTRACKED } from "../../../store/baseApi";
import { useAppDispatch } from "../../../store/hooks";
import { importApi, type ImportChoices } from "../api";
import { applyColumnFields, assignColumnField } from "../columnChoices";

export type DateQuestion = Extract<ImportQuestion, { code: "ambiguous_dates" }>;

export type ImportCheck = {
  choices: ImportChoices;
  columns: SheetColumn[];
  /** Undefined until the server has checked the file with the current `choices`. */
  report: PatientImportReport | undefined;
  error: unknown;
  /** Stays once answered, so that the answer can be changed. */
  dateQuestion: DateQuestion | null;
  chooseField: (index: number, field: ImportField | null) => void;
  chooseDateOrder: (dateOrder: DateOrder) => void;
  retryCheck: () => void;
};

type CheckResult = { choices: ImportChoices; report?: PatientImportReport; error?: unknown };

function findBirthDateIndex(columns: SheetColumn[]): number | undefined {
  return columns.find(({ field }) => field === "birthDate")?.index;
}

/** Makes a dry run of `content`, and another after each choice. */
export function useImportCheck(content: ArrayBuffer): ImportCheck {
  const dispatch = useAppDispatch();
  const [choices, setChoices] = useState<ImportChoices>({ columnFields: {} });
  const [result, setResult] = useState<CheckResult | null>(null);
  const [checkedColumns, setCheckedColumns] = useState<SheetColumn[]>([]);
  const [dateQuestion, setDateQuestion] = useState<DateQuestion | null>(null);
  const columns = applyColumnFields(checkedColumns, choices.columnFields);
  const currentResult = result?.choices === choices ? result : null;

  useEffect(() => {
    let isOutdated = false;
    const request = importApi.endpoints.checkImport.initiate({ content, ...choices }, UNTRACKED);
    void dispatch(request).then(({ data: report, error }) => {
      if (isOutdated) return;
      setResult({ choices, report, error });
      if (report) setCheckedColumns(report.columns);
      if (report?.question?.code === "ambiguous_dates") setDateQuestion(report.question);
    });
    return () => {
      isOutdated = true;
    };
  }, [dispatch, content, choices]);

  function chooseField(index: number, field: ImportField | null): void {
    const columnFields = { ...choices.columnFields, ...assignColumnField(columns, index, field) };
    // The order of day and month was given for one column.
    const hasSameDates =
      findBirthDateIndex(columns) === findBirthDateIndex(applyColumnFields(columns, columnFields));
    if (!hasSameDates) setDateQuestion(null);
    setChoices({ columnFields, dateOrder: hasSameDates ? choices.dateOrder : undefined });
  }

  return {
    choices,
    columns,
    report: currentResult?.report,
    error: currentResult?.error,
    dateQuestion,
    chooseField,
    chooseDateOrder: (dateOrder) => setChoices({ ...choices, dateOrder }),
    retryCheck: () => setChoices({ ...choices }),
  };
}

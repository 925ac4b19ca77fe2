import type { CalendarDate } from "@rubrica/clinical/common";
import {
  listChangedFieldNames,
  parseConditionInput,
  pickConditionFields,
  type Condition,
  type ConditionInput,
} from "@rubrica/clinical/conditions";
import type { AppThunk, RootState } from "../../store/createStore";
import { createItem, type PatientReference } from "../../store/outboxItems";
import { saveItem, type SaveOutcome } from "../sync/saveRecords";
import { applyConditionRows } from "./applyConditionRows";

type ConditionValues = PatientReference & {
  id: string;
  input: ConditionInput;
  /** Of the visit that adds the condition. */
  date?: CalendarDate;
};

/** Set when a form is saved again under an id that its first attempt has already stored. */
function selectConfirmedCondition({ recentWrites }: RootState, id: string): Condition | undefined {
  const row = recentWrites.find((write) => write.id === id)?.row;
  return row ? applyConditionRows([], [row])[0] : undefined;
}

/** `input` must be valid. `openedCondition` is what an edit started from. */
export function saveCondition(
  { id, input, patientId, patientName, date }: ConditionValues,
  openedCondition: Condition | null = null,
): AppThunk<Promise<SaveOutcome>> {
  return async (dispatch, getState) => {
    const fields = parseConditionInput(input);
    const content = { patientId, patientName, fields, ...(date && { date }) };
    const pendingItem = getState().outbox.items[id];
    if (pendingItem?.kind === "condition") {
      return dispatch(
        saveItem({ ...pendingItem, content: { ...pendingItem.content, ...content } }),
      );
    }

    const item = createItem("condition", id, content);
    const base = openedCondition ?? selectConfirmedCondition(getState(), id);
    if (!base) return dispatch(saveItem(item));
    if (listChangedFieldNames(base, fields).length === 0) return "synced";

    const baseContent = { ...content, fields: pickConditionFields(base) };
    return dispatch(saveItem({ ...item, baseContent, baseRevision: base.revision }));
  };
}

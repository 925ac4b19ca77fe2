import { pickConditionFields, type Condition } from "@rubrica/clinical/conditions";
import type { AppThunk } from "../../store/createStore";
import { createItem, mayExistOnServer } from "../../store/outboxItems";
import { removeItem } from "../../store/outboxSlice";
import { saveItem } from "../sync/saveRecords";

/** A condition that never left this phone is deleted, and leaves no entry. */
export function removeCondition(condition: Condition, patientName: string): AppThunk {
  const { id, patientId, revision } = condition;
  const fields = pickConditionFields(condition);
  const content = { patientId, patientName, fields, isRemoved: true };
  return async (dispatch, getState) => {
    const pendingItem = getState().outbox.items[id];
    if (pendingItem?.kind !== "condition") {
      await dispatch(saveItem({ ...createItem("condition", id, content), baseRevision: revision }));
    } else if (mayExistOnServer(pendingItem)) {
      await dispatch(saveItem({ ...pendingItem, content }));
    } else {
      dispatch(removeItem(id));
    }
  };
}

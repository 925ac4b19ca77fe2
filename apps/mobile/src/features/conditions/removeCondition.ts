import type { Condition } from "@rubrica/clinical/conditions";
import { buildConditionFacts } from "@rubrica/clinical/history";
import { isNotFoundError } from "../../api/errors";
import { baseApi, UNTRACKED } from "../../store/baseApi";
import type { AppThunk } from "../../store/createStore";
import { mayExistOnServer } from "../../store/outboxItems";
import { removeItem } from "../../store/outboxSlice";
import {
  conditionEndpoints,
  listConditionTags,
  recordConditionWrite,
} from "../sync/conditionRequests";

/** Needs a connection, unless the condition never left this phone. */
export function removeCondition(condition: Condition): AppThunk {
  const { id, patientId } = condition;
  // Queued, so that no upload of the condition is under way.
  return (dispatch, getState, { enqueueUpload }) =>
    enqueueUpload(async () => {
      const { outbox, session } = getState();
      const pendingItem = outbox.items[id];
      if (pendingItem && !mayExistOnServer(pendingItem)) return void dispatch(removeItem(id));

      const request = conditionEndpoints.deleteCondition.initiate({ id, patientId }, UNTRACKED);
      const { error } = await dispatch(request);
      // An upload with no answer may never have arrived.
      if (error && !isNotFoundError(error)) throw error;
      if (getState().session.token !== session.token) return;

      dispatch(removeItem(id));
      dispatch(recordConditionWrite(patientId, buildConditionFacts(condition, null, "removed")));
      dispatch(baseApi.util.invalidateTags(listConditionTags(patientId)));
    });
}

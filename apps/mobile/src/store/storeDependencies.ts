import type { HttpClient } from "../api/httpClient";
import type { DeviceServices } from "../services/deviceServices";
import type { TaskQueue } from "../utils/taskQueue";
import type { AccountPersistence } from "./persistence/accountPersistence";

/** The extra argument of every thunk. */
export type StoreDependencies = {
  services: DeviceServices;
  httpClient: HttpClient;
  persistence: AccountPersistence;
  /** Serialises outbox uploads. */
  enqueueUpload: TaskQueue;
  /** Files have their own queue, so that a slow one never delays a record. */
  enqueueFileUpload: TaskQueue;
};

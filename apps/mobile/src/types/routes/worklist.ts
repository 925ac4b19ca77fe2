import type { WorklistName } from "@rubrica/clinical/worklist";

export type WorklistRoutes = {
  Worklist: { name: WorklistName };
};

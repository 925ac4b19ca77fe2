import type { JobDefinition } from "../jobs/jobDefinition";

export const deliveryJobs: JobDefinition[] = [];

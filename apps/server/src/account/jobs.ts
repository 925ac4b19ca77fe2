import type { JobDefinition } from "../jobs/jobDefinition";

export const accountJobs: JobDefinition[] = [];

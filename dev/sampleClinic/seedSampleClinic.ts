import type { Settings } from "../../apps/server/src/settings";

export type SampleLogin = { profession: string; email: string; password: string; pin: string };

export async function seedSampleClinic(_settings: Settings): Promise<SampleLogin[]> {
  return [];
}

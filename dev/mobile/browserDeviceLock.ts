import type { DeviceLock } from "../../apps/mobile/src/services/deviceLock";

export const browserDeviceLock: DeviceLock = { deleteSigningSecret: async () => {} };

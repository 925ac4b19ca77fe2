export type DeviceLock = { deleteSigningSecret(): Promise<void> };

export const expoDeviceLock: DeviceLock = { deleteSigningSecret: async () => {} };

import { NativeDateTimeInput } from "../components/NativeDateTimeInput";
import { expoDeviceLock } from "./deviceLock";
import type { DeviceServices } from "./deviceServices";
import { expoPdfService } from "./pdfService";
import { expoSecretStore } from "./secretStore";

export const expoServices: DeviceServices = {
  secretStore: expoSecretStore,
  deviceLock: expoDeviceLock,
  pdf: expoPdfService,
  push: null,
  DateTimeInput: NativeDateTimeInput,
};

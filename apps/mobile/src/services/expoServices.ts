import { File } from "expo-file-system";
import { NativeDateTimeInput } from "../components/NativeDateTimeInput";
import { expoDeviceLock } from "./deviceLock";
import type { DeviceServices } from "./deviceServices";
import { expoPdfService } from "./pdfService";
import { expoSecretStore } from "./secretStore";

export const expoServices: DeviceServices = {
  secretStore: expoSecretStore,
  deviceLock: expoDeviceLock,
  pdf: expoPdfService,
  deletePickedFile: (uri) => new File(uri).delete(),
  push: null,
  DateTimeInput: NativeDateTimeInput,
};

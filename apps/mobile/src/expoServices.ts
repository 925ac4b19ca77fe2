import { File } from "expo-file-system";
import { NativeDateTimeInput } from "./components/fields/NativeDateTimeInput";
import { expoDeviceLock } from "./services/deviceLock";
import type { DeviceServices } from "./services/deviceServices";
import { expoFileService } from "./services/fileService";
import { expoSecretStore } from "./services/secretStore";

export const expoServices: DeviceServices = {
  secretStore: expoSecretStore,
  deviceLock: expoDeviceLock,
  files: expoFileService,
  deletePickedFile: (uri) => new File(uri).delete(),
  push: null,
  DateTimeInput: NativeDateTimeInput,
};

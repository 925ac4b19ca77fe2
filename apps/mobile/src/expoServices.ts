import { NativeDateTimeInput } from "./components/fields/NativeDateTimeInput";
import { expoDeviceLock } from "./services/deviceLock";
import type { DeviceServices } from "./services/deviceServices";
import { deletePickedFile, expoFilePicker } from "./services/filePicker";
import { expoFileService } from "./services/fileService";
import { expoSecretStore } from "./services/secretStore";
import { shareText } from "./services/shareText";

export const expoServices: DeviceServices = {
  secretStore: expoSecretStore,
  deviceLock: expoDeviceLock,
  files: expoFileService,
  filePicker: expoFilePicker,
  deletePickedFile,
  shareText,
  push: null,
  DateTimeInput: NativeDateTimeInput,
};

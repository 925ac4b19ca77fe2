import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { createApp } from "../../apps/mobile/App";
import type { DeviceServices } from "../../apps/mobile/src/services/deviceServices";
import { API_URL } from "./apiUrl";
import { BrowserDateTimeInput } from "./BrowserDateTimeInput";
import { browserDeviceLock } from "./browserDeviceLock";
import { browserFilePicker } from "./browserFilePicker";
import { browserFileService } from "./browserFileService";
import { browserSecretStore } from "./browserSecretStore";
import { browserShareText } from "./browserShareText";
import { createPollingPushService } from "./pollingPushService";

const browserServices: DeviceServices = {
  secretStore: browserSecretStore,
  deviceLock: browserDeviceLock,
  files: browserFileService,
  filePicker: browserFilePicker,
  deletePickedFile: (uri) => URL.revokeObjectURL(uri),
  shareText: browserShareText,
  push: null,
  DateTimeInput: BrowserDateTimeInput,
};

/**
 * Not imported. For the web, Metro takes pdf-lib's ES build, whose tslib 1.14 wrapper reads a default
 * export that does not exist, and throws. For phones it takes the CommonJS build.
 */
function loadExpoServices(): DeviceServices {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require("../../apps/mobile/src/expoServices").expoServices;
}

const services = Platform.OS === "web" ? browserServices : loadExpoServices();

registerRootComponent(
  createApp({ ...services, push: createPollingPushService(services.secretStore) }, API_URL),
);

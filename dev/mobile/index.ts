import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { createApp } from "../../apps/mobile/App";
import type { DeviceServices } from "../../apps/mobile/src/services/deviceServices";
import { expoServices } from "../../apps/mobile/src/services/expoServices";
import { API_URL } from "./apiUrl";
import { BrowserDateTimeInput } from "./BrowserDateTimeInput";
import { browserDeviceLock } from "./browserDeviceLock";
import { browserPdfService } from "./browserPdfService";
import { browserSecretStore } from "./browserSecretStore";
import { createPollingPushService } from "./pollingPushService";

const browserServices: DeviceServices = {
  secretStore: browserSecretStore,
  deviceLock: browserDeviceLock,
  pdf: browserPdfService,
  push: null,
  DateTimeInput: BrowserDateTimeInput,
};

const services = Platform.OS === "web" ? browserServices : expoServices;

registerRootComponent(
  createApp({ ...services, push: createPollingPushService(services.secretStore) }, API_URL),
);

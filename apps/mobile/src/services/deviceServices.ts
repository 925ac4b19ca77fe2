import { createContext, use, type ComponentType } from "react";
import type { DeviceLock } from "./deviceLock";
import type { FilePicker } from "./filePicker";
import type { FileService } from "./fileService";
import type { PushService } from "./pushService";
import type { SecretStore } from "./secretStore";

export type DateTimeInputProps = {
  label: string;
  mode: "date" | "time";
  /** `YYYY-MM-DD` or `HH:mm`, according to `mode`. */
  value: string | null;
  onChange: (value: string | null) => void;
};

export type DeviceServices = {
  secretStore: SecretStore;
  deviceLock: DeviceLock;
  files: FileService;
  filePicker: FilePicker;
  /** Deletes the copy that a picker made. */
  deletePickedFile(uri: string): void;
  /** Opens the share sheet. Resolves to false when the phone reports that it was dismissed. */
  shareText(message: string): Promise<boolean>;
  push: PushService | null;
  DateTimeInput: ComponentType<DateTimeInputProps>;
};

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const services = use(DeviceServicesContext);
  if (!services) throw new Error("useDeviceServices requires a DeviceServicesContext provider");
  return services;
}

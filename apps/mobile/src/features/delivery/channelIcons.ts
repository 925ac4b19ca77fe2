import type { Channel } from "@rubrica/clinical/deliveries";
import type { IconName } from "../../components/Icon";

export const CHANNEL_ICONS: Record<Channel, IconName> = {
  email: "mail-outline",
  sms: "chatbubble-outline",
};

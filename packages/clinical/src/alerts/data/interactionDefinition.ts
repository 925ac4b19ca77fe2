import type { Localized } from "../../common";
import type { Severity } from "../alert";

/** Applies in both directions. Each side is a comma-separated list of ingredient, class or group ids. */
export type InteractionDefinition = {
  between: [string, string];
  severity: Severity;
  message: Localized;
};

import { createLocalized, type Localized } from "../common";

/** One message that says each of `messages` once, or null when there are none. */
export function joinMessages(messages: readonly (Localized | null)[]): Localized | null {
  const presentMessages = messages.filter((message) => message !== null);
  if (presentMessages.length === 0) return null;
  return createLocalized((language) =>
    [...new Set(presentMessages.map((message) => message[language]))].join(" "),
  );
}

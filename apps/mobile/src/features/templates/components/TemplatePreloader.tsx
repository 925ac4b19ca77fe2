import { useTemplates } from "../hooks/useTemplates";

/** Keeps the templates in the response cache, so that My documents is there offline. */
export function TemplatePreloader(): null {
  useTemplates();
  return null;
}

import type { DocumentBody } from "@rubrica/clinical/documents";
import { listProtocolBodies } from "@rubrica/clinical/protocols";
import type { TemplateChoice } from "@rubrica/clinical/templates";
import { useProtocols } from "../../protocols/hooks/useProtocols";
import { useTemplates } from "./useTemplates";

export type StartOption = TemplateChoice & {
  source: "template" | "protocol" | "starter";
  /** True for a protocol that also holds other documents. */
  hasOtherParts?: boolean;
};

/** The templates and protocol parts that have the type and kind of `body`. */
export function useStartOptions({ type, kind }: DocumentBody): StartOption[] {
  const { ownTemplates, starterTemplates } = useTemplates();
  const { protocols } = useProtocols();
  const protocolParts = protocols.flatMap((protocol) =>
    listProtocolBodies(protocol).map((body, _index, bodies) => ({
      id: protocol.id,
      name: protocol.name,
      body,
      hasOtherParts: bodies.length + protocol.templateIds.length > 1,
    })),
  );
  return [
    ...ownTemplates.map((template): StartOption => ({ ...template, source: "template" })),
    ...protocolParts.map((part): StartOption => ({ ...part, source: "protocol" })),
    ...starterTemplates.map((template): StartOption => ({ ...template, source: "starter" })),
  ].filter(({ body }) => body.type === type && body.kind === kind);
}

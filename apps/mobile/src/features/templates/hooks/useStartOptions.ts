import type { DocumentBody } from "@rubrica/clinical/documents";
import { listProtocolBodies, type Protocol } from "@rubrica/clinical/protocols";
import type { Template, TemplateChoice } from "@rubrica/clinical/templates";
import type { ListQuery } from "../../../api/useAllPages";
import { useProtocols } from "./useProtocols";
import { useTemplates } from "./useTemplates";

export type StartOption = TemplateChoice & {
  source: "template" | "protocol" | "starter";
  /** True for a protocol that also holds other documents. */
  hasOtherParts?: boolean;
};

function listProtocolOptions(protocol: Protocol): StartOption[] {
  const { id, name, templateIds } = protocol;
  const bodies = listProtocolBodies(protocol);
  const hasOtherParts = bodies.length + templateIds.length > 1;
  return bodies.map((body) => ({ id, name, body, hasOtherParts, source: "protocol" }));
}

type StartOptions = {
  options: StartOption[];
  templatesQuery: ListQuery<Template>;
  protocolsQuery: ListQuery<Protocol>;
};

/** The templates and protocol parts that have this `type` and `kind`. */
export function useStartOptions({ type, kind }: Pick<DocumentBody, "type" | "kind">): StartOptions {
  const { ownTemplates, starterTemplates, query: templatesQuery } = useTemplates();
  const { protocols, query: protocolsQuery } = useProtocols();
  const options = [
    ...ownTemplates.map((template): StartOption => ({ ...template, source: "template" })),
    ...protocols.flatMap(listProtocolOptions),
    ...starterTemplates.map((template): StartOption => ({ ...template, source: "starter" })),
  ].filter(({ body }) => body.type === type && body.kind === kind);
  return { options, templatesQuery, protocolsQuery };
}

import { listProtocolValues } from "@rubrica/clinical/protocols";
import {
  getBodyTypeLabel,
  listBodyValues,
  listStarterTemplates,
} from "@rubrica/clinical/templates";
import type { ComponentChildren } from "preact";
import { listProtocols } from "../../protocols/queries";
import { listTemplates } from "../../templates/queries";
import { generateHtmlPage, ListedSection, ValueList } from "./archivePage";
import { generateJsonArray, generatePages, type ArchiveSession } from "./archiveSession";
import { listTemplateNames } from "./queries";
import { ARCHIVE_FILE_NAMES, ARCHIVE_WORDING } from "./wording";
import type { ZipEntry } from "../../common/generateZip";

async function* generateTemplateParts(session: ArchiveSession): AsyncGenerator<ComponentChildren> {
  const { language } = session;
  yield <h1>{ARCHIVE_WORDING[language].templates}</h1>;
  for await (const templates of generatePages(session, listTemplates)) {
    yield templates.map(({ name, body }) => (
      <ListedSection title={name} aside={getBodyTypeLabel(body, language)}>
        <ValueList values={listBodyValues(body, language)} />
      </ListedSection>
    ));
  }
}

async function* generateProtocolParts(session: ArchiveSession): AsyncGenerator<ComponentChildren> {
  const { language } = session;
  const allTemplates = [
    ...(await session.runAsTenant(listTemplateNames)),
    ...listStarterTemplates(language),
  ];
  const templatesById = new Map(allTemplates.map((template) => [template.id, template]));
  yield <h1>{ARCHIVE_WORDING[language].protocols}</h1>;
  for await (const protocols of generatePages(session, listProtocols)) {
    yield protocols.map((protocol) => {
      const templates = protocol.templateIds.flatMap((id) => templatesById.get(id) ?? []);
      const values = listProtocolValues(protocol, templates, language);
      return (
        <ListedSection title={protocol.name}>
          <ValueList values={values.filter(({ path }) => path !== "name")} />
        </ListedSection>
      );
    });
  }
}

/** The templates and the protocols, each as a page and as the API's JSON. */
export function listTemplateEntries(session: ArchiveSession): ZipEntry[] {
  const { language } = session;
  const names = ARCHIVE_FILE_NAMES[language];
  const wording = ARCHIVE_WORDING[language];
  function generatePage(
    title: string,
    parts: AsyncIterable<ComponentChildren>,
  ): AsyncIterable<string> {
    return generateHtmlPage({ language, title, footerText: title }, parts);
  }

  return [
    {
      path: `${names.templates}.html`,
      chunks: generatePage(wording.templates, generateTemplateParts(session)),
    },
    {
      path: `${names.templates}.json`,
      chunks: generateJsonArray(generatePages(session, listTemplates)),
    },
    {
      path: `${names.protocols}.html`,
      chunks: generatePage(wording.protocols, generateProtocolParts(session)),
    },
    {
      path: `${names.protocols}.json`,
      chunks: generateJsonArray(generatePages(session, listProtocols)),
    },
  ];
}

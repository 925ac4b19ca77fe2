import { posix } from "node:path";
import { createTooMuchContentError } from "@rubrica/clinical/patientSheets";
import { decodeEntities, type XmlAttributes } from "./parseXml";
import { WORKBOOK_PATH, type WorkbookArchive } from "./workbookArchive";

const RELATIONSHIPS_PATH = "xl/_rels/workbook.xml.rels";
const MAX_ELEMENT_COUNT = 2000;
/** Above the number that the schema gives any of the listed elements. */
const MAX_ATTRIBUTE_COUNT = 50;
/** Each sheet keeps its last rows unpacked, and a survey of each of its columns. */
const MAX_SHEET_COUNT = 255;

export type WorkbookLayout = {
  /** In the order of their tabs, without charts. */
  sheets: { name: string; path: string }[];
  sharedStringsPath: string | undefined;
  stylesPath: string | undefined;
  /** Day 0 is 1 January 1904, as in old Excel for Mac. */
  uses1904Dates: boolean;
};

type Relationship = { id: string | undefined; type: string; path: string };
type Element = { name: string; attributes: XmlAttributes };

async function listElements(
  archive: WorkbookArchive,
  path: string,
  names: string[],
): Promise<Element[]> {
  const elements: Element[] = [];
  await archive.parsePart(path, {
    onOpenTag(name, getAttributes) {
      if (!names.includes(name)) return;
      const attributes = getAttributes();
      elements.push({ name, attributes });
      const attributeCount = Object.keys(attributes).length;
      if (elements.length > MAX_ELEMENT_COUNT || attributeCount > MAX_ATTRIBUTE_COUNT) {
        throw createTooMuchContentError();
      }
    },
  });
  return elements;
}

function toRelationship({ attributes: { Id, Type = "", Target } }: Element): Relationship {
  // A target is relative to "/xl", or absolute.
  const path = posix.resolve("/xl", decodeEntities(Target)).slice(1);
  return { id: Id, type: posix.basename(Type), path };
}

/** The attribute is usually `r:id`, but its prefix is the writer's choice. */
function getRelationshipId(attributes: XmlAttributes): string | undefined {
  return Object.entries(attributes).find(([name]) => name.endsWith(":id"))?.[1];
}

export async function readWorkbookLayout(archive: WorkbookArchive): Promise<WorkbookLayout> {
  const relationships = (await listElements(archive, RELATIONSHIPS_PATH, ["Relationship"])).map(
    toRelationship,
  );
  const elements = await listElements(archive, WORKBOOK_PATH, ["sheet", "workbookPr"]);

  function findOptionalPath(partType: string): string | undefined {
    const path = relationships.find(({ type }) => type === partType)?.path;
    return path && archive.getByteCount(path) ? path : undefined;
  }

  const sheets = elements
    .filter(({ name }) => name === "sheet")
    .flatMap(({ attributes }) => {
      const sheetId = getRelationshipId(attributes);
      // Excel lists a macro module of a converted .xls file as a sheet with no part.
      if (sheetId === "") return [];
      const relationship = relationships.find(({ id }) => id === sheetId);
      if (!relationship) throw new Error(`Workbook has no relationship with id ${sheetId}`);
      const sheet = { name: decodeEntities(attributes.name), path: relationship.path };
      return relationship.type === "worksheet" ? [sheet] : [];
    });
  if (sheets.length > MAX_SHEET_COUNT) throw createTooMuchContentError();
  return {
    sheets,
    sharedStringsPath: findOptionalPath("sharedStrings"),
    stylesPath: findOptionalPath("styles"),
    uses1904Dates: elements.some(({ attributes }) =>
      /^(?:1|true)$/.test(attributes.date1904 ?? ""),
    ),
  };
}

import { formatLongDate, type CalendarDate } from "@rubrica/clinical/common";
import {
  formatMeasurementName,
  getCatalogMeasurement,
  MEASUREMENT_CODES,
} from "@rubrica/clinical/measurements";
import { PDFDocument, StandardFonts } from "pdf-lib";
import type { SampleValues } from "../samplePatient";
import { renderJpeg } from "./renderJpeg";

// Lengths are points, from the top left of an A4 page.
const PAGE = { width: 595, height: 842 };
const MARGIN = 56;
const RESULT_X = 350;
const UNIT_X = 440;
const TABLE_Y = 240;
const ROW_HEIGHT = 32;

type LaboratoryReport = { patientName: string; date: CalendarDate; values: SampleValues };

type TextRun = { text: string; x: number; y: number; size: number; isBold?: boolean };

type Layout = { textRuns: TextRun[]; ruleOffsets: number[] };

function buildLayout({ patientName, date, values }: LaboratoryReport): Layout {
  const textRuns: TextRun[] = [
    { text: "Laboratório Ipê Amarelo", x: MARGIN, y: 84, size: 22, isBold: true },
    { text: "Avenida das Palmeiras, 410 · São Paulo, SP", x: MARGIN, y: 104, size: 9 },
    { text: patientName, x: MARGIN, y: 160, size: 14, isBold: true },
    { text: `Collected on ${formatLongDate(date, "en")}, fasting`, x: MARGIN, y: 180, size: 10 },
    { text: "TEST", x: MARGIN, y: TABLE_Y, size: 9, isBold: true },
    { text: "RESULT", x: RESULT_X, y: TABLE_Y, size: 9, isBold: true },
    { text: "UNIT", x: UNIT_X, y: TABLE_Y, size: 9, isBold: true },
    { text: "Sample. The laboratory and the patient are invented.", x: MARGIN, y: 790, size: 8 },
  ];
  const ruleOffsets = [122, TABLE_Y + 12, 774];

  let y = TABLE_Y;
  for (const code of MEASUREMENT_CODES) {
    const value = values[code];
    if (!value) continue;
    const measurement = getCatalogMeasurement(code);
    y += ROW_HEIGHT;
    textRuns.push(
      { text: formatMeasurementName(measurement, "en"), x: MARGIN, y, size: 11 },
      { text: value, x: RESULT_X, y, size: 11, isBold: true },
      { text: measurement.unit, x: UNIT_X, y, size: 11 },
    );
    ruleOffsets.push(y + 12);
  }
  return { textRuns, ruleOffsets };
}

/** The page as photographed on a desk. */
export function drawReportPhoto(report: LaboratoryReport): Promise<Buffer> {
  const { textRuns, ruleOffsets } = buildLayout(report);
  return renderJpeg({ width: 640, height: 880, pixelsPerUnit: 2 }, [
    `<rect width="100%" height="100%" fill="#8A7460"/>`,
    `<g transform="translate(16 24) rotate(-0.9)">`,
    `<rect width="${PAGE.width}" height="${PAGE.height}" fill="#F7F5F0"/>`,
    ...ruleOffsets.map(
      (y) => `<path d="M${MARGIN} ${y}H${PAGE.width - MARGIN}" stroke="#999" stroke-width="0.5"/>`,
    ),
    ...textRuns.map(
      ({ text, x, y, size, isBold }) =>
        `<text x="${x}" y="${y}" font-size="${size}" font-weight="${isBold ? 700 : 400}">${text}</text>`,
    ),
    `</g>`,
  ]);
}

export async function drawReportPdf(report: LaboratoryReport): Promise<Buffer> {
  const { textRuns, ruleOffsets } = buildLayout(report);
  // Metadata holds the time, which would make a resumed run upload other bytes.
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const regularFont = pdf.embedStandardFont(StandardFonts.Helvetica);
  const boldFont = pdf.embedStandardFont(StandardFonts.HelveticaBold);
  const page = pdf.addPage([PAGE.width, PAGE.height]);
  for (const { text, x, y, size, isBold } of textRuns) {
    page.drawText(text, { x, y: PAGE.height - y, size, font: isBold ? boldFont : regularFont });
  }
  for (const offset of ruleOffsets) {
    const y = PAGE.height - offset;
    page.drawLine({ start: { x: MARGIN, y }, end: { x: PAGE.width - MARGIN, y }, thickness: 0.2 });
  }
  return Buffer.from(await pdf.save());
}

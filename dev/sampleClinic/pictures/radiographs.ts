import { renderJpeg } from "./renderJpeg";

// A lower tooth, centred on x = 0, with its crown at y = 0 and its apex near y = 200.
const MOLAR_CROWN =
  "M-38 66C-42 54-48 42-48 18C-50-2-28-6-14 4C-6 8 6 8 14 4C28-6 50-2 48 18C48 42 42 54 38 66";
const NARROW_CROWN = "M-21 68C-24 56-30 44-30 22C-30 4-10-2 0-2C10-2 30 4 30 22C30 44 24 56 21 68";

const MOLAR = {
  dentine: `${MOLAR_CROWN}C40 110 42 160 28 196C18 200 16 150 6 112C2 100-2 100-6 112C-14 150-12 200-24 198C-42 160-40 110-38 66`,
  enamel: `${MOLAR_CROWN}C38 40 36 20 26 20C10 26-10 26-26 20C-36 20-38 40-38 66`,
  canals: "M-24 188C-28 140-24 100-14 62H14C24 100 30 140 27 186M-15 68H15M-16 73H16",
};
const SINGLE_ROOTED_TOOTH = {
  dentine: `${NARROW_CROWN}C20 120 12 205 0 210C-12 205-20 120-21 68`,
  enamel: `${NARROW_CROWN}C20 40 16 18 0 18C-16 18-20 40-21 68`,
  canals: "M0 48V196",
};

/** From the midline to each tooth of a quadrant, central incisor first. */
const TOOTH_OFFSETS = [31, 93, 155, 217, 279, 359, 457, 555];
const FIRST_MOLAR_INDEX = 5;

/** The patient's right is on the viewer's left. */
const QUADRANTS = [
  { digit: 1, xScale: -1, yScale: -1 },
  { digit: 2, xScale: 1, yScale: -1 },
  { digit: 3, xScale: 1, yScale: 1 },
  { digit: 4, xScale: -1, yScale: 1 },
];

const FILM = `<rect width="100%" height="100%" fill="#0D0E10"/>
  <radialGradient id="lucency">
    <stop offset="0.4" stop-color="#16171A"/><stop offset="1" stop-color="#16171A" stop-opacity="0"/>
  </radialGradient>
  <linearGradient id="bone" x2="0" y2="1">
    <stop stop-color="#3C3E42"/><stop offset="0.4" stop-color="#63666B"/><stop offset="1" stop-color="#45474B"/>
  </linearGradient>`;

function drawTooth(shape: typeof MOLAR, transform: string, isRootFilled = false): string {
  return `<g transform="${transform}">
    <path d="${shape.dentine}" fill="#A4A7AC" stroke="#2E3033" stroke-width="2"/>
    <path d="${shape.enamel}" fill="#DDDFE2"/>
    <path d="${shape.canals}" fill="none" stroke="${isRootFilled ? "#FFFFFF" : "#5A5C61"}"
      stroke-width="6" stroke-linecap="round" stroke-linejoin="round"/>
  </g>`;
}

export function drawPanoramicRadiograph(missingTeeth: string[] = []): Promise<Buffer> {
  const teeth = QUADRANTS.flatMap(({ digit, xScale, yScale }) =>
    TOOTH_OFFSETS.flatMap((offset, index) => {
      if (missingTeeth.includes(`${digit}${index + 1}`)) return [];
      // The occlusal plane rises towards the back teeth.
      const position = `translate(${offset} ${-(offset ** 2) / 4200}) rotate(${-offset / 40})`;
      return drawTooth(
        index >= FIRST_MOLAR_INDEX ? MOLAR : SINGLE_ROOTED_TOOTH,
        `translate(800 450) scale(${xScale} 1) ${position} scale(1 ${yScale * 0.9}) translate(0 10)`,
      );
    }),
  );
  return renderJpeg({ width: 1600, height: 840, pixelsPerUnit: 0.75, blurSigma: 1.6 }, [
    FILM,
    `<path fill="url(#bone)" d="M60 90Q90 40 125 100Q150 190 185 130Q185 380 230 445Q800 625 1370 445
      Q1415 380 1415 130Q1450 190 1475 100Q1510 40 1540 90Q1560 420 1500 590Q1200 780 800 780
      Q400 780 100 590Q40 420 60 90M215 300Q800 455 1385 300L1340 60H260Z"/>`,
    ...[470, 800, 1130].map(
      (x) => `<ellipse cx="${x}" cy="90" rx="200" ry="140" fill="url(#lucency)"/>`,
    ),
    ...teeth,
  ]);
}

/** A lower first molar between its neighbours, before or after its root canal treatment. */
export function drawPeriapicalRadiograph(stage: "carious" | "root-filled"): Promise<Buffer> {
  const isRootFilled = stage === "root-filled";
  return renderJpeg({ width: 330, height: 270, pixelsPerUnit: 3, blurSigma: 3 }, [
    FILM,
    `<path d="M0 108Q165 96 330 100V270H0Z" fill="url(#bone)"/>`,
    `<circle cx="199" cy="224" r="22" fill="url(#lucency)"/>`,
    drawTooth(SINGLE_ROOTED_TOOTH, "translate(30 32)"),
    drawTooth(SINGLE_ROOTED_TOOTH, "translate(92 31)"),
    drawTooth(MOLAR, "translate(172 28)", isRootFilled),
    drawTooth(MOLAR, "translate(270 25) rotate(-4)"),
    isRootFilled
      ? `<path d="M160 35Q185 36 200 29Q208 52 188 62V90H158Z" fill="#FFFFFF"/>`
      : `<ellipse cx="190" cy="52" rx="20" ry="28" fill="url(#lucency)"/>`,
  ]);
}

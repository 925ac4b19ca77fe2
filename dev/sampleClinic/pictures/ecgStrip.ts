import { renderJpeg } from "./renderJpeg";

// Lengths are millimetres of paper, at 25 mm/s and 10 mm/mV.
const CANVAS = { width: 125, height: 50, pixelsPerUnit: 10 };
const BASELINE = 31;
const SAMPLES_PER_MILLIMETRE = 10;

type Wave = { offset: number; amplitude: number; width: number };

const P_WAVE: Wave = { offset: -4, amplitude: 1.4, width: 0.9 };
const QRST_WAVES: Wave[] = [
  { offset: -0.7, amplitude: -1.2, width: 0.25 },
  { offset: 0, amplitude: 13, width: 0.35 },
  { offset: 0.8, amplitude: -3, width: 0.3 },
  { offset: 6.5, amplitude: 3.2, width: 1.6 },
];

const RHYTHMS = {
  sinus: {
    beatPositions: [10, 31, 52, 73, 94, 115],
    waves: [P_WAVE, ...QRST_WAVES],
    rippleAmplitude: 0,
  },
  fibrillation: {
    beatPositions: [6, 20, 45, 62, 75, 101, 117],
    waves: QRST_WAVES,
    rippleAmplitude: 0.25,
  },
};

type RhythmName = keyof typeof RHYTHMS;

function computeDeflection(rhythmName: RhythmName, x: number): number {
  const { beatPositions, waves, rippleAmplitude } = RHYTHMS[rhythmName];
  let deflection = rippleAmplitude * (Math.sin(1.7 * x) + Math.sin(2.9 * x));
  for (const beatPosition of beatPositions) {
    for (const { offset, amplitude, width } of waves) {
      deflection += amplitude * Math.exp(-(((x - beatPosition - offset) / width) ** 2));
    }
  }
  return deflection;
}

function drawGrid(spacing: number, strokeWidth: number): string {
  const lines = Array.from({ length: CANVAS.width / spacing }, (_value, index) => {
    const position = index * spacing;
    return `M${position} 0V${CANVAS.height}M0 ${position}H${CANVAS.width}`;
  });
  return `<path d="${lines.join("")}" stroke="#E59A9A" stroke-width="${strokeWidth}"/>`;
}

export function drawEcgStrip(rhythmName: RhythmName): Promise<Buffer> {
  const points = Array.from({ length: CANVAS.width * SAMPLES_PER_MILLIMETRE }, (_value, index) => {
    const x = index / SAMPLES_PER_MILLIMETRE;
    return `${x},${(BASELINE - computeDeflection(rhythmName, x)).toFixed(2)}`;
  });
  return renderJpeg(CANVAS, [
    `<rect width="100%" height="100%" fill="#FFF4F1"/>`,
    drawGrid(1, 0.05),
    drawGrid(5, 0.18),
    `<polyline points="${points.join(" ")}" fill="none" stroke="#1C1C24" stroke-width="0.35"
      stroke-linejoin="round"/>`,
    `<text x="3" y="8" font-size="4" font-weight="bold">II</text>`,
    `<text x="3" y="47" font-size="2.6">25 mm/s · 10 mm/mV · Sample, not a real tracing</text>`,
  ]);
}

import type {VehicleType} from '../../domain/vehicleTypes';

// The livery is part of the artwork and is the same in both themes.
const BODY = '#17808F';
const SEAM = '#0E5A66';
const ACCENT = '#CDF34B';
const RUBBER = '#566C75';
const METAL = '#8FA3AA';
const RIM = '#C9D5D9';
const GLASS = '#D6ECF0';
const HEADLIGHT = '#FBBF24';
const TAIL_LIGHT = '#E11D48';

function drawStroke(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function drawShape(path: string, color: string): string {
  return `<path d="${path}" fill="${color}"/>`;
}

function drawCircle(
  x: number,
  y: number,
  radius: number,
  color: string,
): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}

function drawSolidWheel(x: number, y: number, radius: number): string {
  return (
    drawCircle(x, y, radius, RUBBER) +
    drawCircle(x, y, Math.round(radius * 0.55), RIM) +
    drawCircle(x, y, 4, RUBBER)
  );
}

function drawBicycleWheel(x: number, y: number): string {
  const tyre = `<circle cx="${x}" cy="${y}" r="41" fill="none" stroke="${RUBBER}" stroke-width="7"/>`;
  return tyre + drawCircle(x, y, 5, METAL);
}

function composeDrawing(elements: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 180">${elements.join('')}</svg>`;
}

/** SVG markup of each vehicle type in side view, facing right. */
export const VEHICLE_DRAWINGS: Record<VehicleType, string> = {
  scooter: composeDrawing([
    drawSolidWheel(84, 150, 21),
    drawSolidWheel(238, 150, 21),
    drawStroke('M58 138A29 29 0 0 1 111 141', BODY, 6),
    drawStroke('M112 148H192L224 110', BODY, 13),
    drawStroke('M118 139H184', RUBBER, 4),
    drawStroke('M238 150L204 20', BODY, 10),
    drawStroke('M212 52L222 90', ACCENT, 15),
    drawStroke('M184 20H214', RUBBER, 8),
    drawStroke('M232 122A29 29 0 0 1 262 134', BODY, 5),
    drawCircle(219, 34, 5, HEADLIGHT),
    `<rect x="51" y="131" width="8" height="8" rx="2" fill="${TAIL_LIGHT}"/>`,
  ]),
  ebike: composeDrawing([
    drawBicycleWheel(76, 128),
    drawBicycleWheel(246, 128),
    drawStroke('M30 110A50 50 0 0 1 112 93', METAL, 4),
    drawStroke('M214 90A50 50 0 0 1 280 91', METAL, 4),
    drawStroke('M76 128L146 132M76 128L128 76', BODY, 6),
    drawStroke('M120 50L146 132Q180 128 222 62M246 128L212 30', BODY, 9),
    drawStroke('M180 110L208 80', ACCENT, 15),
    drawStroke('M104 46H136M212 30L208 22H186', RUBBER, 8),
    drawShape('M226 38H268L262 66H234Z', RUBBER),
    drawCircle(146, 132, 12, RUBBER),
    drawStroke('M146 132L156 154H168', METAL, 4),
    drawStroke('M31 104L28 111', TAIL_LIGHT, 7),
  ]),
  moped: composeDrawing([
    drawSolidWheel(84, 144, 27),
    drawSolidWheel(248, 144, 27),
    drawShape(
      'M44 132Q42 88 92 86H150Q160 88 154 104Q148 126 168 126H190Q212 124 210 88L206 50H226Q244 78 244 108Q214 116 210 144H124Q118 132 100 132Z',
      BODY,
    ),
    drawShape('M216 136Q220 108 250 108Q272 108 280 130Z', BODY),
    `<rect x="66" y="70" width="90" height="18" rx="9" fill="${RUBBER}"/>`,
    `<rect x="26" y="38" width="48" height="36" rx="9" fill="${ACCENT}"/>`,
    drawCircle(230, 44, 8, HEADLIGHT),
    drawStroke('M48 76L62 92M212 36L204 14', METAL, 4),
    drawStroke('M192 40H222', RUBBER, 9),
    drawStroke('M72 110H122', ACCENT, 6),
    `<ellipse cx="201" cy="12" rx="8" ry="5" fill="${RUBBER}"/>`,
  ]),
  car: composeDrawing([
    drawShape(
      'M18 132Q14 100 26 88L50 52Q56 44 70 44H170Q186 44 198 54L232 84L284 94Q304 100 304 122V138Q304 148 294 148H30Q20 148 18 132Z',
      BODY,
    ),
    drawShape('M48 86L66 58Q68 55 74 55H118V86Z', GLASS),
    drawShape('M127 55H168Q180 55 188 62L214 86H127Z', GLASS),
    drawStroke('M122 92V140M214 92V120', SEAM, 2),
    drawStroke('M132 100H148M72 100H88', ACCENT, 4),
    drawStroke('M284 106L296 110', HEADLIGHT, 7),
    drawStroke('M23 100V112', TAIL_LIGHT, 6),
    drawSolidWheel(78, 145, 26),
    drawSolidWheel(246, 145, 26),
  ]),
};

/** Draws the left half in `elements`, and its mirror image as the right half. */
function drawBothSides(...elements: string[]): string {
  const half = elements.join('');
  return `${half}<g transform="matrix(1 0 0 -1 0 180)">${half}</g>`;
}

const CAR_TOP_VIEW = composeDrawing([
  drawBothSides(
    drawStroke('M60 31H90M229 31H259', RUBBER, 16),
    drawShape('M200 32L195 17Q194 12 199 13Q210 17 211 32Z', BODY),
  ),
  drawShape(
    'M58 29H246Q284 29 296 52Q303 68 303 90Q303 112 296 128Q284 151 246 151H58Q28 151 22 130Q17 112 17 90Q17 68 22 50Q28 29 58 29Z',
    BODY,
  ),
  drawShape(
    'M182 56L219 44Q232 66 232 90Q232 114 219 136L182 124Q188 90 182 56Z',
    GLASS,
  ),
  drawShape('M70 58L47 51Q38 90 47 129L70 122Q66 90 70 58Z', GLASS),
  `<rect x="120" y="60" width="54" height="60" rx="8" fill="${GLASS}"/>`,
  drawBothSides(
    drawShape('M58 38H122V49H76Z', GLASS),
    drawShape('M128 38H210L178 49H128Z', GLASS),
    `<rect x="134" y="66" width="30" height="19" rx="6" fill="${METAL}"/>`,
    drawStroke('M133 70V81', RUBBER, 8),
    drawStroke('M78 58H112', ACCENT, 4),
    drawStroke('M236 52Q266 54 288 68', SEAM, 2),
    drawStroke('M274 40Q286 45 291 56', HEADLIGHT, 7),
    drawStroke('M37 37Q28 42 26 53', TAIL_LIGHT, 6),
  ),
]);

/** The drawings on which damage is marked. A car is seen from above, so that its sides differ. */
export const DIAGRAM_DRAWINGS: Record<VehicleType, string> = {
  ...VEHICLE_DRAWINGS,
  car: CAR_TOP_VIEW,
};

import { ValidationError } from './errors';

export interface SignaturePoint {
  x: number;
  y: number;
}

/** The points from finger down to finger up, in dp. */
export type SignatureStroke = SignaturePoint[];

interface Bounds {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** A stroke whose extent is below this is a dot: a finger moves a little during a tap. */
const MIN_STROKE_EXTENT_DP = 10;
const IMAGE_PADDING_DP = 6;

function calculateBounds(points: SignaturePoint[]): Bounds {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { left, top, width: right - left, height: bottom - top };
}

function isSignatureEmpty(strokes: SignatureStroke[]): boolean {
  return strokes
    .map(calculateBounds)
    .every(({ width, height }) => Math.max(width, height) < MIN_STROKE_EXTENT_DP);
}

/** The first offset is `0 0`, which makes a one-point stroke visible as a dot. */
function buildPathData(stroke: SignatureStroke): string {
  const offsets = stroke.map((point, index) => {
    const previousPoint = stroke[Math.max(index - 1, 0)];
    return `${point.x - previousPoint.x} ${point.y - previousPoint.y}`;
  });
  return `M${stroke[0].x} ${stroke[0].y}l${offsets.join(' ')}`;
}

/** Builds an SVG image cropped to the strokes. Throws when the signature is empty. */
export function buildSignatureSvg(strokes: SignatureStroke[]): string {
  if (isSignatureEmpty(strokes)) {
    const message = `strokes must include one that extends at least ${MIN_STROKE_EXTENT_DP} dp`;
    throw new ValidationError('signatureEmpty', message);
  }
  const roundedStrokes = strokes
    .filter(stroke => stroke.length > 0)
    .map(stroke => stroke.map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) })));
  const bounds = calculateBounds(roundedStrokes.flat());
  const width = bounds.width + 2 * IMAGE_PADDING_DP;
  const height = bounds.height + 2 * IMAGE_PADDING_DP;
  const viewBox = [bounds.left - IMAGE_PADDING_DP, bounds.top - IMAGE_PADDING_DP, width, height];
  // A tablet's large signature is scaled down to print, so its line must be wider.
  const strokeWidth = Math.max(3, Math.round(Math.max(width / 150, height / 50)));
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" ` +
    `viewBox="${viewBox.join(' ')}"><path d="${roundedStrokes.map(buildPathData).join('')}" ` +
    `fill="none" stroke="#111A22" stroke-width="${strokeWidth}" stroke-linecap="round" ` +
    'stroke-linejoin="round"/></svg>'
  );
}

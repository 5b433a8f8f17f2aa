import { round } from 'es-toolkit/math/round';

export interface Point {
  x: number;
  y: number;
}

/** The points of one touch, in the coordinates of the signature pad. */
export type Stroke = Point[];
export type Signature = Stroke[];

export interface Bounds extends Point {
  width: number;
  height: number;
}

const MIN_SIGNATURE_SIZE = 12;

/** `signature` must have at least one point. */
export function getSignatureBounds(signature: Signature): Bounds {
  const xValues = signature.flat().map((point) => point.x);
  const yValues = signature.flat().map((point) => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

/** A stray tap on the pad counts as blank. */
export function isSignatureBlank(signature: Signature): boolean {
  if (signature.flat().length === 0) return true;
  const { width, height } = getSignatureBounds(signature);
  return Math.max(width, height) < MIN_SIGNATURE_SIZE;
}

function formatPoint({ x, y }: Point): string {
  return `${round(x, 1)} ${round(y, 1)}`;
}

// Quadratic curves between the midpoints smooth the corners of sparse touch samples.
function buildStrokePath(stroke: Stroke): string {
  const [firstPoint] = stroke;
  if (!firstPoint) return '';
  const curves = stroke.map((point, index) => {
    const nextPoint = stroke[index + 1] ?? point;
    const midpoint = { x: (point.x + nextPoint.x) / 2, y: (point.y + nextPoint.y) / 2 };
    return `Q${formatPoint(point)} ${formatPoint(midpoint)}`;
  });
  return `M${formatPoint(firstPoint)}${curves.join('')}`;
}

/** Returns SVG path data. */
export function buildSignaturePath(signature: Signature): string {
  return signature.map(buildStrokePath).join('');
}

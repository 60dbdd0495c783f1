/** The pen and paper of a signature. The paper is opaque, since JPEG would turn clear to black. */
export const INK = { penColor: '#111111', backgroundColor: '#FFFFFF', minWidth: 1, maxWidth: 3 };

// In points: about a fingertip across, and as much line as two small initials.
const LEAST = { span: 40, length: 100 };

const apart = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);
const lengthOf = ({ points }) =>
  points.slice(1).reduce((sum, point, index) => sum + apart(point, points[index]), 0);

/** Why a pad's strokes, each `{points: [{x, y}]}`, are no signature: `empty`, `tooLittle`, or null. */
export function signatureProblem(strokes) {
  if (strokes.length === 0) return 'empty';
  const length = strokes.reduce((sum, stroke) => sum + lengthOf(stroke), 0);
  const points = strokes.flatMap((stroke) => (stroke.points.length > 1 ? stroke.points : []));
  const isWide = points.some((a) => points.some((b) => apart(a, b) >= LEAST.span));
  return isWide && length >= LEAST.length ? null : 'tooLittle';
}

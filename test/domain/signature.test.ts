import {
  buildSignaturePath,
  getSignatureBounds,
  isSignatureBlank,
} from '../../src/domain/signature';

const LINE = [
  { x: 10, y: 20 },
  { x: 50, y: 40 },
];
const DOT = [{ x: 70, y: 5 }];

it('bounds all strokes of a signature', () => {
  expect(getSignatureBounds([LINE, DOT])).toEqual({ x: 10, y: 5, width: 60, height: 35 });
});

it('draws a stroke from its first point to its last', () => {
  expect(buildSignaturePath([LINE])).toBe('M10 20Q10 20 30 30Q50 40 50 40');
});

it('draws a single point as a dot', () => {
  expect(buildSignaturePath([DOT])).toBe('M70 5Q70 5 70 5');
});

it.each([
  ['no strokes', true, []],
  ['a stray tap', true, [DOT]],
  ['a line', false, [LINE]],
])('reports %s as blank: %s', (_, expected, signature) => {
  expect(isSignatureBlank(signature)).toBe(expected);
});

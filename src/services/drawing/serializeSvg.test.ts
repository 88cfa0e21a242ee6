import { serializeSvg } from './serializeSvg';
import { GRAPHITE_LIGHT } from '../theme/palettes';

const TEXT_SHAPE = {
  kind: 'text',
  x: 1,
  y: 2,
  text: '−40',
  fontSize: 11,
  fontWeight: 'semibold',
  textAnchor: 'end',
  fill: 'text',
};

function serializeShape(shape) {
  return serializeSvg({ width: 200, height: 100, shapes: [shape] }, GRAPHITE_LIGHT);
}

it("sets the view box to the drawing's size", () => {
  expect(serializeShape(TEXT_SHAPE)).toMatch(/^<svg viewBox="0 0 200 100"/);
});

it.each([
  {
    name: 'an unfilled dashed path',
    shape: { kind: 'path', d: 'M0 0H9', stroke: 'trace2', strokeWidth: 2, strokeDasharray: '4 2' },
    expected:
      '<path fill="none" stroke="#B85A00" stroke-width="2" stroke-dasharray="4 2" d="M0 0H9">',
  },
  {
    name: 'a transformed path',
    shape: { kind: 'path', d: 'M0 0H9', fill: 'text', transform: [2, 0, 0, -2, 5, 6] },
    expected: '<path fill="#141922" d="M0 0H9" transform="matrix(2 0 0 -2 5 6)">',
  },
  {
    name: 'a rounded rectangle',
    shape: { kind: 'rectangle', x: 0, y: 1, width: 2, height: 3, cornerRadius: 4, fill: 'surface' },
    expected: '<rect fill="#FFFFFF" x="0" y="1" width="2" height="3" rx="4">',
  },
  {
    name: 'a translucent circle',
    shape: { kind: 'circle', x: 1, y: 2, radius: 3, fill: 'error', opacity: 0.5, id: 'marker' },
    expected: '<circle id="marker" fill="#B92525" opacity="0.5" cx="1" cy="2" r="3">',
  },
  {
    name: 'a text',
    shape: TEXT_SHAPE,
    expected:
      '<text fill="#141922" x="1" y="2" font-size="11" font-weight="600" text-anchor="end">−40</text>',
  },
])('serializes $name', ({ shape, expected }) => {
  expect(serializeShape(shape)).toContain(expected);
});

it('escapes text', () => {
  expect(serializeShape({ ...TEXT_SHAPE, text: '</text>a & b' })).toContain(
    '>&lt;/text&gt;a &amp; b</text>',
  );
});

it('escapes attribute values', () => {
  expect(serializeShape({ ...TEXT_SHAPE, id: 'a"b' })).toContain('id="a&quot;b"');
});

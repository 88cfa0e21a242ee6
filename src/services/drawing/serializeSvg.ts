import escape from 'lodash/escape';

import type { Drawing, Shape } from './shapes';
import type { Palette } from '../theme/palettes';
import type { FontWeight } from '../theme/tokens';

type Attributes = Record<string, string | number | undefined>;

/** A document cannot load the app's fonts, so text falls back on the system's. */
const FONT_FAMILY = 'Helvetica Neue, Roboto, Arial, sans-serif';
const CSS_FONT_WEIGHTS: Record<FontWeight, number> = { regular: 400, medium: 500, semibold: 600 };

/** `content` is markup and is not escaped. */
function serializeElement(tagName: string, attributes: Attributes, content = ''): string {
  const attributeList = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}="${escape(String(value))}"`);
  return `<${tagName} ${attributeList.join(' ')}>${content}</${tagName}>`;
}

function getPaintAttributes(shape: Shape, palette: Palette): Attributes {
  return {
    id: shape.id,
    fill: shape.fill ? palette[shape.fill] : 'none',
    stroke: shape.stroke && palette[shape.stroke],
    'stroke-width': shape.strokeWidth,
    'stroke-dasharray': shape.strokeDasharray,
    opacity: shape.opacity,
  };
}

function serializeShape(shape: Shape, palette: Palette): string {
  const paint = getPaintAttributes(shape, palette);
  switch (shape.kind) {
    case 'path': {
      const transform = shape.transform && `matrix(${shape.transform.join(' ')})`;
      return serializeElement('path', { ...paint, d: shape.d, transform });
    }
    case 'rectangle': {
      const { x, y, width, height, cornerRadius } = shape;
      return serializeElement('rect', { ...paint, x, y, width, height, rx: cornerRadius });
    }
    case 'circle':
      return serializeElement('circle', { ...paint, cx: shape.x, cy: shape.y, r: shape.radius });
    case 'text': {
      const attributes = {
        ...paint,
        x: shape.x,
        y: shape.y,
        'font-size': shape.fontSize,
        'font-weight': CSS_FONT_WEIGHTS[shape.fontWeight],
        'text-anchor': shape.textAnchor,
      };
      return serializeElement('text', attributes, escape(shape.text));
    }
  }
}

/** Returns an `<svg>` element that scales to fit the box given by CSS, aligned to its top. */
export function serializeSvg(drawing: Drawing, palette: Palette): string {
  const attributes = {
    viewBox: `0 0 ${drawing.width} ${drawing.height}`,
    preserveAspectRatio: 'xMidYMin meet',
    'font-family': FONT_FAMILY,
    'stroke-linejoin': 'round',
  };
  const elements = drawing.shapes.map((shape) => serializeShape(shape, palette));
  return serializeElement('svg', attributes, elements.join(''));
}

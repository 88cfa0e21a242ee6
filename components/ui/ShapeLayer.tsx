import { memo, type ReactNode } from 'react';
import { Circle, Path, Rect, Text } from 'react-native-svg';
import { shallow } from 'zustand/shallow';

import { useTheme } from '@/src/context/ThemeContext';
import type { Shape } from '@/src/services/drawing/shapes';
import { FONT_FAMILIES } from '@/src/services/theme/tokens';

const ShapeElement = memo(
  function ShapeElement({ shape }: { readonly shape: Shape }): ReactNode {
    const { palette } = useTheme();
    const paint = {
      testID: shape.id,
      fill: shape.fill ? palette[shape.fill] : 'none',
      stroke: shape.stroke && palette[shape.stroke],
      strokeWidth: shape.strokeWidth,
      strokeDasharray: shape.strokeDasharray,
      opacity: shape.opacity,
    };
    switch (shape.kind) {
      case 'path':
        return <Path {...paint} d={shape.d} transform={shape.transform} strokeLinejoin="round" />;
      case 'rectangle':
        return (
          <Rect
            {...paint}
            x={shape.x}
            y={shape.y}
            width={shape.width}
            height={shape.height}
            rx={shape.cornerRadius}
          />
        );
      case 'circle':
        return <Circle {...paint} cx={shape.x} cy={shape.y} r={shape.radius} />;
      case 'text':
        return (
          <Text
            {...paint}
            x={shape.x}
            y={shape.y}
            fontFamily={FONT_FAMILIES[shape.fontWeight]}
            fontSize={shape.fontSize}
            textAnchor={shape.textAnchor}
          >
            {shape.text}
          </Text>
        );
    }
  },
  (previous, next) => shallow(previous.shape, next.shape),
);

/** On iOS a reused SVG view keeps a dash pattern or a transform that its new props omit. */
function getShapeKey(shape: Shape, index: number): string {
  const hasTransform = shape.kind === 'path' && shape.transform !== undefined;
  return [index, shape.strokeDasharray, hasTransform].join();
}

/** Draws `shapes` in the theme's colours, inside an `Svg`. */
export const ShapeLayer = memo(function ShapeLayer({
  shapes,
}: {
  readonly shapes: readonly Shape[];
}): ReactNode {
  return shapes.map((shape, index) => (
    <ShapeElement key={getShapeKey(shape, index)} shape={shape} />
  ));
});

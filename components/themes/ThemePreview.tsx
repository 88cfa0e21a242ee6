import { memo, type ReactNode } from 'react';
import Svg, { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import type { ColorRole, Palette } from '@/src/services/theme/palettes';
import { THEMES, type ThemeId } from '@/src/services/theme/themes';

const KEY_ROWS: readonly (readonly ColorRole[])[] = [
  ['digitKey', 'digitKey', 'functionKey', 'accentContainer'],
  ['digitKey', 'digitKey', 'functionKey', 'accent'],
];

/** A plot above two rows of keys, in a 100 × 100 view box. */
function MiniatureScreen({ palette }: { readonly palette: Palette }): ReactNode {
  return (
    <>
      <Rect width={100} height={100} fill={palette.background} />
      <Rect x={8} y={8} width={84} height={50} rx={7} fill={palette.surface} />
      <Path d="M15 26H85M15 40H85M32 14V52M50 14V52M68 14V52" stroke={palette.border} />
      <G fill="none" strokeLinecap="round">
        <Path d="M15 36H30C42 36 50 42 64 51" stroke={palette.trace2} strokeWidth={1.75} />
        <Path
          d="M15 26H38C48 26 49 17 53 17C58 17 58 29 85 49"
          stroke={palette.trace1}
          strokeWidth={2.5}
        />
      </G>
      {KEY_ROWS.map((roles, rowIndex) =>
        roles.map((role, columnIndex) => (
          <Rect
            key={`${rowIndex}-${columnIndex}`}
            x={8 + 22 * columnIndex}
            y={62 + 17 * rowIndex}
            width={18}
            height={13}
            rx={4}
            fill={palette[role]}
          />
        )),
      )}
    </>
  );
}

/** Fills a square parent. A theme that follows the system is shown half light and half dark. */
export const ThemePreview = memo(function ThemePreview({
  themeId,
}: {
  readonly themeId: ThemeId;
}): ReactNode {
  const theme = THEMES[themeId];
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100">
      {theme.colorScheme === 'auto' ? (
        <>
          <Defs>
            <ClipPath id="dark-half">
              <Rect x={50} width={50} height={100} />
            </ClipPath>
          </Defs>
          <MiniatureScreen palette={theme.palettes.light} />
          <G clipPath="url(#dark-half)">
            <MiniatureScreen palette={theme.palettes.dark} />
          </G>
        </>
      ) : (
        <MiniatureScreen palette={theme.palette} />
      )}
    </Svg>
  );
});

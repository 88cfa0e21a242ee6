import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/src/context/ThemeContext';
import { useSetting } from '@/src/context/useSettings';
import { useActiveWorkspace } from '@/src/context/useWorkspace';
import { formatSecondLine } from '@/src/services/expression/formatSecondLine';
import { fitFontSize } from '@/src/services/formatting/fitText';
import type { Complex } from '@/src/services/math/complex';

const MAX_FONT_SIZE = 15;

interface SecondLineProps {
  readonly value: Complex;
  /** The available width in points. */
  readonly width: number;
}

/** Inter has no ∠. The drawing includes the space on each side of the sign. */
function AngleSign({ fontSize }: { readonly fontSize: number }): ReactNode {
  const { palette } = useTheme();
  return (
    <Svg width={1.4 * fontSize} height={1.2 * fontSize} viewBox="0 0 21 18">
      <Path
        d="M13.5 4.5L6 13.5H15.5"
        fill="none"
        stroke={palette.secondaryText}
        strokeWidth={1.2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** The other useful form of the active expression's `value`, if it has one. */
export function SecondLine({ value, width }: SecondLineProps): ReactNode {
  const row = useActiveWorkspace((workspace) => workspace.row);
  const text = formatSecondLine(row, value, useSetting('sigDigits'));
  if (text === null) {
    return null;
  }
  const fontSize = fitFontSize(text, width, MAX_FONT_SIZE);
  return (
    <View
      accessible
      accessibilityRole="text"
      aria-label="Other form"
      aria-valuetext={text}
      style={styles.line}
    >
      {text.split(' ∠ ').map((part, index) => (
        <Fragment key={index}>
          {index > 0 && <AngleSign fontSize={fontSize} />}
          <AppText color="secondaryText" isTabular allowFontScaling={false} style={{ fontSize }}>
            {part}
          </AppText>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});

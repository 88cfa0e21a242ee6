import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/src/context/ThemeContext';
import type { FittedText } from '@/src/services/formatting/fitText';
import type { ColorRole } from '@/src/services/theme/palettes';
import type { FontWeight } from '@/src/services/theme/tokens';

/** Just above Inter's ascent plus descent, so that no platform clips a glyph. */
const LINE_HEIGHT_RATIO = 1.22;

interface AngleSignProps {
  readonly fontSize: number;
  readonly color: ColorRole;
}

interface ResultTextProps extends FittedText {
  readonly color: ColorRole;
  readonly weight: FontWeight;
}

/** Inter has no ∠. The drawing includes the space on each side of the sign. */
function AngleSign({ fontSize, color }: AngleSignProps): ReactNode {
  const { palette } = useTheme();
  return (
    <Svg width={1.4 * fontSize} height={1.2 * fontSize} viewBox="0 0 21 18">
      <Path
        d="M13.5 4.5L6 13.5H15.5"
        fill="none"
        stroke={palette[color]}
        strokeWidth={1.2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function ResultText({ lines, fontSize, color, weight }: ResultTextProps): ReactNode {
  const style = { fontSize, lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO) };
  return lines.map((line, lineIndex) => (
    <View key={lineIndex} style={styles.line}>
      {line.split(/ ?∠ /).map((part, partIndex) => (
        <Fragment key={partIndex}>
          {partIndex > 0 && <AngleSign fontSize={fontSize} color={color} />}
          <AppText color={color} weight={weight} isTabular allowFontScaling={false} style={style}>
            {part}
          </AppText>
        </Fragment>
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});

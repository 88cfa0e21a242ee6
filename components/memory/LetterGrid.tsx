import floor from 'lodash/floor';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createUseStyles } from '@/components/ui/createUseStyles';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import { MEMORY_NAMES } from '@/src/services/memory/memory';
import { KEY_GAP, MIN_TOUCH_SIZE, RADII, SPACING } from '@/src/services/theme/tokens';

interface LetterGridProps {
  readonly usedNames: readonly string[];
  readonly onSelect: (name: string) => void;
}

export function LetterGrid({ usedNames, onSelect }: LetterGridProps): ReactNode {
  const styles = useStyles();
  const { isLandscape, isTablet } = useScreenLayout();
  const columnCount = isLandscape || isTablet ? 9 : 7;
  // Rounded down, because a row whose widths sum to just over 100% wraps its last cell.
  const widthPercent = floor(100 / columnCount, 2);

  return (
    <View style={styles.grid}>
      {MEMORY_NAMES.map((name) => {
        const isUsed = usedNames.includes(name);
        return (
          <TouchTarget
            key={name}
            aria-label={isUsed ? `${name}, in use` : name}
            onPress={() => onSelect(name)}
            style={[styles.cell, { width: `${widthPercent}%` }]}
          >
            <View style={[styles.key, isUsed && styles.usedKey]}>
              <AppText weight="semibold" color={isUsed ? 'accent' : 'text'} isControlLabel>
                {name}
              </AppText>
              {isUsed && <View style={styles.usedMarker} />}
            </View>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const useStyles = createUseStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACING.lg - KEY_GAP / 2 },
  cell: { padding: KEY_GAP / 2 },
  key: {
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.key,
    backgroundColor: palette.background,
  },
  usedKey: { backgroundColor: palette.accentContainer },
  usedMarker: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 6,
    height: 6,
    borderRadius: RADII.pill,
    backgroundColor: palette.accent,
  },
}));

import compact from 'lodash/compact';
import floor from 'lodash/floor';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createUseStyles } from '@/components/ui/createUseStyles';
import { Icon } from '@/components/ui/Icon';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import { WorkspaceDot } from '@/components/ui/WorkspaceDot';
import type { LetterUses } from '@/src/services/memory/letterUses';
import { KEY_GAP, MIN_TOUCH_SIZE, RADII, SPACING } from '@/src/services/theme/tokens';

interface LetterGridProps {
  readonly letters: readonly LetterUses[];
  readonly onSelect: (letter: LetterUses) => void;
}

function describeLetter({ name, storedValue, workspaceUses }: LetterUses): string {
  const workspaceTexts = workspaceUses.map(({ workspaceId }) => `set in workspace ${workspaceId}`);
  return compact([name, storedValue && 'in use', ...workspaceTexts]).join(', ');
}

export function LetterGrid({ letters, onSelect }: LetterGridProps): ReactNode {
  const styles = useStyles();
  const { isLandscape, isTablet } = useScreenLayout();
  const columnCount = isLandscape || isTablet ? 9 : 7;
  // Rounded down, because a row whose widths sum to just over 100% wraps its last cell.
  const widthPercent = floor(100 / columnCount, 2);

  return (
    <View style={styles.grid}>
      {letters.map((letter) => (
        <TouchTarget
          key={letter.name}
          aria-label={describeLetter(letter)}
          onPress={() => onSelect(letter)}
          style={[styles.cell, { width: `${widthPercent}%` }]}
        >
          <View style={[styles.key, letter.storedValue && styles.storedKey]}>
            <AppText
              weight="semibold"
              color={letter.storedValue ? 'accent' : 'text'}
              isControlLabel
            >
              {letter.name}
            </AppText>
            {letter.storedValue && (
              <View style={styles.storedMarker}>
                <Icon name="bookmark" size={12} color="accent" />
              </View>
            )}
            <View style={styles.workspaceMarkers}>
              {letter.workspaceUses.map(({ workspaceId }) => (
                <WorkspaceDot key={workspaceId} workspaceId={workspaceId} />
              ))}
            </View>
          </View>
        </TouchTarget>
      ))}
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
  storedKey: { backgroundColor: palette.accentContainer },
  storedMarker: { position: 'absolute', top: 3, right: 2 },
  workspaceMarkers: { position: 'absolute', bottom: 3, flexDirection: 'row', gap: 1 },
}));

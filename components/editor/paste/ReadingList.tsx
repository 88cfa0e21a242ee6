import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createUseStyles } from '@/components/ui/createUseStyles';
import { DrawingView } from '@/components/ui/DrawingView';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { useLayoutSize } from '@/components/ui/useLayoutSize';
import { useDoubleTapGuard } from '@/src/context/TouchLockContext';
import { parseSymbolId } from '@/src/services/editor/symbols';
import { drawFormula, drawWrappedExpression } from '@/src/services/export/drawWrappedExpression';
import type { Script } from '@/src/services/text/script/buildScript';
import { type Excerpt, listExcerpts } from '@/src/services/text/script/excerpts';
import { RADII, SPACING } from '@/src/services/theme/tokens';
import { describeRow } from '@/src/services/typesetting/describeRow';

interface ReadingListProps {
  readonly readings: readonly Script[];
  readonly onSelect: (readingIndex: number) => void;
}

interface ReadingButtonProps extends Excerpt {
  readonly onPress: () => void;
}

const FONT_SIZE = 22;
const MIN_BUTTON_HEIGHT = 56;

/** Wraps a long expression, since cropping it could hide where the readings differ. */
function ReadingButton({ symbolId, row, onPress }: ReadingButtonProps): ReactNode {
  const styles = useStyles();
  const { size, onLayout } = useLayoutSize();
  const symbol = symbolId ? parseSymbolId(symbolId) : null;
  const drawing =
    size &&
    (symbol
      ? drawFormula(symbol, row, FONT_SIZE, size.width)
      : drawWrappedExpression(row, FONT_SIZE, size.width));
  return (
    <TouchTarget
      aria-label={(symbol ? `${describeRow([symbol])} equals ` : '') + describeRow(row)}
      onPress={onPress}
      style={styles.button}
    >
      <View onLayout={onLayout} style={styles.content}>
        {drawing && <DrawingView drawing={drawing} />}
      </View>
    </TouchTarget>
  );
}

export function ReadingList({ readings, onSelect }: ReadingListProps): ReactNode {
  const styles = useStyles();
  // A second tap must not answer the next question.
  useDoubleTapGuard();
  return (
    <View style={styles.list}>
      {listExcerpts(readings).map((excerpt, index) => (
        <ReadingButton key={index} {...excerpt} onPress={() => onSelect(index)} />
      ))}
    </View>
  );
}

const useStyles = createUseStyles((palette) => ({
  list: { gap: SPACING.sm, paddingHorizontal: SPACING.sm },
  button: {
    minHeight: MIN_BUTTON_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.key,
    backgroundColor: palette.accentContainer,
  },
  content: { minHeight: FONT_SIZE, alignItems: 'center' },
}));

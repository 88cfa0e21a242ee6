import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DrawingView } from '@/components/ui/DrawingView';
import type { Row } from '@/src/services/editor/nodes';
import { drawExpression, type ExpressionOptions } from '@/src/services/typesetting/drawExpression';

/** Points. Android draws an Svg into one bitmap, which this keeps within its size limit. */
const DEFAULT_MAX_SIZE = 1000;

const ELLIPSIS_WIDTH = 20;

interface MathViewProps extends ExpressionOptions {
  readonly row: Row;
}

/**
 * Shows `row` at its own size. It shrinks to fit, and ends in an ellipsis once shrinking would
 * make it unreadable. Screen readers skip it, so its parent carries the label.
 */
export const MathView = memo(function MathView({
  row,
  fontSize,
  color,
  maxWidth = DEFAULT_MAX_SIZE,
  maxHeight = DEFAULT_MAX_SIZE,
}: MathViewProps): ReactNode {
  const drawing = drawExpression(row, { fontSize, color, maxWidth, maxHeight });
  if (!drawing.isCropped) return <DrawingView drawing={drawing} />;
  const width = Math.max(0, Math.min(drawing.width, Math.floor(maxWidth) - ELLIPSIS_WIDTH));
  return (
    <View aria-hidden style={styles.croppedRow}>
      <DrawingView drawing={{ ...drawing, width }} />
      <AppText isControlLabel size="caption" color="secondaryText" style={styles.ellipsis}>
        …
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  croppedRow: { flexDirection: 'row', alignItems: 'center' },
  ellipsis: { width: ELLIPSIS_WIDTH, textAlign: 'right' },
});

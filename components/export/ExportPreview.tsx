import { type ComponentRef, memo, type ReactNode, type Ref, useMemo, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { createUseStyles } from '@/components/ui/createUseStyles';
import { DrawingView } from '@/components/ui/DrawingView';
import { useLayoutSize } from '@/components/ui/useLayoutSize';
import { useTheme } from '@/src/context/ThemeContext';
import type { Size } from '@/src/services/drawing/shapes';
import { padDrawing } from '@/src/services/export/composeDrawings';
import { drawReport } from '@/src/services/export/drawReport';
import type { Report } from '@/src/services/export/report';
import { RADII, SPACING } from '@/src/services/theme/tokens';

interface ExportCardProps {
  readonly report: Report;
  readonly availableSize: Size;
  readonly cardRef: Ref<ComponentRef<typeof View>>;
}

interface ExportPreviewProps extends Pick<ExportCardProps, 'cardRef'> {
  /** Null while the plot is being sampled. */
  readonly report: Report | null;
  readonly height: number;
}

/** Points. At a pixel ratio of 3 the card stays within 4,096 pixels, the texture limit of old GPUs. */
const MAX_CARD_HEIGHT = 1360;

/**
 * The view that becomes the PNG. A capture ignores the transform of its parent, so the picture has
 * the card's full size however small the preview is.
 */
function ExportCard({ report, availableSize, cardRef }: ExportCardProps): ReactNode {
  const styles = useStyles();
  const [date] = useState(() => new Date());
  const drawing = useMemo(() => padDrawing(drawReport(report, date), SPACING.xl), [report, date]);
  const cardScale = Math.min(1, MAX_CARD_HEIGHT / drawing.height);
  const previewScale = Math.min(
    availableSize.width / drawing.width,
    availableSize.height / drawing.height,
  );
  return (
    <View style={[styles.outline, { transform: [{ scale: previewScale / cardScale }] }]}>
      <View
        ref={cardRef}
        testID="export-card"
        collapsable={false}
        style={[
          styles.card,
          { width: drawing.width * cardScale, height: drawing.height * cardScale },
        ]}
      >
        <DrawingView drawing={drawing} scale={cardScale} />
      </View>
    </View>
  );
}

export const ExportPreview = memo(function ExportPreview({
  report,
  height,
  cardRef,
}: ExportPreviewProps): ReactNode {
  const styles = useStyles();
  const { palette } = useTheme();
  const { size, onLayout } = useLayoutSize();
  return (
    <View
      accessible
      role="img"
      aria-label="Export preview"
      aria-busy={report === null}
      style={[styles.frame, { height }]}
    >
      <View onLayout={onLayout} style={styles.content}>
        {report === null && <ActivityIndicator color={palette.accent} />}
        {report && size && <ExportCard report={report} availableSize={size} cardRef={cardRef} />}
      </View>
    </View>
  );
});

const useStyles = createUseStyles((palette) => ({
  frame: {
    padding: SPACING.md,
    borderRadius: RADII.key,
    backgroundColor: palette.background,
    overflow: 'hidden',
  },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  outline: { borderWidth: 2, borderColor: palette.border },
  card: { backgroundColor: palette.surface },
}));

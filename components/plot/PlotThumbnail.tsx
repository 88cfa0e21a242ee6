import { useIsFocused } from 'expo-router';
import { memo, useCallback, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DrawingView } from '@/components/ui/DrawingView';
import { useLayoutSize } from '@/components/ui/useLayoutSize';
import { useDeferredOutsideDrag, useParameterValues } from '@/src/context/SliderDragContext';
import { useCreatePlot } from '@/src/context/usePlot';
import { useTask } from '@/src/context/useTask';
import type { Size } from '@/src/services/drawing/shapes';
import type { ParameterValues } from '@/src/services/expression/evaluation';
import { createThumbnailRenderer } from '@/src/services/plot/drawThumbnail';
import type { Plot } from '@/src/services/plot/plot';

import { useHeldValue } from './useHeldValue';

/** Less than half a frame, so that a slow curve never delays a key press. */
const TIME_SLICE_MS = 6;

interface ThumbnailContentProps {
  readonly createPlot: () => Plot | null;
  readonly parameterValues: ParameterValues;
  readonly size: Size;
}

const ThumbnailContent = memo(function ThumbnailContent({
  createPlot,
  parameterValues,
  size,
}: ThumbnailContentProps): ReactNode {
  const plot = useMemo(() => createPlot(), [createPlot]);
  const drawThumbnail = useMemo(() => plot && createThumbnailRenderer(plot), [plot]);
  const createTask = useCallback(
    function* () {
      return drawThumbnail && (yield* drawThumbnail(parameterValues, size));
    },
    [drawThumbnail, parameterValues, size],
  );
  const { result: drawing } = useTask(createTask, TIME_SLICE_MS);
  if (drawing !== null) return drawing && <DrawingView drawing={drawing} />;
  return (
    <AppText color="secondaryText" isControlLabel>
      {plot?.view.title}
    </AppText>
  );
});

/**
 * Fills its parent with the view that the plot screen and Export show, drawn after the key's own
 * render. A view that is unavailable or too slow to draw gives its title instead.
 */
export const PlotThumbnail = memo(function PlotThumbnail(): ReactNode {
  const { size, onLayout } = useLayoutSize();
  const createPlot = useCreatePlot();
  const parameterValues = useParameterValues();
  const isCovered = !useIsFocused();
  const liveInput = useMemo(() => ({ createPlot, parameterValues }), [createPlot, parameterValues]);
  const input = useDeferredOutsideDrag(useHeldValue(liveInput, isCovered));
  return (
    <View aria-hidden onLayout={onLayout} style={styles.thumbnail}>
      {size && <ThumbnailContent {...input} size={size} />}
    </View>
  );
});

const styles = StyleSheet.create({
  thumbnail: { ...StyleSheet.absoluteFill, justifyContent: 'center' },
});

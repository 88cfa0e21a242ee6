import { useIsFocused } from 'expo-router';
import { memo, useCallback, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DrawingView } from '@/components/ui/DrawingView';
import { useLayoutSize } from '@/components/ui/useLayoutSize';
import { useDeferredOutsideDrag, useDraggedValues } from '@/src/context/SliderDragContext';
import { useCreatePlot } from '@/src/context/usePlot';
import { useTask } from '@/src/context/useTask';
import type { Size } from '@/src/services/drawing/shapes';
import type { ParameterValues } from '@/src/services/expression/evaluation';
import { createThumbnailRenderer } from '@/src/services/plot/drawThumbnail';
import type { Plot } from '@/src/services/plot/plot';
import { shareTask } from '@/src/services/scheduling/shareTask';
import type { Task } from '@/src/services/scheduling/task';

import { useHeldValue } from './useHeldValue';

/** Less than half a frame, so that a slow curve never delays a key press. */
const TIME_SLICE_MS = 6;

interface ThumbnailContentProps {
  readonly createPlot: () => Task<Plot | null>;
  readonly draggedValues: ParameterValues | null;
  readonly size: Size;
}

const ThumbnailContent = memo(function ThumbnailContent({
  createPlot,
  draggedValues,
  size,
}: ThumbnailContentProps): ReactNode {
  const getRenderer = useMemo(
    () =>
      shareTask(function* () {
        const plot = yield* createPlot();
        return plot && { title: plot.view.title, drawFrame: createThumbnailRenderer(plot) };
      }),
    [createPlot],
  );
  const createTask = useCallback(
    function* () {
      const renderer = yield* getRenderer();
      return (
        renderer && {
          title: renderer.title,
          drawing: yield* renderer.drawFrame(draggedValues, size),
        }
      );
    },
    [getRenderer, draggedValues, size],
  );
  const { result: thumbnail } = useTask(createTask, TIME_SLICE_MS);
  if (!thumbnail) return null;
  if (thumbnail.drawing) return <DrawingView drawing={thumbnail.drawing} />;
  return (
    <AppText color="secondaryText" isControlLabel>
      {thumbnail.title}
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
  const draggedValues = useDraggedValues((values) => values);
  const isCovered = !useIsFocused();
  const liveInput = useMemo(() => ({ createPlot, draggedValues }), [createPlot, draggedValues]);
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

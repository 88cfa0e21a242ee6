import { useIsFocused } from 'expo-router';
import { memo, useCallback, useDeferredValue, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingView } from '@/components/ui/DrawingView';
import { useLayoutSize } from '@/components/ui/useLayoutSize';
import { useIsSliderDragging, useParameterValues } from '@/src/context/SliderDragContext';
import { usePlotSource } from '@/src/context/usePlot';
import { useSettings } from '@/src/context/useSettings';
import { useTask } from '@/src/context/useTask';
import { useActiveWorkspaceId } from '@/src/context/useWorkspace';
import type { Size } from '@/src/services/drawing/shapes';
import type { ParameterValues } from '@/src/services/expression/evaluation';
import { drawThumbnail } from '@/src/services/plot/drawThumbnail';
import type { PlotSource } from '@/src/services/plot/plotSource';

import { useHeldValue } from './useHeldValue';

/** Less than half a frame, so that a slow curve never delays a key press. */
const TIME_SLICE_MS = 6;

interface ThumbnailCurveProps {
  readonly source: PlotSource;
  readonly parameterValues: ParameterValues;
  readonly size: Size;
}

const ThumbnailCurve = memo(function ThumbnailCurve({
  source,
  parameterValues,
  size,
}: ThumbnailCurveProps): ReactNode {
  const settings = useSettings();
  const createTask = useCallback(
    () => drawThumbnail(source, parameterValues, settings, size),
    [source, parameterValues, settings, size],
  );
  const { result: drawing } = useTask(createTask, TIME_SLICE_MS);
  return drawing && <DrawingView drawing={drawing} />;
});

/** Fills its parent with the active workspace's curve, which it draws after the key's own render. */
export const PlotThumbnail = memo(function PlotThumbnail(): ReactNode {
  const { size, onLayout } = useLayoutSize();
  const workspaceId = useActiveWorkspaceId();
  const source = usePlotSource(workspaceId);
  const parameterValues = useParameterValues(workspaceId);
  const isCovered = !useIsFocused();
  const liveInput = useMemo(() => source && { source, parameterValues }, [source, parameterValues]);
  const input = useHeldValue(liveInput, isCovered);
  const deferredInput = useDeferredValue(input);
  // Each frame of a drag would interrupt a deferred render, and the curve would not follow.
  const shownInput = useIsSliderDragging() ? input : deferredInput;
  return (
    <View aria-hidden onLayout={onLayout} style={StyleSheet.absoluteFill}>
      {size && shownInput && <ThumbnailCurve {...shownInput} size={size} />}
    </View>
  );
});

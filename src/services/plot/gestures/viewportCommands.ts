import type { Viewport } from '../../workspace/plotState';
import type { PlotGeometry } from '../viewport';
import { moveViewport } from './viewportMotion';

/** A zoom or pan without a gesture. Shifts are fractions of a pane, rightwards and upwards. */
interface ViewportCommand {
  readonly name: string;
  readonly label: string;
  readonly scale?: number;
  readonly xShift?: number;
  readonly yShift?: number;
}

export const VIEWPORT_COMMANDS: readonly ViewportCommand[] = [
  { name: 'zoomIn', label: 'Zoom in', scale: 2 },
  { name: 'zoomOut', label: 'Zoom out', scale: 0.5 },
  { name: 'panLeft', label: 'Pan left', xShift: -0.25 },
  { name: 'panRight', label: 'Pan right', xShift: 0.25 },
  { name: 'panUp', label: 'Pan up', yShift: 0.25 },
  { name: 'panDown', label: 'Pan down', yShift: -0.25 },
];

/** Applies `command` to every pane, about its centre. */
export function applyViewportCommand(
  { scale = 1, xShift = 0, yShift = 0 }: ViewportCommand,
  geometry: PlotGeometry,
): Viewport {
  const movedViewports = geometry.panes.map((pane) => {
    const to = { x: pane.x + pane.width / 2, y: pane.y + pane.height / 2 };
    const from = { x: to.x + xShift * pane.width, y: to.y - yShift * pane.height };
    return moveViewport(
      geometry.viewport,
      { from, to, xScale: scale, yScale: scale },
      pane.index,
      geometry,
    );
  });
  return {
    xRange: movedViewports[0].xRange,
    yRanges: movedViewports.map(({ yRanges }, paneIndex) => yRanges[paneIndex]),
  };
}

import type { Row } from '../editor/nodes';
import { detectPlotMode } from '../expression/detectPlotMode';
import type { PlotMode } from '../expression/evaluation';
import { parseRow } from '../expression/parser/parseRow';
import type { SyntaxNode } from '../expression/syntaxTree';
import type { Slider } from '../variables/sliders/slider';
import type { WorkspaceId } from '../workspace/workspaceId';

/** A workspace that has something to plot. */
export interface PlotSource {
  readonly workspaceId: WorkspaceId;
  readonly row: Row;
  readonly sliders: readonly Slider[];
  readonly mode: PlotMode;
  readonly tree: SyntaxNode;
}

/** Returns null when `row` is unfinished, invalid or has no plot variable. */
export function createPlotSource(
  workspaceId: WorkspaceId,
  { row, sliders }: Pick<PlotSource, 'row' | 'sliders'>,
): PlotSource | null {
  const parseResult = parseRow(row);
  const detection = detectPlotMode(row);
  if (parseResult.status !== 'parsed' || detection.status !== 'detected') return null;
  return (
    detection.mode && { workspaceId, row, sliders, mode: detection.mode, tree: parseResult.tree }
  );
}

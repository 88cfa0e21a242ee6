import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '@/components/ui/useLayoutSize';
import { useActiveWorkspace } from '@/src/context/useWorkspace';
import type { NodePath } from '@/src/services/editor/nodes';
import { describeRow } from '@/src/services/typesetting/describeRow';
import { layoutEditor } from '@/src/services/typesetting/editorLayout';

import { EditorViewport } from './EditorViewport';

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Copy or paste' }];

interface ExpressionEditorProps {
  /** The node to highlight. */
  readonly errorPath: NodePath | null;
  readonly onLongPress: () => void;
}

/** Fills its parent with the expression of the active workspace. */
export const ExpressionEditor = memo(function ExpressionEditor({
  errorPath,
  onLongPress,
}: ExpressionEditorProps): ReactNode {
  const row = useActiveWorkspace((workspace) => workspace.row);
  const { size, onLayout } = useLayoutSize();
  const layout = useMemo(() => size && layoutEditor(row, size), [row, size]);
  return (
    <View
      accessible
      accessibilityRole="text"
      aria-label="Expression"
      aria-valuetext={describeRow(row)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onLongPress()}
      onLayout={onLayout}
      style={styles.editor}
    >
      {layout && <EditorViewport layout={layout} errorPath={errorPath} onLongPress={onLongPress} />}
    </View>
  );
});

const styles = StyleSheet.create({ editor: { flex: 1 } });

import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToastSlot } from '@/components/ui/ToastSlot';
import { useLayoutSize } from '@/components/ui/useLayoutSize';
import { useEditorState } from '@/src/context/useWorkspace';
import type { NodePath } from '@/src/services/editor/nodes';
import { describeRow } from '@/src/services/typesetting/describeRow';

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
  const row = useEditorState((state) => state.row);
  const { size, onLayout } = useLayoutSize();
  return (
    <View style={styles.editor}>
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
        {size && <EditorViewport size={size} errorPath={errorPath} onLongPress={onLongPress} />}
      </View>
      <ToastSlot isFloating />
    </View>
  );
});

const styles = StyleSheet.create({ editor: { flex: 1 } });

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createUseStyles } from '@/components/ui/createUseStyles';
import type { Rectangle } from '@/src/services/drawing/shapes';

/** Points around the node, so that a node as narrow as a decimal point is still easy to find. */
const HIGHLIGHT_PADDING = 2;

/** Tints and underlines a node, so that the mark does not depend on colour alone. */
export function ErrorHighlight({ rectangle }: { readonly rectangle: Rectangle }): ReactNode {
  const styles = useStyles();
  const position = {
    left: rectangle.x - HIGHLIGHT_PADDING,
    top: rectangle.y - HIGHLIGHT_PADDING,
    width: rectangle.width + 2 * HIGHLIGHT_PADDING,
    height: rectangle.height + 2 * HIGHLIGHT_PADDING,
  };
  return (
    <View testID="editor-error-highlight" style={[styles.highlight, position]}>
      <View style={styles.tint} />
      <View style={styles.underline} />
    </View>
  );
}

const useStyles = createUseStyles((palette) => ({
  highlight: { position: 'absolute', borderRadius: 3, overflow: 'hidden' },
  tint: { flex: 1, backgroundColor: palette.error, opacity: 0.18 },
  underline: { height: 2, backgroundColor: palette.error },
}));

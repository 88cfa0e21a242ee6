import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MathView } from '@/components/editor/MathView';
import { AppText } from '@/components/ui/AppText';
import { createUseStyles } from '@/components/ui/createUseStyles';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { useTouchLock } from '@/src/context/TouchLockContext';
import { useWorkspaceActions } from '@/src/context/useWorkspace';
import { KEY_GAP, RADII } from '@/src/services/theme/tokens';
import { EXAMPLES } from '@/src/services/workspace/examples';

/** The room for an example's expression on the narrowest phone, in points. */
const EXPRESSION_SIZE = { maxWidth: 88, maxHeight: 38 };

export function Examples({ isCompact }: { readonly isCompact: boolean }): ReactNode {
  const styles = useStyles();
  const { loadExample } = useWorkspaceActions();
  const { lockTouches } = useTouchLock();
  return (
    <View style={styles.examples}>
      {EXAMPLES.map(({ title, row, variables }) => (
        <TouchTarget
          key={title}
          aria-label={`Example: ${title}`}
          onPress={() => {
            lockTouches();
            loadExample(row, variables);
          }}
          style={styles.example}
        >
          <View style={styles.expression}>
            <MathView row={row} fontSize={16} {...EXPRESSION_SIZE} />
          </View>
          {!isCompact && (
            <AppText size="caption" color="secondaryText" isControlLabel>
              {title}
            </AppText>
          )}
        </TouchTarget>
      ))}
    </View>
  );
}

const useStyles = createUseStyles((palette) => ({
  examples: { flexDirection: 'row', gap: KEY_GAP, paddingVertical: 10 },
  example: {
    flexGrow: 1,
    alignItems: 'center',
    padding: 4,
    borderRadius: RADII.key,
    backgroundColor: palette.background,
  },
  expression: { height: EXPRESSION_SIZE.maxHeight + 2, justifyContent: 'center' },
}));

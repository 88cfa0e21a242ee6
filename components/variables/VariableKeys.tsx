import chunk from 'lodash/chunk';
import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import unionBy from 'lodash/unionBy';
import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { MathView } from '@/components/editor/MathView';
import { Key } from '@/components/keypad/Key';
import { AppText } from '@/components/ui/AppText';
import { createUseStyles } from '@/components/ui/createUseStyles';
import { useKnownVariables, useVariableText } from '@/src/context/useVariables';
import { useShownVariables } from '@/src/context/useWorkspace';
import { formatSymbolId } from '@/src/services/editor/formatSymbol';
import { parseSymbolId } from '@/src/services/editor/symbols';
import type { KeyController } from '@/src/services/keypad/keypadController';
import { getVariableKeyId } from '@/src/services/keypad/keypadLayout';
import {
  assignSlots,
  EMPTY_SLOTS,
  VARIABLE_KEYS_PER_ROW,
} from '@/src/services/keypad/variableKeys';
import { KEY_GAP, RADII, SPACING } from '@/src/services/theme/tokens';
import { findVariable, type Variable } from '@/src/services/variables/variable';

interface VariableKeysProps {
  readonly keyHeight: number;
  readonly controller: KeyController;
}

interface VariableKeyProps extends VariableKeysProps {
  readonly variable: Variable;
  readonly storedVariables: readonly Variable[];
}

/** Points. The name takes the rest of a key's height. */
const VALUE_LINE_HEIGHT = 13;
const MAX_NAME_WIDTH = 72;

const VariableKey = memo(function VariableKey({
  variable,
  storedVariables,
  keyHeight,
  controller,
}: VariableKeyProps): ReactNode {
  const styles = useStyles();
  const { symbolId } = variable;
  const valueText = useVariableText(variable, storedVariables) ?? 'formula';
  return (
    <Key
      keyId={getVariableKeyId(symbolId)}
      height={keyHeight}
      controller={controller}
      spokenLabel={`Insert ${formatSymbolId(symbolId)}, ${valueText}`}
    >
      <MathView
        row={[parseSymbolId(symbolId)]}
        fontSize={18}
        maxWidth={MAX_NAME_WIDTH}
        maxHeight={keyHeight - VALUE_LINE_HEIGHT - 2}
      />
      <AppText
        color="secondaryText"
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.value}
      >
        {valueText.replaceAll(' ', '')}
      </AppText>
    </Key>
  );
});

/** The two upper rows of the Var page. Each key keeps its position while they are mounted. */
export function VariableKeys({ keyHeight, controller }: VariableKeysProps): ReactNode {
  const styles = useStyles();
  const { workspaceVariables: assignedVariables, storedVariables } = useKnownVariables();
  const shownVariables = differenceBy(useShownVariables(), storedVariables, 'symbolId');
  const workspaceVariables = unionBy(assignedVariables, shownVariables, 'symbolId');
  const [previousSlots, setPreviousSlots] = useState(EMPTY_SLOTS);
  const slots = assignSlots(
    previousSlots,
    workspaceVariables.map(({ symbolId }) => symbolId),
    storedVariables.map(({ symbolId }) => symbolId),
  );
  if (!isEqual(slots, previousSlots)) setPreviousSlots(slots);

  const variables = [...workspaceVariables, ...storedVariables];
  const rows = chunk(slots, VARIABLE_KEYS_PER_ROW);
  const rowHeight = keyHeight + KEY_GAP;
  if (variables.length === 0) {
    return (
      <View style={[styles.row, { height: rows.length * rowHeight }]}>
        <View style={styles.emptySlot}>
          <AppText
            size="caption"
            color="secondaryText"
            allowFontScaling={false}
            style={styles.hint}
          >
            {'No variables yet.\nType a number or a formula, then tap Name.'}
          </AppText>
        </View>
      </View>
    );
  }
  return rows.map((symbolIds, rowIndex) => (
    <View key={rowIndex} style={[styles.row, { height: rowHeight }]}>
      {symbolIds.map((symbolId, index) => {
        const variable = symbolId && findVariable(variables, symbolId);
        return (
          <View key={symbolId ?? index} style={styles.slot}>
            {variable ? (
              <VariableKey
                variable={variable}
                storedVariables={storedVariables}
                keyHeight={keyHeight}
                controller={controller}
              />
            ) : (
              <View style={styles.emptySlot} />
            )}
          </View>
        );
      })}
    </View>
  ));
}

const useStyles = createUseStyles((palette) => ({
  row: { flexDirection: 'row' },
  slot: { flex: 1, flexDirection: 'row' },
  emptySlot: {
    flex: 1,
    justifyContent: 'center',
    margin: KEY_GAP / 2,
    borderRadius: RADII.key,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.border,
  },
  hint: { paddingHorizontal: SPACING.sm, textAlign: 'center' },
  value: { paddingHorizontal: 2, fontSize: 11, lineHeight: VALUE_LINE_HEIGHT },
}));

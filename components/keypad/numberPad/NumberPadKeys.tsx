import clamp from 'lodash/clamp';
import { type ReactNode, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScreenLayout } from '@/components/ui/useScreenLayout';
import { useServices } from '@/src/context/ServicesContext';
import type { Digit, SiPrefix } from '@/src/services/editor/nodes';
import type { KeypadKeyId } from '@/src/services/keypad/keypadLayout';
import { createTouchTracker } from '@/src/services/keypad/touchTracker';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/src/services/scheduling/touchLock';
import { KEY_GAP, MIN_TOUCH_SIZE } from '@/src/services/theme/tokens';

import { type NumberPadController, NumberPadKey, type NumberPadKeyVariant } from './NumberPadKey';

/** The touch tracker knows the main keypad's ids, so Next and Done take those of ↓ and =. */
const NEXT_KEY_ID = '↓';
const DONE_KEY_ID = '=';

const ROW_COUNT = 4;

/** In points, with the gap. The minimum is that of the main keypad's function keys. */
const MIN_ROW_HEIGHT = 35;
const MAX_ROW_HEIGHT = MIN_TOUCH_SIZE + KEY_GAP;

/** In points: the card's margins and padding, two rows of controls and a two-line rejection. */
const RESERVED_HEIGHT = 176;

interface NumberPadKeysProps {
  readonly doneLabel?: string;
  readonly onEditText: (editText: (text: string) => string) => void;
  /** Absent for a pad without a Next key. Null disables the key, so that Done keeps its position. */
  readonly onNext?: (() => void) | null;
  readonly onDone: () => void;
}

function applyTextKey(text: string, keyId: KeypadKeyId): string {
  if (keyId === '⌫') return text.slice(0, -1);
  if (keyId === 'EXP') return /\d/.test(text) ? `${text}e` : `${text}1e`;
  return text + keyId.replace('prefix:', '');
}

function createController(playTick: () => void): NumberPadController {
  let handleKey: NumberPadController['pressKey'] | null = null;
  /** When Next was pressed, unless another key has followed it. */
  let nextKeyTime = -Infinity;

  function pressKey(keyId: KeypadKeyId): void {
    const isNext = keyId === NEXT_KEY_ID;
    if (isNext && performance.now() - nextKeyTime < DOUBLE_TAP_TIMEOUT_MS) return;
    nextKeyTime = isNext ? performance.now() : -Infinity;
    handleKey?.(keyId);
  }

  return {
    touchTracker: createTouchTracker({ pressKey, playTick, isJoystickEnabled: () => false }),
    pressKey,
    setKeyHandler: (handler) => {
      handleKey = handler;
    },
  };
}

/** The controller outlives a change of `onPressKey`, because it tracks the touch in progress. */
function useController(onPressKey: (keyId: KeypadKeyId) => void): NumberPadController {
  const { haptics } = useServices();
  const [controller] = useState(() => createController(() => haptics.playTick()));
  useLayoutEffect(() => {
    controller.setKeyHandler(onPressKey);
    // A key that is still held when the pad closes types nothing.
    return () => controller.setKeyHandler(null);
  }, [controller, onPressKey]);
  return controller;
}

/** The keys of a number such as 4.7k, which no system keyboard has on one page. */
export function NumberPadKeys({
  doneLabel = 'Done',
  onEditText,
  onNext,
  onDone,
}: NumberPadKeysProps): ReactNode {
  const { safeHeight } = useScreenLayout();
  const height = clamp((safeHeight - RESERVED_HEIGHT) / ROW_COUNT, MIN_ROW_HEIGHT, MAX_ROW_HEIGHT);
  const rowStyle = [styles.row, { height }];
  const controller = useController((keyId) => {
    if (keyId === DONE_KEY_ID) onDone();
    else if (keyId === NEXT_KEY_ID) onNext?.();
    else onEditText((text) => applyTextKey(text, keyId));
  });

  function renderKey(keyId: KeypadKeyId, label: string, variant: NumberPadKeyVariant): ReactNode {
    return (
      <NumberPadKey
        key={keyId}
        keyId={keyId}
        label={label}
        variant={variant}
        isDisabled={keyId === NEXT_KEY_ID && !onNext}
        controller={controller}
      />
    );
  }

  function renderDigitRow(...digits: (Digit | '−')[]): ReactNode {
    return <View style={rowStyle}>{digits.map((digit) => renderKey(digit, digit, 'digit'))}</View>;
  }

  function renderPrefixKeys(...prefixes: SiPrefix[]): ReactNode {
    return prefixes.map((prefix) => renderKey(`prefix:${prefix}`, prefix, 'secondary'));
  }

  return (
    <View style={styles.keys}>
      <View style={styles.column}>
        {renderDigitRow('7', '8', '9')}
        {renderDigitRow('4', '5', '6')}
        {renderDigitRow('1', '2', '3')}
        {renderDigitRow('0', '.', '−')}
      </View>
      <View style={styles.column}>
        <View style={rowStyle}>{renderPrefixKeys('p', 'n', 'µ')}</View>
        <View style={rowStyle}>{renderPrefixKeys('m', 'k', 'M')}</View>
        <View style={rowStyle}>
          {renderPrefixKeys('G')}
          {renderKey('EXP', 'EXP', 'function')}
          {renderKey('⌫', 'Backspace', 'function')}
        </View>
        <View style={rowStyle}>
          {onNext !== undefined && renderKey(NEXT_KEY_ID, 'Next', 'secondary')}
          {renderKey(DONE_KEY_ID, doneLabel, 'primary')}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Each key pads itself by half a gap, which the outer keys take from the card's padding.
  keys: { flexDirection: 'row', margin: -KEY_GAP / 2 },
  column: { flex: 1 },
  row: { flexDirection: 'row' },
});

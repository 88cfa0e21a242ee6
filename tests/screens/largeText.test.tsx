import { act, screen, within } from '@testing-library/react-native';
import sumBy from 'lodash/sumBy';
import { Dimensions, StyleSheet } from 'react-native';

import { renderPlot } from '@/tests/support/screen/renderApp';

/** Inter's ascent plus descent, in em. */
const LINE_HEIGHT_RATIO = 1.21;

/** What Android's `includeFontPadding` adds to a line of Inter. */
const FONT_PADDING_FACTOR = 1.18;

function getLineHeight({ props }, fontScale: number) {
  const { fontSize, includeFontPadding = true } = StyleSheet.flatten(props.style);
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
  return fontSize * scale * LINE_HEIGHT_RATIO * (includeFontPadding ? FONT_PADDING_FACTOR : 1);
}

it.each([
  { width: 360, height: 640, fontScale: 1 },
  { width: 360, height: 640, fontScale: 2 },
  { width: 390, height: 844, fontScale: 2 },
])('a tile holds its text at $width × $height and a text scale of $fontScale', async (window) => {
  await renderPlot(['10/(s*(s+1))']);

  await act(async () => Dimensions.set({ window: { ...window, scale: 3 } }));

  const tile = screen.getByRole('button', { name: /^Phase margin/ });
  const lines = within(tile).getAllByText(/./);
  const textHeight = sumBy(lines, (line) => getLineHeight(line, window.fontScale));
  const gapHeight = (lines.length - 1) * StyleSheet.flatten(tile.props.style).gap;
  expect(textHeight + gapHeight).toBeLessThan(StyleSheet.flatten(tile.parent.props.style).height);
});

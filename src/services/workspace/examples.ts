import type { Row } from '../editor/nodes';
import { parseExpressionText } from '../text/parseExpressionText';
import { createSlider, type Slider } from '../variables/sliders/slider';
import { createSliderVariable, type Variable } from '../variables/variable';

interface Example {
  readonly title: string;
  readonly row: Row;
  readonly variables: readonly Variable[];
}

function createExample(title: string, text: string, sliders: readonly Slider[] = []): Example {
  const result = parseExpressionText(text);
  if (result.status !== 'parsed') throw new SyntaxError(`text must be an expression, got ${text}`);
  return { title, row: result.row, variables: sliders.map(createSliderVariable) };
}

/** What an empty workspace offers. */
export const EXAMPLES: readonly Example[] = [
  createExample('Phasor', '(10∠30°)/(3+4j)'),
  createExample('Transfer function', 'K/(s(s+1)(s+4))', [
    { ...createSlider('K'), value: 3, min: 0, max: 30 },
  ]),
  createExample('Waveform', 'e^(-a*t)*sin(5t)', [
    { ...createSlider('a'), value: 0.4, min: 0, max: 2 },
  ]),
];

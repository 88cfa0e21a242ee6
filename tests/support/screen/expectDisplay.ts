import { screen } from '@testing-library/react-native';

/** `text` is what a screen reader says, such as "1 plus". */
export function expectExpression(text: string | RegExp) {
  expect(screen.getByLabelText('Expression')).toHaveAccessibilityValue({ text });
}

export function expectResult(text: string | RegExp) {
  expect(screen.getByLabelText('Result')).toHaveAccessibilityValue({ text });
}

export function expectSecondLine(text: string) {
  expect(screen.getByLabelText('Other form')).toHaveAccessibilityValue({ text });
}

/** An alert is a toast or a field's error. */
export function expectAlert(text: string | RegExp) {
  expect(screen.getByRole('alert')).toHaveTextContent(text);
}

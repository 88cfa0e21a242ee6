import { resolveText } from '@/tests/support/resolveText';

import { dependsOnAngleUnit } from './treeQueries';

it.each(['sin(t)', 'arg(s)', '2∠t', '30°*t'])('%s depends on the angle unit', (text) => {
  expect(dependsOnAngleUnit(resolveText(text))).toBe(true);
});

it.each(['sinh(t)', 'sin(30°)*t', 's*2∠-30°', 'e^(j*t*30°)'])(
  '%s is independent of the angle unit',
  (text) => {
    expect(dependsOnAngleUnit(resolveText(text))).toBe(false);
  },
);

import difference from 'lodash/difference';
import uniq from 'lodash/uniq';

import { describeKey } from './describeKey';
import { ARROW_ROWS, NUMERIC_ROWS, PAGE_ROWS } from './keypadLayout';
import { applyShift } from './keypadState';
import { KEY_IDS } from '../editor/keys';

const keypadKeyIds = uniq(
  [...Object.values(PAGE_ROWS), NUMERIC_ROWS, ARROW_ROWS]
    .flat(2)
    .flatMap((keyId) => [keyId, applyShift(keyId, 'locked')]),
);

it('has a key for every editor command except the vertical moves of the joystick', () => {
  expect(difference(KEY_IDS, keypadKeyIds)).toEqual(['↑', '↓']);
});

it('gives every key a spoken label of its own', () => {
  const labels = keypadKeyIds.map(describeKey);
  expect(labels).toEqual(uniq(labels));
});

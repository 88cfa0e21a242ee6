import { createResponse } from '@/tests/support/createResponse';

import { listCrossoverSections } from './crossoverSections';
import { runToCompletion } from '../../scheduling/task';

const RADIANS = { variable: 'ω', symbol: 'rad/s', radiansPerSecond: 1 };
const SERVO = '40*(1+s/4.41)/(s*(s+2)*(1+s/18.4))';

function listSections(text) {
  return runToCompletion(listCrossoverSections(createResponse(text), RADIANS));
}

function findValue(text, label) {
  const readouts = listSections(text).flatMap((section) => section.readouts);
  return readouts.find((readout) => readout.label === label)?.value;
}

it.each([
  [SERVO, 'Delay margin', '99.1 ms'],
  ['exp(-0.5*s)/s', 'Delay margin', '1.07 s'],
  // The crossover at 4 rad/s has a margin of 143°, and the one at 1 rad/s one of 217°.
  ['5*s/(s+2)^2', 'Delay margin', '625 ms'],
  ['0.5/(s+1)', 'Delay margin', '∞'],
  ['2+1/s', 'Delay margin', '0 s'],
  [SERVO, 'System type', '1'],
  [SERVO, 'Velocity constant', '20'],
  ['3/(s-1)', 'Position constant', '−3'],
  ['s/(s+1)', 'Position constant', '0'],
  ['(s+3)/s^2', 'Acceleration constant', '3'],
  ['4*exp(-s)/(s+4*(1-exp(-s)))', 'Velocity constant', '0.8'],
  ['0.5/(exp(0.1*s)-1)', 'Velocity constant', '5'],
  ['2/s^1.5', 'System type', '1.5'],
])('gives %s the %s %s', (text, label, expected) => {
  expect(findValue(text, label)).toBe(expected);
});

it('gives an unstable loop no delay margin', () => {
  expect(findValue('9/(s+1)^3', 'Delay margin')).toBeUndefined();
});

it('gives a real formula in ω no system type', () => {
  expect(findValue('1/ω^2', 'System type')).toBeUndefined();
});

it('says where the crossovers of a sampled loop end', () => {
  expect(listSections('0.5/(exp(0.1*s)-1)')[1].note).toContain('31.4 rad/s');
});

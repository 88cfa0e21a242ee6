import { createResponse } from '@/tests/support/createResponse';

import { describeClosedLoop, describeLoop, describeResponse } from './frequencyReadouts';
import { runToCompletion } from '../../scheduling/task';

const RADIANS = { variable: 'ω', symbol: 'rad/s', radiansPerSecond: 1 };
const HERTZ = { variable: 'f', symbol: 'Hz', radiansPerSecond: 2 * Math.PI };

function listTiles(describeMode, text, unit = RADIANS, isAbsolute = false) {
  const { readouts } = runToCompletion(describeMode(createResponse(text), unit, isAbsolute));
  return readouts.map(({ label, value, detail }) => `${label} ${value} ${detail}`);
}

describe('Response', () => {
  it('gives a low-pass filter its cutoff, peak and slope', () => {
    expect(listTiles(describeResponse, '1/(1+s*1e4*1e-8)', HERTZ)).toEqual([
      'Cutoff 1.59 kHz −3.01 dB',
      'Peak 0 dB at DC',
      'Slope −20 dB per decade',
    ]);
  });

  it('gives an impedance that is infinite at both ends a notch and no cutoff', () => {
    expect(listTiles(describeResponse, '0.02+s*1e-9+1/(s*1e-7)', HERTZ, true)).toEqual([
      'Notch 20m at 15.9 MHz',
      'Slope 20 dB per decade',
    ]);
  });

  it.each([
    ['a band-pass filter', 's/(s^2+0.2*s+4)', 'Band 1.90 rad/s to 2.10 rad/s'],
    ['a band-pass filter', 's/(s^2+0.2*s+4)', 'Peak 14.0 dB at 2.00 rad/s'],
    ['a band too narrow for three digits', 's/(s^2+5*s+1e12)', 'Band 5.00 rad/s wide'],
    ['a high-pass filter', '10*s/(s+3)', 'Cutoff 3.00 rad/s 17.0 dB'],
    ['a high-pass filter', '10*s/(s+3)', 'Peak 20.0 dB as ω → ∞'],
    ['a peak of less than 20 dB', '1/(s^2+0.2*s+1)', 'Cutoff 1.54 rad/s −3.01 dB'],
    ['a peak of more than 20 dB', '1/(s^2+0.05*s+1)', 'Band 0.974 rad/s to 1.02 rad/s'],
    ['a notch filter', '(s^2+4)/(s^2+3*s+4)', 'Stop band 1.00 rad/s to 4.00 rad/s'],
    ['a notch filter', '(s^2+4)/(s^2+3*s+4)', 'Notch −∞ dB at 2.00 rad/s'],
    ['a notch in a passband', '(s^2+0.01*s+1)/(s^2+s+1)/(1+s/1e3)', 'Notch −40.0 dB at 1.00 rad/s'],
    ['a zero in a stop band', '(s^2+100)/(100*(s+1)^3)', 'Peak 0 dB at DC'],
    ['an undamped pole', '1/(s^2+4)', 'Peak ∞ at 2.00 rad/s'],
    ['a resonance beside an integrator', '1/(s*(s^2+0.01*s+1))', 'Peak 40.0 dB at 1.00 rad/s'],
    ['a fractional lag', '1/(1+sqrt(s))', 'Slope −10 dB per decade'],
    ['a hold', '(1-exp(-s))/s', 'Cutoff 2.78 rad/s −3.01 dB'],
    ['a first difference', '1-exp(-s)', 'Peak 6.02 dB at 3.14 rad/s'],
  ])('reads %s, %s, as "%s"', (_title, text, expected) => {
    expect(listTiles(describeResponse, text)).toContain(expected);
  });

  it('says so when there is no tile', () => {
    expect(runToCompletion(describeResponse(createResponse('0*s'), RADIANS, false))).toEqual({
      readouts: [],
      verdict: { severity: 'info', text: 'No cutoff, peak or final slope' },
    });
  });

  it('gives Solve the cutoff in the unit of the tile', () => {
    const { readouts } = runToCompletion(
      describeResponse(createResponse('1/(1+j*f/50)'), HERTZ, false),
    );

    expect(readouts[0].quantities).toEqual([
      { id: 'cutoff', name: 'Cutoff', value: expect.closeTo(50, 9), unit: 'Hz' },
    ]);
  });
});

describe('Loop', () => {
  it('reads a negative phase margin of a stable loop as lead', () => {
    expect(listTiles(describeLoop, '2*s/(s+1)')).toContain(
      'Phase margin 120° of lead at 0.577 rad/s',
    );
  });

  it('keeps the sign in an unstable loop', () => {
    expect(listTiles(describeLoop, '1/s^3')).toContain('Phase margin −90.0° at 1.00 rad/s');
  });

  it('lists the margins for Solve while there is no crossover', () => {
    const { readouts } = runToCompletion(describeLoop(createResponse('0.5/(s+1)'), RADIANS));

    expect(readouts[0].quantities).toMatchObject([
      { id: 'phaseMargin', value: NaN },
      { id: 'phaseMarginFrequency', value: NaN },
    ]);
  });
});

describe('Closed loop', () => {
  it('gives a lead-compensated servo its bandwidth, peak and maximum sensitivity', () => {
    expect(listTiles(describeClosedLoop, '40*(1+s/4.41)/(s*(s+2)*(1+s/18.4))')).toEqual([
      'Bandwidth 14.6 rad/s −3.01 dB',
      'Peak 1.87 dB at 6.65 rad/s',
      'Max sensitivity 1.40 at 13.6 rad/s',
    ]);
  });

  it.each([
    ['a finite DC gain', '1/(s+1)', 'Bandwidth 2.00 rad/s −9.03 dB'],
    ['a zero at DC', '3*s/(s^2+4)', 'Bandwidth 4.00 rad/s −3.01 dB'],
    ['a peak of 40 dB', '1/(s*(s+0.01))', 'Bandwidth 1.55 rad/s −3.01 dB'],
    ['a Smith predictor', '4*exp(-s)/(s+4*(1-exp(-s)))', 'Bandwidth 4.00 rad/s −3.01 dB'],
    ['dead time', '0.5*exp(-s)/s', 'Max sensitivity 1.59 at 1.14 rad/s'],
    ['sampling', '0.5/(exp(0.1*s)-1)', 'Max sensitivity 1.33 at 31.4 rad/s'],
    ['one pole', '1/s', 'Max sensitivity 1.00 as ω → ∞'],
    ['the critical gain', 'pi/2*exp(-s)/s', 'Peak ∞ at 1.57 rad/s'],
  ])('reads a loop with %s, %s, as "%s"', (_title, text, expected) => {
    expect(listTiles(describeClosedLoop, text)).toContain(expected);
  });
});

describe('a ripple that the scan does not resolve', () => {
  const TWO_DELAYS = '1.4*(s+0.175)/(s+0.105)*exp(-0.169*s)+0.271/(0.108*s+1)*exp(-0.423*s)';

  it.each([
    ['Peak', TWO_DELAYS, describeClosedLoop],
    ['Max sensitivity', TWO_DELAYS, describeClosedLoop],
    ['Bandwidth', '0.01*exp(-s)/(1e-4*s+1)', describeClosedLoop],
    ['Phase margin', '1e4*exp(-s)/(s+1e4*(1-exp(-s)))', describeLoop],
    ['Gain margin', '0.3*(exp(-s)+exp(-sqrt(2)*s)+exp(-sqrt(3)*s))', describeLoop],
    ['Cutoff', '(1+0.1*exp(-s)*s/(s+1))/(1e-5*s+1)', describeResponse],
    ['Notch', '1+0.5*exp(-s)+0.3*exp(-sqrt(2)*s)', describeResponse],
  ])('leaves no number in the tile %s of %s', (label, text, describeMode) => {
    expect(listTiles(describeMode, text)).toContain(`${label} Unknown dense ripple`);
  });

  it.each([
    ['a long dead time beside a fast pole', '(0.25+0.06/s)*exp(-10*s)/(0.01*s+1)'],
    ['an unfiltered derivative', '0.9*(1+1/(3*s)+0.6*s)*exp(-2*s)/(4*s+1)'],
    ['a mismatched Smith predictor', 'exp(-11*s)/(2*s+1-exp(-10*s))'],
    ['a digital lead with a hold', '400*(exp(0.05*s)-0.9)/(exp(0.05*s)-0.4)*(1-exp(-0.05*s))/s^3'],
  ])('keeps every number of %s', (_title, text) => {
    const tiles = [...listTiles(describeLoop, text), ...listTiles(describeClosedLoop, text)];

    expect(tiles).toEqual(Array(5).fill(expect.stringMatching(/\d/)));
  });
});

import { createPlotFromTexts } from '@/tests/support/plotFixtures';

import { resolveViewport } from './resolveViewport';
import { runToCompletion } from '../../scheduling/task';

function openPlot(text, options) {
  return runToCompletion(resolveViewport(createPlotFromTexts([text], options)));
}

function fitPlot(text, options) {
  return openPlot(text, { ...options, viewports: { time: 'fit' } });
}

function expectEndBetween({ xRange }, minEndTime, maxEndTime) {
  expect(xRange.min).toBe(0);
  expect(xRange.max).toBeGreaterThanOrEqual(minEndTime);
  expect(xRange.max).toBeLessThanOrEqual(maxEndTime);
}

describe('a time plot', () => {
  it.each([
    ['five cycles of the mains', '325*sin(2*pi*50*t)', 0.1, 0.1],
    ['five cycles of 2.4 GHz', 'cos(2*pi*2.4e9*t)', 2e-9, 2.5e-9],
    ['five turns of a phasor', 'exp(j*2*pi*1000*t)', 0.005, 0.005],
    ['five days of a daily cycle', '20+5*sin(2*pi*t/86400)', 4e5, 5e5],
    ['five pulses of a narrow train', 'u(0.01-5000*t+floor(5000*t))', 0.001, 0.001],
    ['the mains under its ripple', '325*sin(2*pi*50*t)+5*sin(2*pi*1e5*t)', 0.04, 0.1],
    ['the envelope of a modulation', '(1+0.5*cos(2*pi*100*t))*cos(2*pi*2000*t)', 0.02, 0.03],
    ['the beat of two tones', 'sin(2*pi*440*t)+sin(2*pi*444*t)', 0.5, 0.5],
    ['the fundamental of a series', 'sum(sin(2*pi*1000*(2*n+1)*t)/(2*n+1),n,0,9)', 0.005, 0.005],
    ['the cycles under an integral', 'integral(sin(2*pi*50*x),x,0,t)', 0.1, 0.1],
    ['a charge of microseconds', '1-exp(-t/1e-6)', 6e-6, 8e-6],
    ['a charge of minutes', '1-exp(-t/100)', 600, 800],
    ['a small decay on a large value', '293+0.5*exp(-t/3600)', 2e4, 3e4],
    ['a half-life', '2^(-t/5730)', 4e4, 7e4],
    ['the tail of a surge', 'exp(-t/68e-6)-exp(-t/0.4e-6)', 3e-4, 6e-4],
    ['a damped ringing', 'exp(-50*t)*sin(400*t)', 0.08, 0.2],
    ['the first cycles of a long ringing', 'exp(-3*t)*sin(2*pi*440*t)', 0.03, 0.11],
    ['a short pulse', 'u(t-0.001)-u(t-0.002)', 0.003, 0.005],
    ['a step beyond the default range', 'u(t-20)', 25, 40],
    ['a narrow peak beyond the default range', 'exp(-(t-100)^2)', 110, 200],
    ['a rational transient', 't/(t+1e-6)', 2e-5, 2e-4],
    ['a slow logistic curve', '1/(1+exp(-(t-500)/50))', 800, 1500],
    ['a ramp that starts beyond the default range', 't*u(t-20)', 40, 40],
    ['a ramp that starts after a millisecond', '(t-0.001)*u(t-0.001)', 0.002, 0.002],
    ['a late, growing oscillation', 't*sin(t)*u(t-50)', 100, 100],
    ['a fast exponential growth', 'exp(1000*t)', 0.004, 0.006],
    ['a growth from 0', '1e-14*(exp(t/0.026)-1)', 0.09, 0.15],
    ['the build-up of an oscillator', 'exp(500*t)*sin(2000*t)', 0.005, 0.02],
  ])('opens on %s', (_title, text, minEndTime, maxEndTime) => {
    expectEndBetween(openPlot(text), minEndTime, maxEndTime);
  });

  it.each([
    'sin(2*pi*t)',
    'sin(2*pi*5*t)',
    'sin(t)',
    '1-exp(-t)',
    '1-exp(-t/5)',
    'exp(-t)*sin(20*t)',
    'sin(t)/t',
    'sin(t^2)',
    't',
    't^2',
    'exp(t)',
    'exp(t^2)',
    '1.05^t',
    't^100',
    't*u(t)',
    't*u(t-2)',
    't-100',
    'ln(t)',
    'sqrt(t)',
    '1/t^4',
    '1/(t-5)',
    '1/(1+t)',
    'atan(t)',
    'tan(t)',
    'floor(t)',
    'u(t)',
    'u(t-2)',
    '5+0*t',
    'sin(t)^2+cos(t)^2',
    't/0',
    'sum(sin((2*n-1)*t)/(2*n-1),n,1,50)',
  ])('opens %s on the default range', (text) => {
    expect(openPlot(text)).toBeNull();
  });

  it('opens on a default range that the user has changed', () => {
    expect(openPlot('325*sin(2*pi*50*t)', { settings: { tMax: 20 } })).toBeNull();
  });
});

describe('Fit in time', () => {
  it.each([
    ['narrows to a transient', '1-exp(-t)', 7, 7],
    ['widens to a transient', '1-exp(-t/5)', 30, 40],
    ['widens to a slow growth', '1.05^t', 80, 120],
    ['keeps the default range for a curve without a time scale', 't^2', 10, 10],
    ['keeps the default range for a pole at the start', '1/t^4', 10, 10],
  ])('%s', (_title, text, minEndTime, maxEndTime) => {
    expectEndBetween(fitPlot(text), minEndTime, maxEndTime);
  });

  it('starts at the default minimum', () => {
    expect(fitPlot('u(t)*exp(-t)', { settings: { tMin: -2 } }).xRange.min).toBe(-2);
  });
});

import { evaluateResponse } from '@/src/services/analysis/frequencyResponse';
import { sampleFrequencyResponse } from '@/src/services/analysis/sampleFrequencyResponse';
import { runToCompletion } from '@/src/services/scheduling/task';
import { DEFAULT_SETTINGS } from '@/src/services/settings/settings';

import reference from './cases/bode.json';
import { createResponse } from '../support/createResponse';
import { expectCloseTo } from '../support/expectCloseTo';

const { freqMin, freqMax, samples: sampleCount } = DEFAULT_SETTINGS;

function sampleRange(response, omegaMin, omegaMax) {
  return runToCompletion(sampleFrequencyResponse(response, { omegaMin, omegaMax, sampleCount }));
}

/** Returns the first drawn sample of a view whose left edge is at `omega`. */
function getDrawnSample(response, omega) {
  const { magnitudesDb, phasesDeg } = sampleRange(response, omega, 10 * omega);
  return { magnitudeDb: magnitudesDb[0], phaseDeg: phasesDeg[0] };
}

/** Returns the extreme drawn sample of the default view, widened if the peak lies outside it. */
function findDrawnPeak(response, { kind, omega }) {
  const { omegas, magnitudesDb } = sampleRange(
    response,
    Math.min(freqMin, omega / 7),
    Math.max(freqMax, omega * 7),
  );
  const stationaryValues = magnitudesDb.filter(
    (value, index) => (value - magnitudesDb[index - 1]) * (value - magnitudesDb[index + 1]) >= 0,
  );
  const magnitudeDb = (kind === 'maximum' ? Math.max : Math.min)(...stationaryValues);
  return { omega: omegas[magnitudesDb.indexOf(magnitudeDb)], magnitudeDb };
}

it.each(reference.cases.map((referenceCase) => [referenceCase.id, referenceCase]))(
  '%s',
  (_id, { expression, expected, tolerance }) => {
    const response = createResponse(expression);

    for (const { omega, magnitudeDb, phaseDeg } of expected.points) {
      for (const actual of [evaluateResponse(response, omega), getDrawnSample(response, omega)]) {
        expectCloseTo(actual.magnitudeDb, magnitudeDb, { absolute: tolerance.magnitudeDb });
        expectCloseTo(actual.phaseDeg, phaseDeg, { absolute: tolerance.phaseDeg });
      }
    }
    if (expected.peak) {
      const { omega, magnitudeDb } = findDrawnPeak(response, expected.peak);
      expectCloseTo(omega, expected.peak.omega, { relative: tolerance.peakOmegaRelative });
      expectCloseTo(magnitudeDb, expected.peak.magnitudeDb, {
        absolute: tolerance.peakMagnitudeDb,
      });
    }
  },
);

import { BODE_ANALYZERS } from './bodeAnalysis';
import { MAGNITUDE_PANE_INDEX } from './bodeMarkers';
import { createBodeTrace, type BodeOptions } from './bodeTrace';
import { computeClosedLoop } from '../../analysis/closedLoop';
import type { FrequencyResponse } from '../../analysis/frequencyResponse';
import { isLoopGain } from '../../analysis/readouts/loopDetection';
import { sampleClosedLoop, sampleFrequencyResponse } from '../../analysis/sampleFrequencyResponse';
import { widenInterval, type Interval } from '../../math/interval';
import { shareTask } from '../../scheduling/shareTask';
import type { Task } from '../../scheduling/task';
import { DEFAULT_SETTINGS, type Settings } from '../../settings/settings';
import { getParameterValues } from '../../variables/sliders/slider';
import { hasSameFrequencyRange, type BodeMode, type PlotState } from '../../workspace/plotState';
import {
  ABSOLUTE_MAGNITUDE_AXIS,
  createFrequencyAxis,
  FREQUENCY_LIMITS,
  getAxisPosition,
  MAGNITUDE_AXIS,
  PHASE_AXIS,
} from '../axes/axes';
import {
  findFrequencyScales,
  getFrequencyFitRange,
  isHiddenInRange,
} from '../framing/frequencyFraming';
import { selectFrequencyUnit } from '../frequencyUnit';
import { drawZeroLine } from '../paneShapes';
import { sharePlotResponse } from '../plotResponse';
import type { PlotSource } from '../plotSource';
import type { MenuOption, PlotView, Trace } from '../plotView';

function* sampleBode(
  response: FrequencyResponse,
  isClosedLoop: boolean,
  xRange: Interval,
  sampleCount: number,
  options: BodeOptions,
): Task<Trace> {
  const grid = { omegaMin: 10 ** xRange.min, omegaMax: 10 ** xRange.max, sampleCount };
  if (!isClosedLoop) {
    const samples = yield* sampleFrequencyResponse(response, grid);
    return createBodeTrace([{ response, samples }], xRange, options);
  }
  const { complementary, sensitivity } = yield* computeClosedLoop(response);
  const samples = yield* sampleClosedLoop(response, grid);
  return createBodeTrace(
    [
      { response: complementary, samples: samples.complementary, label: 'H/(1+H)' },
      {
        response: sensitivity,
        samples: samples.sensitivity,
        label: '1/(1+H)',
        isSensitivity: true,
      },
    ],
    xRange,
    options,
  );
}

function listMenuOptions({ isAbsolute, hasAsymptotes }: BodeOptions): MenuOption[] {
  return [
    {
      label: 'Decibels',
      role: 'radio',
      isChecked: !isAbsolute,
      change: { magnitudeScale: 'decibel' },
    },
    {
      label: 'Absolute values',
      detail: 'On a logarithmic axis, as for ohms',
      role: 'radio',
      isChecked: isAbsolute,
      change: { magnitudeScale: 'absolute' },
    },
    {
      label: 'Asymptotes',
      detail: 'Straight lines, for a ratio of polynomials in s',
      role: 'checkbox',
      isChecked: hasAsymptotes,
      change: { hasAsymptotes: !hasAsymptotes },
    },
  ];
}

/** Uses the stored slider values, so that the switch never moves during a drag or a solve. */
function* findDefaultMode({ tree, sliders }: PlotSource): Task<BodeMode> {
  const getResponse = sharePlotResponse(tree, getParameterValues(sliders));
  return (yield* isLoopGain(yield* getResponse())) ? 'loop' : 'response';
}

/** `activeSource` selects the frequency unit and the default mode, which overlaid expressions share. */
export function createBodeView(
  activeSource: PlotSource,
  { bodeMode, magnitudeScale, hasAsymptotes }: PlotState,
  settings: Settings,
): PlotView {
  const unit = selectFrequencyUnit(activeSource.tree, settings.sDefinition);
  const isAbsolute = magnitudeScale === 'absolute';
  const options = { unit, isAbsolute, hasAsymptotes };
  const isClosedLoop = bodeMode === 'closedLoop';
  const getDefaultMode = shareTask(() => findDefaultMode(activeSource));
  const xAxis = createFrequencyAxis(unit);
  const defaultRange = widenInterval(
    {
      min: getAxisPosition(xAxis, settings.freqMin),
      max: getAxisPosition(xAxis, settings.freqMax),
    },
    FREQUENCY_LIMITS.span.min,
  );
  const canOpenFitted = hasSameFrequencyRange(settings, DEFAULT_SETTINGS);
  return {
    id: isClosedLoop ? 'closedLoopBode' : 'bode',
    title: isClosedLoop ? 'Closed-loop Bode plot' : 'Bode plot',
    xAxis,
    yAxes: [isAbsolute ? ABSOLUTE_MAGNITUDE_AXIS : MAGNITUDE_AXIS, PHASE_AXIS],
    isParametric: false,
    inputScale: unit.radiansPerSecond,
    bodeMode,
    menuOptions: listMenuOptions(options),
    drawGuides: (pane) =>
      pane.index === MAGNITUDE_PANE_INDEX && !isAbsolute ? drawZeroLine(pane) : [],
    createModel: (tree, parameterValues) => {
      const getResponse = sharePlotResponse(tree, parameterValues);
      return {
        *sampleTrace({ viewport, sampleCount }) {
          const xRange = viewport?.xRange ?? defaultRange;
          return yield* sampleBode(
            yield* getResponse(),
            isClosedLoop,
            xRange,
            sampleCount,
            options,
          );
        },
        *isHiddenByDefault() {
          const response = yield* getResponse();
          // The search for the features of an integral would delay its first curve by seconds.
          if (!canOpenFitted || response.kind === 'calculus') return false;
          return isHiddenInRange(yield* findFrequencyScales(response, bodeMode), defaultRange);
        },
        *findFitBounds() {
          const scales = yield* findFrequencyScales(yield* getResponse(), bodeMode);
          return { xExtent: getFrequencyFitRange(scales, unit), yExtents: [] };
        },
        *computeAnalysis() {
          const mode = bodeMode ?? (yield* getDefaultMode());
          return {
            ...(yield* BODE_ANALYZERS[mode](yield* getResponse(), options)),
            bodeMode: mode,
          };
        },
      };
    },
  };
}

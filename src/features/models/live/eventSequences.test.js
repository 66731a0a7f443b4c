import {AppError} from 'dryfit-functions/shared/AppError';
import * as fc from 'fast-check';

import {checkRequested, retryRequested} from '../state/loadStatusSlice';
import {selectionChanged} from '../state/selectionSlice';
import {removeModel, undoEdit} from '../state/spaceThunks';
import {advanceSeconds, createTestApp} from './__fixtures__/testApp';

const NO_ACCESS = {code: 'cad/no-access'};
const FAILURES = [
  {code: 'cad/unavailable', status: 500},
  {code: 'cad/rate-limited', retryAfterMs: 20_000},
  {code: 'model/corrupt-export'},
  {code: 'model/parts-unavailable'},
  {code: 'network/unreachable'},
];

/** A test app, whose `base` part is 1 m wider after each edit. */
function createScenario() {
  const scenario = {
    ...createTestApp(),
    isDiskFull: false,
    cadWidthMeters: 1,
    checkedWidthMeters: 0,
    checkedAt: 0,
  };
  const {cad, services} = scenario;
  cad.applyEdit({base: {widthMeters: 1}});

  const {getMicroversion} = cad.operations;
  cad.operations.getMicroversion = () => {
    if (scenario.checkedWidthMeters < scenario.cadWidthMeters) {
      scenario.checkedWidthMeters = scenario.cadWidthMeters;
      scenario.checkedAt = Date.now();
    }
    return getMicroversion();
  };
  for (const name of ['writeBase64', 'writeBytes', 'writeText']) {
    const writeFile = services.files[name];
    services.files[name] = (...parameters) =>
      scenario.isDiskFull
        ? Promise.reject(new AppError('storage/full', 'ENOSPC'))
        : writeFile(...parameters);
  }
  return scenario;
}

function clearFaults(scenario) {
  scenario.isDiskFull = false;
  Object.assign(scenario.cad, {
    failures: {},
    studioFailures: {},
    studioDelaysMs: {},
  });
}

const ENVIRONMENT_ACTIONS = {
  clearFaults,
  editBase: scenario =>
    scenario.cad.applyEdit({base: {widthMeters: ++scenario.cadWidthMeters}}),
  editOtherTab: ({cad}) => cad.applyEdit(),
  failStudio: ({cad}, {studio, failure}) =>
    (cad.studioFailures[studio] = failure),
  failOperation: ({cad}, {operation, failure}) =>
    (cad.failures[operation] = failure),
  delayStudio: ({cad}, {studio}) => (cad.studioDelaysMs[studio] = 12_000),
  delayManifest: ({cad}) => (cad.delaysMs.getModelManifest = [7000]),
  unshareDocument: ({cad}) =>
    Object.keys(cad.operations).forEach(
      name => (cad.failures[name] = NO_ACCESS),
    ),
  fillDisk: scenario => (scenario.isDiskFull = true),
  toggleNetwork: ({online}) => online.setValue(!online.getValue()),
  toggleForeground: ({foreground}) =>
    foreground.setValue(!foreground.getValue()),
};

const ACTIONS = {
  ...ENVIRONMENT_ACTIONS,
  restartApp: ({openSpace}) => openSpace(),
  pressRetry: ({store, getModel}) =>
    store.dispatch(retryRequested(getModel().id)),
  selectPart: ({store, getModel}) =>
    store.dispatch(selectionChanged({modelId: getModel().id, partId: 'gear'})),
  removeAndRestoreModel({store, getModel}) {
    store.dispatch(removeModel(getModel().id));
    store.dispatch(undoEdit());
  },
};

function createStepsArbitrary(actions, maxLength) {
  const step = fc.record({
    actionName: fc.constantFrom(...Object.keys(actions)),
    studio: fc.constantFrom('frame', 'gears'),
    operation: fc.constantFrom(
      'getMicroversion',
      'getModelManifest',
      'getGeometry',
      'getDecals',
    ),
    failure: fc.constantFrom(...FAILURES),
    waitSeconds: fc.constantFrom(0, 1, 5, 11),
  });
  return fc.array(step, {maxLength, size: 'max'});
}

/** Runs random sequences, and calls the assertions with the scenario. */
function checkSequences({assertAfterStep, assertAtEnd}) {
  const property = fc.asyncProperty(
    createStepsArbitrary(ENVIRONMENT_ACTIONS, 3),
    createStepsArbitrary(ACTIONS, 16),
    async (setupSteps, steps) => {
      const scenario = createScenario();
      setupSteps.forEach(step => ACTIONS[step.actionName](scenario, step));
      await scenario.openSpace();
      try {
        for (const step of steps) {
          await ACTIONS[step.actionName](scenario, step);
          await advanceSeconds(step.waitSeconds);
          assertAfterStep?.(scenario);
        }
        await assertAtEnd?.(scenario);
        expect(scenario.services.crashLog.recordError).not.toHaveBeenCalled();
      } finally {
        scenario.closeSpace();
        jest.clearAllTimers();
      }
    },
  );
  return fc.assert(property, {
    seed: 11,
    numRuns: 40,
  });
}

beforeEach(() => jest.useFakeTimers());

test('Live implies every part, and every edit that a check reported over 1 s ago', () =>
  checkSequences({
    assertAfterStep(scenario) {
      if (
        scenario.getLiveState() === 'live' &&
        Date.now() - scenario.checkedAt > 1000
      ) {
        expect(scenario.listShownParts()).toEqual(['base', 'rib', 'gear']);
        expect(Math.round(scenario.getWidthMeters())).toBeGreaterThanOrEqual(
          scenario.checkedWidthMeters,
        );
      }
    },
  }));

test('after any sequence, "Check now" without faults ends Live and cached', () =>
  checkSequences({
    async assertAtEnd(scenario) {
      clearFaults(scenario);
      scenario.online.setValue(true);
      scenario.foreground.setValue(true);
      await advanceSeconds(25);
      scenario.store.dispatch(checkRequested());
      await advanceSeconds(25);
      expect(scenario.getLiveState()).toBe('live');

      scenario.online.setValue(false);
      await scenario.openSpace();
      expect(scenario.getWidthMeters()).toBeCloseTo(scenario.cadWidthMeters);
      expect(scenario.getAssets()).toMatchObject({
        missingPartIndices: [],
        decals: [{geometryIndex: 2}],
      });
    },
  }));

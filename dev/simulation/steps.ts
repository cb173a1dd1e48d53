import {flushPromises, launchRuntime} from '../testing/createSyncDevice';
import {addRecord, editRecord, openEditor, submitEditor} from './editSteps';
import type {Step} from './simulationState';
import {createChoiceStep, importFlights, signIn, signOut} from './userSteps';

const MAX_CLOCK_SKEW_MS = 400 * 24 * 60 * 60_000;

/** Kills the process, possibly with a request in flight, and launches it from storage. */
export const restartApp: Step = async ({network}, device) => {
  device.app.stopRuntime();
  network.abandonRequests(device.serverUrl);
  device.openChange = null;
  device.app = await launchRuntime(device.app);
};

const skewClock: Step = ({random}, {app: {clock}}) => {
  const skewMs = random.getInteger(-MAX_CLOCK_SKEW_MS, MAX_CLOCK_SKEW_MS);
  clock.setTime(new Date(clock.getNow().getTime() + skewMs));
};

const advanceClock: Step = ({random}, {app}) =>
  app.clock.advanceTime(random.pickItem([2000, 5 * 60_000]));

const changeConnectivity: Step = ({random}, {app}) =>
  app.deviceStore.setState({isAirplaneMode: random.getBoolean(0.3)});

const completeRequestWithFullStorage: Step = async ({network}, {app}) => {
  app.deviceStore.setState({isStorageFull: true});
  await network.completeRequest('delivered');
  await flushPromises();
  app.deviceStore.setState({isStorageFull: false});
};

/** An open editor covers the app, so the user's next action is to submit it. */
function wrapUserStep(step: Step): Step {
  return (simulation, device) =>
    (device.openChange ? submitEditor : step)(simulation, device);
}

const STEP_WEIGHTS: [Step, number][] = [
  [({network}) => network.completeRequest(), 40],
  [({network}) => network.replayPush(), 4],
  [completeRequestWithFullStorage, 2],
  [advanceClock, 14],
  [skewClock, 2],
  [changeConnectivity, 4],
  [restartApp, 3],
  [wrapUserStep(addRecord), 4],
  [wrapUserStep(editRecord), 14],
  [wrapUserStep(openEditor), 3],
  [wrapUserStep(importFlights), 2],
  [wrapUserStep(createChoiceStep('local')), 2],
  [wrapUserStep(createChoiceStep('server')), 2],
  [wrapUserStep(signIn), 10],
  [wrapUserStep(signOut), 1],
];

/** Each step, repeated by its weight. */
export const WEIGHTED_STEPS = STEP_WEIGHTS.flatMap(([step, weight]) =>
  Array<Step>(weight).fill(step),
);

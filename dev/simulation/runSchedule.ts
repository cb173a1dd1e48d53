import {
  deriveStarterRuleId,
  type LoginRequest,
  type PullResponse,
} from '@bladetime/core';
import {selectUnsyncedCount} from '@sync/syncEntries';
import type {FastifyInstance} from 'fastify';
import {registerClient} from '../api/injectClient';
import {createRandom} from '../sample/random';
import {buildAirframe, buildProfile, buildRule} from '../testing/builders';
import {
  createSyncDevice,
  flushPromises,
  TEST_CREDENTIALS,
} from '../testing/createSyncDevice';
import {createTestNetwork} from '../testing/createTestNetwork';
import {EditLog} from './EditLog';
import {assertFinalInvariants, assertStepInvariants} from './invariants';
import type {SimulatedDevice, Simulation, Step} from './simulationState';
import {restartApp, WEIGHTED_STEPS} from './steps';
import {UnreliableNetwork} from './UnreliableNetwork';
import {createChoiceStep, signIn} from './userSteps';

const DEVICE_COUNT = 3;
const STEP_COUNT = 200;
const MAX_CONVERGENCE_ROUND_COUNT = 10;

/** Each device was set up offline, with a profile of its own and the same airframe and starter rule. */
async function createSimulatedDevice(
  index: number,
  editLog: EditLog,
): Promise<SimulatedDevice> {
  const airframe = buildAirframe();
  const rule = buildRule({id: deriveStarterRuleId(airframe.id, 'nvg')});
  editLog.recordEdit(index, {type: 'airframe', record: airframe});
  editLog.recordEdit(index, {type: 'minimumRule', record: rule});
  const app = await createSyncDevice({
    profile: buildProfile({periodStartMonth: index + 1}),
    airframes: [airframe],
    rules: [rule],
  });
  return {
    index,
    serverUrl: `https://device-${index}.test`,
    app,
    openChange: null,
  };
}

async function createSimulation(
  server: FastifyInstance,
  seed: number,
  credentials: LoginRequest,
): Promise<Simulation> {
  const random = createRandom(seed);
  const editLog = new EditLog();
  return {
    random,
    credentials,
    network: new UnreliableNetwork(createTestNetwork(server), random),
    editLog,
    devices: await Promise.all(
      Array.from({length: DEVICE_COUNT}, (_, index) =>
        createSimulatedDevice(index, editLog),
      ),
    ),
    stepIndex: 0,
  };
}

/** Runs `step` on each device in turn, with every request delivered. */
async function runOnReliableNetwork(
  simulation: Simulation,
  step: Step,
): Promise<void> {
  for (const device of simulation.devices) {
    await step(simulation, device);
    await flushPromises();
    while (simulation.network.hasInFlightRequest()) {
      await simulation.network.completeRequest('delivered');
      await flushPromises();
    }
    assertStepInvariants(simulation);
  }
}

async function convergeDevices(simulation: Simulation): Promise<void> {
  const syncDevice: Step = (_simulation, {app}) => {
    void app.syncEngine.requestSync();
  };
  const hasUnsyncedChange = () =>
    simulation.devices.some(
      ({app}) => selectUnsyncedCount(app.logbook.getState()) > 0,
    );

  await runOnReliableNetwork(simulation, (_simulation, {app}) =>
    app.deviceStore.setState({isAirplaneMode: false}),
  );
  await runOnReliableNetwork(simulation, signIn);
  for (
    let roundIndex = 0;
    roundIndex < MAX_CONVERGENCE_ROUND_COUNT && hasUnsyncedChange();
    roundIndex++
  ) {
    await runOnReliableNetwork(simulation, createChoiceStep('local'));
    await runOnReliableNetwork(simulation, syncDevice);
  }
  // A launch pulls, and makes the final check read what was stored.
  await runOnReliableNetwork(simulation, restartApp);
}

/** Runs the schedule of `seed`, a positive integer, on a new account. Rejects when an invariant fails. */
export async function runSchedule(
  server: FastifyInstance,
  seed: number,
): Promise<void> {
  const credentials = {...TEST_CREDENTIALS, email: `seed-${seed}@example.com`};
  const client = await registerClient(server, credentials);
  const simulation = await createSimulation(server, seed, credentials);
  const {random, devices} = simulation;

  for (; simulation.stepIndex < STEP_COUNT; simulation.stepIndex++) {
    await random.pickItem(WEIGHTED_STEPS)(simulation, random.pickItem(devices));
    await flushPromises();
    assertStepInvariants(simulation);
  }
  await convergeDevices(simulation);

  const {changes} = await client.fetchBody<PullResponse>(
    'GET',
    '/sync/pull?since=0',
  );
  assertFinalInvariants(simulation, changes);
  await client.fetchBody('DELETE', '/account', credentials);
}

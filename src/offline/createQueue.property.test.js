import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { FAULTS, getOperationKey, QueueSimulation } from '../../dev/testing/QueueSimulation';

const SEED = 20261102;
const RUN_COUNT = 25;
const STEP_COUNT = 80;
const USER_IDS = ['user-1', 'user-2'];

const STEPS = {
  workShift: (simulation) => simulation.enqueueShift(),
  addNote: (simulation) => simulation.enqueue('addNote', { payload: { text: 'Timer set' } }),
  addPhoto: (simulation) => simulation.enqueue('addPhoto', { photo: { uri: 'file:///roof.jpg' } }),
  markDone: (simulation) => simulation.enqueue('markDone'),
  wait: () => jest.advanceTimersByTimeAsync(10_000),
  retry: (simulation) => simulation.retryFirstFailure(),
  restartAsFirstUser: (simulation) => simulation.restart(USER_IDS[0]),
  restartAsSecondUser: (simulation) => simulation.restart(USER_IDS[1]),
};

function createList(arbitrary, length) {
  return fc.array(arbitrary, { minLength: length, maxLength: length });
}

const stepsArbitrary = createList(fc.constantFrom(...Object.keys(STEPS)), STEP_COUNT);
const faultsArbitrary = createList(fc.option(fc.constantFrom(...FAULTS), { freq: 2 }), STEP_COUNT);

/** Runs the steps, then lets each user sync without faults. Returns the queues' final contents. */
async function runToCompletion(simulation, steps) {
  await AsyncStorage.clear();
  await simulation.restart(USER_IDS[0]);
  for (const step of steps) {
    await STEPS[step](simulation);
    await jest.advanceTimersByTimeAsync(1);
  }

  simulation.faults = [];
  const finalOperations = [];
  for (const userId of USER_IDS) {
    await simulation.restart(userId);
    await jest.advanceTimersByTimeAsync(1);
    finalOperations.push(...simulation.queue.getOperations());
  }
  return new Map(finalOperations.map((operation) => [operation.id, operation]));
}

function checkOperation(enqueued, operationsById, records) {
  const { status, error, dependsOn } = operationsById.get(enqueued.id);
  if (status === 'sent') {
    const expectedRecord = { userId: enqueued.userId, time: enqueued.createdAt };
    expect(records.get(getOperationKey(enqueued))).toEqual(expectedRecord);
  } else if (status === 'failed') {
    expect(error.message).toBe('Status 422');
  } else {
    // Nothing but a failed dependency may leave an operation waiting.
    expect(operationsById.get(dependsOn)?.status).toBe('failed');
  }
}

it('stores each operation on the server exactly once or keeps it visible as failed', async () => {
  jest.useFakeTimers();
  const simulations = [];

  const property = fc.asyncProperty(stepsArbitrary, faultsArbitrary, async (steps, faults) => {
    const simulation = new QueueSimulation(faults);
    const { enqueuedOperations, records } = simulation;
    const operationsById = await runToCompletion(simulation, steps);

    enqueuedOperations.forEach((operation) => checkOperation(operation, operationsById, records));
    // A replay under a new id would be a record that belongs to no operation.
    const expectedKeys = enqueuedOperations.map(getOperationKey);
    expect([...records.keys()].filter((key) => !expectedKeys.includes(key))).toEqual([]);
    simulations.push(simulation);
  });
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });

  const operations = simulations.flatMap(({ enqueuedOperations }) => enqueuedOperations);
  expect(operations.length).toBeGreaterThanOrEqual(1000);
  for (const fault of FAULTS) {
    expect(simulations.filter(({ faultCounts }) => faultCounts[fault] > 0).length).toBeGreaterThan(
      10,
    );
  }
});

import {completeTask, mapInBatches, runSubtask} from './task';

const doubleValue = value => value * 2;

describe('mapInBatches', () => {
  it('maps every item in order when the last batch is partial', () => {
    const task = mapInBatches([1, 2, 3], doubleValue, 2);

    expect(completeTask(task)).toEqual([2, 4, 6]);
  });

  it('yields the completed fraction before each batch', () => {
    const task = mapInBatches([1, 2, 3, 4], doubleValue, 2);

    expect([...task]).toEqual([0, 0.5]);
  });
});

describe('runSubtask', () => {
  it('scales each fraction into the given range', () => {
    const task = mapInBatches([1, 2], doubleValue, 1);

    expect([...runSubtask(task, 0.5, 1)]).toEqual([0.5, 0.75]);
  });
});

import {buildFlight} from '../../../dev/testing/builders';
import {decideMerge} from './editHistory';

const stored = buildFlight({editIds: ['a', 'b'], mission: 'Training'});

describe('decideMerge', () => {
  it('writes a record that has no stored copy', () => {
    expect(decideMerge(stored, undefined)).toBe('writeIncoming');
  });

  it('keeps the stored copy when it has every incoming edit', () => {
    expect(
      decideMerge({...stored, editIds: ['a'], mission: 'Service'}, stored),
    ).toBe('keepStored');
  });

  it('writes a descendant even when its updatedAt is earlier', () => {
    const incoming = {
      ...stored,
      editIds: ['a', 'b', 'c'],
      updatedAt: '2001-01-01T00:00:00.000Z',
    };

    expect(decideMerge(incoming, stored)).toBe('writeIncoming');
  });

  it('keeps the stored copy when diverged versions have equal content', () => {
    expect(
      decideMerge({...stored, editIds: ['c'], importJobId: 'job'}, stored),
    ).toBe('keepStored');
  });

  it('reports a conflict between an edit and a delete', () => {
    expect(
      decideMerge({...stored, editIds: ['a', 'c'], deleted: true}, stored),
    ).toBe('conflict');
  });
});

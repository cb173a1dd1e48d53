import type {Flight} from '@bladetime/core';
import assert from 'node:assert/strict';

interface FlightHistory {
  deviceIndexes: Set<number>;
  savedContents: Set<string>;
  /** Contents that a user saw and then edited, deleted or chose against. */
  replacedContents: Set<string>;
}

/** Every simulated edit writes unique remarks. */
function getContent({deleted, remarks}: Flight): string {
  return deleted ? 'deleted' : `remarks "${remarks}"`;
}

/** What the users did, by content. It reads no `editIds`, so it is independent of the code under test. */
export class EditLog {
  private readonly historiesById = new Map<string, FlightHistory>();

  recordEdit(
    deviceIndex: number,
    savedFlight: Flight,
    replacedFlight?: Flight,
  ): void {
    const history = this.historiesById.get(savedFlight.id) ?? {
      deviceIndexes: new Set(),
      savedContents: new Set(),
      replacedContents: new Set(),
    };
    this.historiesById.set(savedFlight.id, history);
    history.deviceIndexes.add(deviceIndex);
    history.savedContents.add(getContent(savedFlight));
    if (replacedFlight) {
      history.replacedContents.add(getContent(replacedFlight));
    }
  }

  assertConflictIsPossible(recordId: string): void {
    const deviceCount =
      this.historiesById.get(recordId)?.deviceIndexes.size ?? 0;
    assert.ok(
      deviceCount > 1,
      `record ${recordId} is in conflict but was edited on ${deviceCount} device(s)`,
    );
  }

  /** Each saved content must be the final one, unless a user replaced it. */
  assertNoEditIsLost(finalFlights: readonly Flight[]): void {
    for (const [id, {savedContents, replacedContents}] of this.historiesById) {
      const finalFlight = finalFlights.find(flight => flight.id === id);
      assert.ok(finalFlight, `flight ${id} is lost`);
      for (const content of savedContents) {
        assert.ok(
          content === getContent(finalFlight) || replacedContents.has(content),
          `flight ${id} lost the edit ${content}`,
        );
      }
    }
  }
}

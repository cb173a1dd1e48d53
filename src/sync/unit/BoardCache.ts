import {hasErrorCode} from '@api/ApiError';
import {buildBoardRequest, buildMembershipRequest} from '@api/unitRequests';
import type {FetchedBoard} from '@db/documents/unit';
import type {Unsubscribe} from '@services/types';
import type {Logbook} from '@store/Logbook';
import {createStore} from 'zustand/vanilla';
import type {AccountSession} from '../AccountSession';
import type {Connection} from '../Connection';
import {selectCommandedUnitId, storeMembership} from './membershipDocuments';

interface BoardState {
  board: FetchedBoard | null;
  /** `board` could not be stored, so a restart loses it. */
  isMemoryOnly: boolean;
  isLoading: boolean;
  /** What the latest request threw; null when it succeeded. */
  error: unknown;
}

async function refreshMembership(connection: Connection): Promise<void> {
  const membership = await connection
    .sendRequest(buildMembershipRequest())
    .catch(error => {
      if (!hasErrorCode(error, 'notInUnit')) {
        throw error;
      }
      return null;
    });
  await storeMembership(connection, membership);
}

/** The latest board of the commanded unit. One that is too large to store is kept in memory only. */
export class BoardCache {
  readonly store = createStore<BoardState>(() => ({
    board: null,
    isMemoryOnly: false,
    isLoading: false,
    error: null,
  }));
  private readonly session: AccountSession;
  private readonly logbook: Logbook;

  constructor(session: AccountSession, logbook: Logbook) {
    this.session = session;
    this.logbook = logbook;
  }

  /** Reads the stored board at launch, and drops the board when the user loses access to it. */
  trackCommandedUnit(): Unsubscribe {
    return this.logbook.store.subscribe((state, previousState) => {
      if (
        selectCommandedUnitId(state) !== selectCommandedUnitId(previousState)
      ) {
        this.store.setState({
          board: state.unitBoard,
          isMemoryOnly: false,
          error: null,
        });
      }
    });
  }

  /** Never rejects: a failure sets `error` and keeps the previous board. */
  async refreshBoard(): Promise<void> {
    const unitId = selectCommandedUnitId(this.logbook.getState());
    if (unitId === null || this.store.getState().isLoading) {
      return;
    }
    this.store.setState({isLoading: true});
    try {
      await this.fetchBoard(this.session.getConnection(), unitId);
      this.store.setState({isLoading: false, error: null});
    } catch (error) {
      this.store.setState({isLoading: false, error});
    }
  }

  private async fetchBoard(
    connection: Connection,
    unitId: string,
  ): Promise<void> {
    try {
      const board = await connection.sendRequest(buildBoardRequest(unitId));
      const fetchedAt = this.logbook.clock.getNow().toISOString();
      await this.replaceBoard(connection, unitId, {...board, fetchedAt});
    } catch (error) {
      if (hasErrorCode(error, 'forbidden')) {
        await this.replaceBoard(connection, unitId, null);
        await refreshMembership(connection);
      }
      throw error;
    }
  }

  private async replaceBoard(
    connection: Connection,
    unitId: string,
    board: FetchedBoard | null,
  ): Promise<void> {
    const hasAccess = () =>
      selectCommandedUnitId(this.logbook.getState()) === unitId;
    const storeBoard = (unitBoard: FetchedBoard | null) =>
      connection.commitTransaction(() =>
        hasAccess() ? {documents: {unitBoard}} : {},
      );

    if (hasAccess()) {
      this.store.setState({board});
    }
    try {
      await storeBoard(board);
      this.store.setState({isMemoryOnly: false});
    } catch {
      this.store.setState({isMemoryOnly: true});
      // After a restart, an older stored board would be shown in place of this one.
      await storeBoard(null).catch(() => undefined);
    }
  }
}

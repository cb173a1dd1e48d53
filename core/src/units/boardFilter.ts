import {compareStrings} from '../collections';
import type {Board, SnapshotItem} from '../protocol';
import {deriveAirframeId} from '../records';

/** null selects every airframe or item. */
export interface BoardFilter {
  airframeName: string | null;
  itemName: string | null;
}

// Each member names their own rules, so "NVG" and "nvg" are one item.
function normalizeItemName(name: string): string {
  return name.toLowerCase();
}

function listDistinctNames(
  names: readonly string[],
  normalizeName: (name: string) => string,
): string[] {
  const namesByKey = new Map<string, string>();
  for (const name of new Set(names)) {
    const key = normalizeName(name);
    namesByKey.set(key, namesByKey.get(key) ?? name);
  }
  return [...namesByKey]
    .sort(([leftKey], [rightKey]) => compareStrings(leftKey, rightKey))
    .map(([, name]) => name);
}

export function listBoardFilterValues({snapshots}: Board) {
  const items = snapshots.flatMap(snapshot => snapshot.items);
  return {
    airframeNames: listDistinctNames(
      items.flatMap(item => item.airframeName ?? []),
      deriveAirframeId,
    ),
    itemNames: listDistinctNames(
      items.map(item => item.name),
      normalizeItemName,
    ),
  };
}

/** Keeps the deadlines of a member who has the airframe: a lapsed physical applies to each one. */
function filterByAirframe(
  items: SnapshotItem[],
  airframeName: string,
): SnapshotItem[] {
  const airframeId = deriveAirframeId(airframeName);
  const matches = items.filter(
    item =>
      item.airframeName === null ||
      deriveAirframeId(item.airframeName) === airframeId,
  );
  return matches.some(item => item.airframeName !== null) ? matches : [];
}

/** `items` are those of one member. */
export function filterSnapshotItems(
  items: SnapshotItem[],
  {airframeName, itemName}: BoardFilter,
): SnapshotItem[] {
  const airframeItems =
    airframeName === null ? items : filterByAirframe(items, airframeName);
  return itemName === null
    ? airframeItems
    : airframeItems.filter(
        item => normalizeItemName(item.name) === normalizeItemName(itemName),
      );
}

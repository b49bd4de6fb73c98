import { listBranchDevices } from '../feedGraph/breakerLabel';
import type { FeedGraph } from '../feedGraph/feedNode';
import { hasKnownBreaker, listFeedingBreakers } from '../feedGraph/queries';
import { listSortedRooms } from '../model/projectIndex';
import type { Breaker, Device, Room } from '../model/schemas';

/** Each weight exceeds the sum of the smaller ones, so the evidence ranks strictly in this order. */
const WEIGHTS = { gfciRoom: 16, recorded: 8, namedInLabel: 4, adjacentBreaker: 2, hasUnmappedDevice: 1 };
const ADJACENT_SLOT_DISTANCE = 2;
const MIN_WORD_LENGTH = 3;
const GENERIC_WORDS = new Set(['room', 'and', 'the']);

function listWords(text: string): string[] {
  const words = text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.filter((word) => word.length >= MIN_WORD_LENGTH && !GENERIC_WORDS.has(word));
}

/** A prefix matches in either direction, because labels abbreviate: "Kit" and "Bath". */
function isNamedInLabel(room: Room, labelWords: readonly string[]): boolean {
  return listWords(room.name).some((roomWord) =>
    labelWords.some((labelWord) => roomWord.startsWith(labelWord) || labelWord.startsWith(roomWord)),
  );
}

function listAdjacentBreakers(graph: FeedGraph, { panelId, slot }: Breaker): Breaker[] {
  return (graph.breakersByPanelId.get(panelId) ?? []).filter(
    (other) => slot !== null && other.slot !== null && Math.abs(other.slot - slot) <= ADJACENT_SLOT_DISTANCE,
  );
}

function getServedRoomIds(graph: FeedGraph, breakers: readonly Breaker[]): Set<string> {
  return new Set(breakers.flatMap(({ id }) => listBranchDevices(graph, id)).map(({ roomId }) => roomId));
}

/** Returns the breaker that `interrupterId` names or, for a GFCI outlet, the breaker that feeds it. */
function findBreaker(graph: FeedGraph, interrupterId: string): Breaker | undefined {
  return graph.breakersById.get(interrupterId) ?? listFeedingBreakers(graph, interrupterId)[0];
}

/** Returns the other devices that are recorded on the breaker of `interrupterId`. */
export function listExpectedDevices(graph: FeedGraph, interrupterId: string): Device[] {
  const breaker = findBreaker(graph, interrupterId);
  return breaker ? listBranchDevices(graph, breaker.id).filter(({ id }) => id !== interrupterId) : [];
}

/** Returns every room, those most likely to lose power with `interrupterId` first, and otherwise in map order. */
export function rankRooms(graph: FeedGraph, interrupterId: string): Room[] {
  const breaker = findBreaker(graph, interrupterId);
  const recordedRoomIds = getServedRoomIds(graph, breaker ? [breaker] : []);
  const adjacentRoomIds = getServedRoomIds(graph, breaker ? listAdjacentBreakers(graph, breaker) : []);
  const labelWords = listWords(breaker?.label ?? '');

  function getScore(room: Room): number {
    const devices = graph.devicesByRoomId.get(room.id) ?? [];
    return (
      WEIGHTS.gfciRoom * Number(graph.devicesById.get(interrupterId)?.roomId === room.id) +
      WEIGHTS.recorded * Number(recordedRoomIds.has(room.id)) +
      WEIGHTS.namedInLabel * Number(isNamedInLabel(room, labelWords)) +
      WEIGHTS.adjacentBreaker * Number(adjacentRoomIds.has(room.id)) +
      WEIGHTS.hasUnmappedDevice * Number(devices.some(({ id }) => !hasKnownBreaker(graph, id)))
    );
  }
  return listSortedRooms(graph)
    .map((room) => ({ room, score: getScore(room) }))
    .sort((first, second) => second.score - first.score)
    .map(({ room }) => room);
}

import type { CommitFailure, SaveFailure } from '../../app/editThunks';
import type { FeedGraph } from '../../domain/feedGraph/feedNode';
import { MAX_PROJECT_COUNT } from '../../domain/model/limits';
import { formatNumber } from '../../formats/text/quantityText';
import { describeViolation } from '../../formats/text/violationText';

export const FORM_SAVE_FAILURE_MESSAGE = 'Could not save; changes kept in form';
export const ACTION_SAVE_FAILURE_MESSAGE = 'Could not save; nothing was changed';

export function describeSaveFailure(
  failure: SaveFailure,
  storageFailureMessage: string = ACTION_SAVE_FAILURE_MESSAGE,
): string {
  switch (failure.status) {
    case 'too_large':
      return 'The project would be over its size limit. Shorten some notes, or split it in two.';
    case 'too_many_projects':
      return `Busbar holds up to ${formatNumber(MAX_PROJECT_COUNT)} projects. Export and delete one first.`;
    case 'failed':
      return storageFailureMessage;
  }
}

export function describeCommitFailure(
  graph: FeedGraph,
  failure: CommitFailure,
  storageFailureMessage?: string,
): string {
  return failure.status === 'rejected'
    ? describeViolation(graph, failure.violation)
    : describeSaveFailure(failure, storageFailureMessage);
}

import { countMinutes, toTimeRange } from '../time/timeRanges';
import { toTimeString } from '../time/wallClock';
import { isEditedRequest } from './statuses';

/** Equal for occurrences with the same local start time, length and description. */
function getPatternKey(occurrence) {
  const minutes = countMinutes(toTimeRange(occurrence));
  return JSON.stringify([toTimeString(occurrence.start), minutes, occurrence.description]);
}

/** The first occurrence with the most frequent time, length and description; unedited if any is. */
export function findTypicalOccurrence(occurrences) {
  const unedited = occurrences.filter((occurrence) => !isEditedRequest(occurrence));
  const candidates = unedited.length > 0 ? unedited : occurrences;
  const keys = candidates.map(getPatternKey);
  const counts = keys.map((key) => keys.filter((otherKey) => otherKey === key).length);
  return candidates[counts.indexOf(Math.max(...counts))];
}

/**
 * Whether a summary of `typical` would misdescribe `occurrence`. Every edited request counts,
 * because one that was moved to another day has the typical time, length and description.
 */
export function isException(occurrence, typical) {
  return isEditedRequest(occurrence) || getPatternKey(occurrence) !== getPatternKey(typical);
}

import max from "lodash/max";
import min from "lodash/min";
import partition from "lodash/partition";
import sortBy from "lodash/sortBy";
import times from "lodash/times";
import uniqBy from "lodash/uniqBy";
import { addLocalDays, countDaysBetween, type LocalDate } from "@/core/dates/local-date";
import { PUZZLE_WORD_LENGTH } from "@/core/games/puzzle";
import type { ScheduleDay } from "@/core/schedule/schedule-day";
import type { EligibleWord } from "./list-eligible-words";

const PAST_DAY_COUNT = 7;
const FUTURE_DAY_COUNT = 365;

/** One word per date; undefined where a date has none. */
type Assignments = (EligibleWord | undefined)[];

/**
 * Returns `previousSchedule` extended to a year after `publishedAt`. A published date changes only when its entry is
 * no longer among `shuffledWords`. Past dates stay in the schedule as the record of which words have been used.
 */
export function extendSchedule(
  previousSchedule: ScheduleDay[],
  shuffledWords: EligibleWord[],
  publishedAt: LocalDate,
): ScheduleDay[] {
  const dates = listDates(previousSchedule, publishedAt);
  const publishedDays = new Map(previousSchedule.map((day) => [day.date, day]));
  const dailyPool = partition(shuffledWords, hasExampleOrAudio).flat();
  const puzzlePool = dailyPool.filter((word) => word.keySequence.length === PUZZLE_WORD_LENGTH);

  function getPublishedAssignments(field: Exclude<keyof ScheduleDay, "date">, pool: EligibleWord[]): Assignments {
    const entryIds = dates.map((date) => publishedDays.get(date)?.[field] ?? "");
    const entryIdSet = new Set(entryIds);
    const publishedWords = pool.filter((word) => entryIdSet.has(word.entry.id));
    const wordsById = new Map(publishedWords.map((word) => [word.entry.id, word]));
    return entryIds.map((entryId) => wordsById.get(entryId));
  }

  const publishedAnswers = getPublishedAssignments("puzzleEntryId", puzzlePool);
  const dailyWords = fillGaps(getPublishedAssignments("dailyWordEntryId", dailyPool), dailyPool, publishedAnswers);
  const answers = fillGaps(publishedAnswers, puzzlePool, dailyWords);
  return dates.map((date, index) => ({
    date,
    dailyWordEntryId: dailyWords[index]?.entry.id ?? null,
    puzzleEntryId: answers[index]?.entry.id ?? null,
  }));
}

function listDates(previousSchedule: ScheduleDay[], publishedAt: LocalDate): LocalDate[] {
  const requiredDates = [
    ...previousSchedule.map((day) => day.date),
    addLocalDays(publishedAt, -PAST_DAY_COUNT),
    addLocalDays(publishedAt, FUTURE_DAY_COUNT),
  ];
  const firstDate = min(requiredDates) ?? publishedAt;
  const lastDate = max(requiredDates) ?? publishedAt;
  return times(countDaysBetween(firstDate, lastDate) + 1, (index) => addLocalDays(firstDate, index));
}

function hasExampleOrAudio({ entry }: EligibleWord): boolean {
  return entry.examples.length > 0 || entry.audioId !== null;
}

/**
 * Assigns the unused spellings of `pool` in order, then the least recently used. Avoids the word that
 * `otherAssignments` has on the same date, so that the word of the day does not reveal the puzzle's answer.
 */
function fillGaps(assignments: Assignments, pool: EligibleWord[], otherAssignments: Assignments): Assignments {
  const lastUseIndexes = new Map(assignments.map((word, index) => [word?.keySequence, index]));
  const rotation = sortBy(uniqBy(pool, "keySequence"), (word) => lastUseIndexes.get(word.keySequence) ?? -1);
  let queue: EligibleWord[] = [];

  return assignments.map((assignedWord, dayIndex) => {
    if (assignedWord !== undefined) {
      return assignedWord;
    }
    if (queue.length === 0) {
      queue = rotation.slice(0, assignments.length + 1);
    }
    const conflicts = queue.length > 1 && queue[0]?.keySequence === otherAssignments[dayIndex]?.keySequence;
    return queue.splice(conflicts ? 1 : 0, 1)[0];
  });
}

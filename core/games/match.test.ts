import { createMatchGame, getMatchOutcome, getRoundStatus, reduceMatchGame } from "./match";

const options = [{ id: "pird" }, { id: "dewe" }];
const rounds = options.map((answer) => ({ answer, options }));
const startNextRound = { type: "startNextRound" };

function selectOption(entryId) {
  return { type: "selectOption", entryId };
}

function advanceTime(durationMs) {
  return { type: "advanceTime", durationMs };
}

function playActions(...actions) {
  return actions.reduce(reduceMatchGame, createMatchGame(rounds));
}

test("keeps a round open until 15 seconds have passed", () => {
  expect(getRoundStatus(playActions(advanceTime(14_999)), 0)).toBe("open");
});

test("ignores a selection after the timeout", () => {
  expect(getRoundStatus(playActions(advanceTime(15_000), selectOption("pird")), 0)).toBe("timedOut");
});

test("ignores a second selection in one round", () => {
  expect(playActions(selectOption("dewe"), selectOption("pird")).selectedIds).toEqual(["dewe"]);
});

test("does not skip an open round", () => {
  expect(playActions(startNextRound).roundIndex).toBe(0);
});

test("gives each round its own 15 seconds", () => {
  expect(playActions(advanceTime(9000), selectOption("pird"), startNextRound).remainingMs).toBe(15_000);
});

test("has no outcome before the last round ends", () => {
  expect(getMatchOutcome(playActions(selectOption("pird"), startNextRound))).toBeNull();
});

test("counts a round that timed out as missed", () => {
  const game = playActions(selectOption("pird"), startNextRound, advanceTime(15_000));

  expect(getMatchOutcome(game)).toMatchObject({ score: 1, entries: [{ id: "dewe" }] });
});

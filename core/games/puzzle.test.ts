import fc from "fast-check";
import { toKeySequence } from "./letters";
import { getLetterFeedback, getPuzzleKeyStates, getPuzzleOutcome, listFeedbackRows, reducePuzzle } from "./puzzle";

function createPuzzle(fields, headword = "wisar") {
  return { date: "2027-01-09", answer: { id: headword, headword }, guesses: [], draft: "", ...fields };
}

function listStates(guess, answer) {
  return getLetterFeedback(guess, answer).map(({ state }) => state);
}

describe("letter feedback", () => {
  test("marks only one r of serre as present when the answer is wisar", () => {
    expect(listStates("serre", "wisar")).toEqual(["present", "absent", "present", "absent", "absent"]);
  });

  test.each([
    ["kutık", "kutik"],
    ["kutik", "kutîk"],
    ["kutik", "kûtik"],
    ["kütik", "kutik"],
    ["xezal", "ğezal"],
  ])("accepts %s for %s and shows the answer's spelling", (guess, answer) => {
    expect(getLetterFeedback(guess, answer)).toEqual(Array.from(answer, (letter) => ({ letter, state: "correct" })));
  });

  test("distinguishes ç, ê and ş from c, e and s", () => {
    expect(listStates("ces", "çêş")).toEqual(["absent", "absent", "absent"]);
  });
});

describe("letter feedback for any words with repeated letters", () => {
  const word = fc.string({ unit: fc.constantFrom(..."aeêiıîrxğ"), minLength: 5, maxLength: 5 });

  function assertForAllPairs(assertion) {
    fc.assert(fc.property(word, word, assertion), { seed: 2027, numRuns: 500 });
  }

  function listStatesOfKey(guess, answer, key) {
    return listStates(guess, answer).filter((_state, index) => toKeySequence(guess)[index] === key);
  }

  test("is correct exactly where the keys are equal", () => {
    assertForAllPairs((guess, answer) => {
      const expected = Array.from(toKeySequence(guess), (key, index) => key === toKeySequence(answer)[index]);

      expect(listStates(guess, answer).map((state) => state === "correct")).toEqual(expected);
    });
  });

  test("marks a key as often as both words contain it", () => {
    assertForAllPairs((guess, answer) => {
      for (const key of toKeySequence(guess)) {
        const states = listStatesOfKey(guess, answer, key);
        const answerCount = Array.from(toKeySequence(answer)).filter((answerKey) => answerKey === key).length;

        expect(states.filter((state) => state !== "absent")).toHaveLength(Math.min(states.length, answerCount));
      }
    });
  });

  test("marks the leftmost occurrences of a key as present", () => {
    assertForAllPairs((guess, answer) => {
      for (const key of toKeySequence(guess)) {
        expect(listStatesOfKey(guess, answer, key).join()).not.toMatch(/absent.*present/);
      }
    });
  });
});

test("keeps a key correct after a later guess misplaces its letter", () => {
  const rows = listFeedbackRows(createPuzzle({ guesses: ["hezar", "serre"] }));

  expect(getPuzzleKeyStates(rows).get("r")).toBe("correct");
});

test("ignores a sixth letter", () => {
  expect(reducePuzzle(createPuzzle({ draft: "serre" }), { type: "typeLetter", letter: "a" }).draft).toBe("serre");
});

test("does not submit fewer than five letters", () => {
  expect(reducePuzzle(createPuzzle({ draft: "serr" }), { type: "submitGuess" }).guesses).toEqual([]);
});

test("accepts five letters that are not a word", () => {
  const puzzle = reducePuzzle(createPuzzle({ draft: "qqqqq" }), { type: "submitGuess" });

  expect(puzzle).toMatchObject({ guesses: ["qqqqq"], draft: "" });
});

test("ignores letters after the puzzle is solved", () => {
  expect(reducePuzzle(createPuzzle({ guesses: ["wisar"] }), { type: "typeLetter", letter: "a" }).draft).toBe("");
});

test("has no outcome after five wrong tries", () => {
  expect(getPuzzleOutcome(createPuzzle({ guesses: Array(5).fill("serre") }))).toBeNull();
});

test.each([
  ["the first try", 6, ["wisar"]],
  ["the sixth try", 1, [...Array(5).fill("serre"), "wisar"]],
  ["six wrong tries", 0, Array(6).fill("serre")],
])("scores %s as %i", (_description, expectedScore, guesses) => {
  expect(getPuzzleOutcome(createPuzzle({ guesses })).score).toBe(expectedScore);
});

test("is solved by a guess in the other alphabet", () => {
  expect(getPuzzleOutcome(createPuzzle({ guesses: ["kutık"] }, "kutik")).score).toBe(6);
});

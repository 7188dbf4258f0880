import { countRemainingLives, createGuessGame, getGuessOutcome, guessLetter, listAnswerLetters } from "./guess";

function playLetters(headword, letters) {
  return Array.from(letters).reduce(guessLetter, createGuessGame({ id: headword, headword }));
}

function formatFoundLetters(game) {
  return listAnswerLetters(game)
    .map(({ letter, isFound }) => (isFound ? letter : "_"))
    .join("");
}

test("reveals every occurrence of a letter", () => {
  expect(formatFoundLetters(playLetters("kutik", "k"))).toBe("k___k");
});

test("reveals the letters of a shared key as the answer spells them", () => {
  expect(formatFoundLetters(playLetters("birîne", "i"))).toBe("_i_î__");
});

test("charges one life for a repeated wrong letter", () => {
  expect(countRemainingLives(playLetters("kutik", "aaa"))).toBe(5);
});

test("continues after five wrong letters", () => {
  expect(getGuessOutcome(playLetters("kutik", "abcde"))).toBeNull();
});

test("is lost at the sixth wrong letter, whatever follows", () => {
  expect(getGuessOutcome(playLetters("kutik", "abcdefkuti")).score).toBe(0);
});

test("scores a win as the remaining lives", () => {
  expect(getGuessOutcome(playLetters("kutik", "aekuti")).score).toBe(4);
});

test("accepts the letters of kutık for kutik", () => {
  expect(getGuessOutcome(playLetters("kutik", "kutık")).score).toBe(6);
});

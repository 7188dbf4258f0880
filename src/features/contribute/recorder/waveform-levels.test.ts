import { addLevelSample, BAR_COUNT } from "./waveform-levels";

test.each([
  [0, 1],
  [-25, 0.5],
  [-160, 0],
  [undefined, 0],
])("maps %p dB to the level %p", (decibels, expectedLevel) => {
  expect(addLevelSample([], 0, decibels)).toEqual([expectedLevel]);
});

test("keeps the loudest sample of a bar", () => {
  expect(addLevelSample([0.2, 0.9], 400, -25)).toEqual([0.2, 0.9]);
});

test("fills the bars that a late sample has skipped", () => {
  expect(addLevelSample([0.2], 600, -25)).toEqual([0.2, 0.5, 0.5]);
});

test("adds no bar after the time limit", () => {
  expect(addLevelSample([], 10_300, -25)).toHaveLength(BAR_COUNT);
});

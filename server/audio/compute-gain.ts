import mean from "lodash/mean";
import meanBy from "lodash/meanBy";
import range from "lodash/range";

/** -16 dBFS while the speaker talks. */
const TARGET_RMS = 10 ** (-16 / 20);
const MAX_PEAK = 10 ** (-1.5 / 20);
/** 40 dB. More would only amplify the noise of an empty recording. */
const MAX_GAIN = 100;
const FRAMES_PER_SECOND = 20;
/** As in EBU R 128, frames 10 dB below the mean are pauses and are not measured. */
const RELATIVE_GATE = 0.1;

/**
 * Returns the factor that brings the speech in `samples` to the target level without clipping.
 * ffmpeg's `loudnorm` filter works on windows of 3 seconds, and leaves a clip of one word up to 35 dB too quiet.
 */
export function computeGain(samples: Float32Array, sampleRate: number): number {
  const frameLength = sampleRate / FRAMES_PER_SECOND;
  const framePowers = range(0, samples.length, frameLength).map((start) =>
    meanBy(samples.subarray(start, start + frameLength), (sample) => sample ** 2),
  );
  const minSpeechPower = mean(framePowers) * RELATIVE_GATE;
  const speechRms = Math.sqrt(mean(framePowers.filter((power) => power >= minSpeechPower)));
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return Math.min(TARGET_RMS / speechRms, MAX_PEAK / peak, MAX_GAIN);
}

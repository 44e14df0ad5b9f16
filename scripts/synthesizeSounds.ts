// Synthesizes the table sounds as 16-bit mono WAV files. Run with `npm run assets:sounds`.
import {createHash} from 'node:crypto';
import {writeFileSync} from 'node:fs';

const OUTPUT_DIRECTORY = 'src/assets/sounds';
const SAMPLE_RATE = 22_050;
const BYTES_PER_SAMPLE = 2;

type Samples = number[];

/** Samples `waveform` with a linear attack, then a cubic decay that ends at zero to avoid a click. */
function renderWaveform(
  durationSeconds: number,
  attackSeconds: number,
  waveform: (seconds: number) => number,
): Samples {
  return Array.from({length: Math.round(durationSeconds * SAMPLE_RATE)}, (_, index) => {
    const seconds = index / SAMPLE_RATE;
    const envelope = Math.min(1, seconds / attackSeconds) * (1 - seconds / durationSeconds) ** 3;
    return envelope * waveform(seconds);
  });
}

function sampleSine(frequency: number, seconds: number): number {
  return Math.sin(2 * Math.PI * frequency * seconds);
}

/** A repeatable pseudo-random number in [0, 1), so that every run writes the same files. */
function hashToFraction(seed: number): number {
  return createHash('sha256').update(String(seed)).digest().readUInt32BE() / 2 ** 32;
}

/** Band-limited noise, for a card sliding over felt. */
function renderNoise(
  [lowFrequency, highFrequency]: [number, number],
  durationSeconds: number,
  attackSeconds: number,
): Samples {
  const partialCount = 300;
  const frequencies = Array.from(
    {length: partialCount},
    (_, index) => lowFrequency * (highFrequency / lowFrequency) ** hashToFraction(index),
  );
  // At zero seconds all partials are in phase; one second later their phases are unrelated.
  return renderWaveform(durationSeconds, attackSeconds, seconds => {
    const total = frequencies.reduce(
      (sum, frequency) => sum + sampleSine(frequency, seconds + 1),
      0,
    );
    return total / Math.sqrt(partialCount);
  });
}

/** Inharmonic partials: a knock at a low frequency, a chip at a high one. */
function renderImpact(frequency: number, durationSeconds: number): Samples {
  return renderWaveform(
    durationSeconds,
    0.0005,
    seconds =>
      sampleSine(frequency, seconds) +
      0.6 * Math.exp(-40 * seconds) * sampleSine(frequency * 1.59, seconds) +
      0.4 * Math.exp(-90 * seconds) * sampleSine(frequency * 2.65, seconds),
  );
}

/** A mallet tone, whose overtones decay faster than its fundamental. */
function renderNote(frequency: number, durationSeconds: number): Samples {
  return renderWaveform(
    durationSeconds,
    0.004,
    seconds =>
      sampleSine(frequency, seconds) +
      0.25 * Math.exp(-12 * seconds) * sampleSine(frequency * 2, seconds) +
      0.15 * Math.exp(-40 * seconds) * sampleSine(frequency * 4, seconds),
  );
}

/** Sums the layers and scales the result to `peakAmplitude`, from 0 to 1. */
function mixLayers(
  peakAmplitude: number,
  layers: [startSeconds: number, samples: Samples][],
): Samples {
  const sums: Samples = [];
  for (const [startSeconds, samples] of layers) {
    const offset = Math.round(startSeconds * SAMPLE_RATE);
    samples.forEach((sample, index) => {
      sums[offset + index] = (sums[offset + index] ?? 0) + sample;
    });
  }
  const mixed = Array.from(sums, (sample = 0) => sample);
  const gain = peakAmplitude / Math.max(...mixed.map(Math.abs));
  return mixed.map(sample => sample * gain);
}

function encodeWav(samples: Samples): Buffer {
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) => {
    data.writeInt16LE(Math.round(sample * 0x7fff), index * BYTES_PER_SAMPLE);
  });
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk length
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

const NOTES = {c5: 523.25, e5: 659.26, g5: 783.99, c6: 1046.5, d6: 1174.66};

// The two turn alerts are the loudest, so that they stand out from a busy table.
const sounds = {
  deal: mixLayers(0.3, [
    [0, renderNoise([1200, 6500], 0.11, 0.03)],
    [0.1, renderNoise([1400, 7000], 0.11, 0.03)],
  ]),
  flip: mixLayers(0.35, [
    [0, renderNoise([1800, 7500], 0.06, 0.04)],
    [0.045, renderNoise([500, 4500], 0.04, 0.001)],
  ]),
  check: mixLayers(0.5, [
    [0, renderImpact(310, 0.07)],
    [0.12, renderImpact(290, 0.08)],
  ]),
  chips: mixLayers(0.3, [
    [0, renderImpact(2900, 0.025)],
    [0.05, renderImpact(3400, 0.02)],
    [0.085, renderImpact(2650, 0.025)],
    [0.11, renderImpact(3150, 0.02)],
    [0.128, renderImpact(3550, 0.035)],
  ]),
  fold: mixLayers(0.22, [[0, renderNoise([500, 3200], 0.26, 0.08)]]),
  win: mixLayers(0.55, [
    [0, renderNote(NOTES.c5, 0.4)],
    [0.09, renderNote(NOTES.e5, 0.4)],
    [0.18, renderNote(NOTES.g5, 0.5)],
    [0.27, renderNote(NOTES.c6, 0.6)],
  ]),
  turn: mixLayers(0.65, [
    [0, renderNote(NOTES.g5, 0.3)],
    [0.13, renderNote(NOTES.c6, 0.45)],
  ]),
  turnWarning: mixLayers(0.7, [
    [0, renderNote(NOTES.d6, 0.13)],
    [0.14, renderNote(NOTES.d6, 0.13)],
    [0.28, renderNote(NOTES.d6, 0.2)],
  ]),
};

for (const [name, samples] of Object.entries(sounds)) {
  writeFileSync(`${OUTPUT_DIRECTORY}/${name}.wav`, encodeWav(samples));
}

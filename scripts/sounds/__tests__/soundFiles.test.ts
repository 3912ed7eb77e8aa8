import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { WaveFile } from 'wavefile';
import { applyHighPass } from '../filters';
import { measureLoudness } from '../mastering';
import { countSamples } from '../signal';
import {
  encodeSoundFile,
  SOUND_DIRECTORY,
  SOUND_RENDERERS,
} from '../soundFiles';

const soundNames = Object.keys(SOUND_RENDERERS);
const repSoundNames = soundNames.filter(name => name.startsWith('rep_'));
const eventSoundNames = soundNames.filter(name => !name.startsWith('rep_'));

const readWaveFile = soundName =>
  new WaveFile(readFileSync(path.join(SOUND_DIRECTORY, `${soundName}.wav`)));
const decodeSamples = waveFile =>
  waveFile.getSamples().map(sample => sample / 32_768);
const readSamples = soundName => decodeSamples(readWaveFile(soundName));
const measurePeak = samples =>
  samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
const measureEnergy = samples =>
  samples.reduce((sum, sample) => sum + sample ** 2, 0);
const countCycles = samples =>
  samples.filter((sample, index) => sample > 0 && samples[index - 1] <= 0)
    .length;

function measurePitchRatio(soundName) {
  const samples = readSamples(soundName);
  const firstWindow = samples.slice(0, countSamples(0.05));
  const lastWindow = samples.slice(countSamples(0.28), countSamples(0.33));
  return countCycles(lastWindow) / countCycles(firstWindow);
}

it('has exactly one file per sound name', () => {
  expect(readdirSync(SOUND_DIRECTORY).sort()).toEqual(
    soundNames.map(name => `${name}.wav`).sort(),
  );
});

describe.each(soundNames)('%s.wav', soundName => {
  const samples = readSamples(soundName);

  it('is mono 16-bit PCM at 44.1 kHz', () => {
    expect(readWaveFile(soundName).fmt).toMatchObject({
      audioFormat: 1,
      numChannels: 1,
      bitsPerSample: 16,
      sampleRate: 44_100,
    });
  });

  // Math.sin and Math.exp may round differently on another CPU or Node version.
  it('matches the script output to one quantization step', () => {
    const expectedSamples = decodeSamples(
      new WaveFile(encodeSoundFile(SOUND_RENDERERS[soundName]())),
    );
    const differences = samples.map(
      (sample, index) => sample - expectedSamples[index],
    );

    expect(samples.length).toBe(expectedSamples.length);
    expect(measurePeak(differences)).toBeLessThanOrEqual(1 / 32_768);
  });

  it('exceeds -30 dBFS within 3 ms', () => {
    expect(measurePeak(samples.slice(0, countSamples(0.003)))).toBeGreaterThan(
      0.0316,
    );
  });

  it('peaks under -1 dBFS', () => {
    expect(measurePeak(samples)).toBeLessThan(0.891);
  });

  it('has a DC offset under -60 dBFS', () => {
    const mean = samples.reduce((sum, sample) => sum + sample) / samples.length;

    expect(Math.abs(mean)).toBeLessThan(0.001);
  });

  it('is under -54 dBFS in its last millisecond', () => {
    expect(measurePeak(samples.slice(-countSamples(0.001)))).toBeLessThan(
      0.002,
    );
  });

  it('has a weighted loudness within 0.5 dB of -14 dBFS', () => {
    expect(measureLoudness(samples)).toBeCloseTo(-14, 0);
  });

  it('keeps 70% of its energy through a 300 Hz high-pass filter', () => {
    expect(
      measureEnergy(applyHighPass(samples, 300)) / measureEnergy(samples),
    ).toBeGreaterThan(0.7);
  });
});

it.each(repSoundNames)('%s is shorter than 300 ms', soundName => {
  expect(readSamples(soundName).length).toBeLessThan(countSamples(0.3));
});

it.each(eventSoundNames)('%s is longer than 350 ms', soundName => {
  expect(readSamples(soundName).length).toBeGreaterThan(countSamples(0.35));
});

it('add_five rises by more than a fifth', () => {
  expect(measurePitchRatio('add_five')).toBeGreaterThan(3 / 2);
});

it('remove_rep falls by more than a fifth', () => {
  expect(measurePitchRatio('remove_rep')).toBeLessThan(2 / 3);
});

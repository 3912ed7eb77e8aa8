import { createDecayEnvelope, createGlide } from './curves';
import { applyBandPass } from './filters';
import { renderImpact } from './instruments';
import { renderModes, renderNoise, renderTone } from './oscillators';
import { mixTracks, type Signal } from './signal';

export function renderWoodblock(): Signal {
  const body = renderModes(0.14, 940, [
    [1, 1, 0.024],
    [1.58, 0.35, 0.012],
    [2.71, 0.25, 0.007],
  ]);
  return mixTracks([
    { signal: body },
    { signal: renderImpact(2800, 0.002), gain: 0.8 },
  ]);
}

/** A high tom: a bass drum is below the range of a phone speaker. */
export function renderDrum(): Signal {
  const membrane = renderTone({
    duration: 0.25,
    frequency: createGlide(560, 330, 0.03),
    envelope: createDecayEnvelope(0.001, 0.065),
    harmonics: [1, 0.2],
  });
  const overtones = renderModes(0.12, 370, [
    [1.59, 0.3, 0.025],
    [2.3, 0.2, 0.018],
    [2.92, 0.12, 0.012],
  ]);
  return mixTracks([
    { signal: membrane },
    { signal: overtones },
    { signal: renderImpact(1800, 0.005) },
  ]);
}

export function renderClap(): Signal {
  const burst = renderImpact(1300, 0.004);
  const claps = mixTracks([
    { signal: burst },
    { signal: burst, startTime: 0.011 },
    { signal: burst, startTime: 0.023 },
    { signal: renderImpact(1150, 0.026), startTime: 0.033 },
  ]);
  return applyBandPass(claps, 1300, 0.6);
}

export function renderShaker(): Signal {
  const renderStroke = (attackTime: number): Signal =>
    renderNoise({
      duration: 0.13,
      centerFrequency: 6200,
      qFactor: 1.5,
      envelope: createDecayEnvelope(attackTime, 0.024),
    });
  const strokes = mixTracks([
    { signal: renderStroke(0.003), gain: 0.2 },
    { signal: renderStroke(0.035), startTime: 0.04 },
  ]);
  return applyBandPass(strokes, 5800, 1);
}

export function renderCowbell(): Signal {
  const getStrikeGain = createDecayEnvelope(0.0005, 0.012);
  const getResonanceGain = createDecayEnvelope(0.0005, 0.07);
  const squareWaves = [555, 832].map(frequency => ({
    signal: renderTone({
      duration: 0.23,
      frequency: () => frequency,
      envelope: time => getStrikeGain(time) + 0.6 * getResonanceGain(time),
      harmonics: [1, 0, 0.45, 0, 0.25, 0, 0.12],
    }),
  }));
  return applyBandPass(mixTracks(squareWaves), 1000, 0.9);
}

/** The key, the type bar and the carriage, in that order. */
export function renderTypewriter(): Signal {
  const typeBar = renderModes(0.06, 1750, [
    [0.41, 0.16, 0.012],
    [1, 0.2, 0.01],
    [1.83, 0.16, 0.012],
  ]);
  return mixTracks([
    { signal: renderImpact(3400, 0.006) },
    { signal: renderImpact(2300, 0.008), startTime: 0.036 },
    { signal: typeBar, startTime: 0.036 },
    { signal: renderImpact(4200, 0.005), gain: 0.6, startTime: 0.085 },
  ]);
}

export function renderSnare(): Signal {
  const shell = renderModes(0.14, 340, [
    [1, 0.5, 0.028],
    [1.5, 0.3, 0.02],
  ]);
  const wires = renderNoise({
    duration: 0.23,
    centerFrequency: 3600,
    qFactor: 0.5,
    envelope: createDecayEnvelope(0.001, 0.045),
  });
  return mixTracks([{ signal: shell }, { signal: wires }]);
}

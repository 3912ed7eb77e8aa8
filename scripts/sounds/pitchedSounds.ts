import { NOTE_FREQUENCIES, renderBrassNote, renderImpact } from './instruments';
import { createSawtoothHarmonics, renderModes } from './oscillators';
import { mixTracks, type Signal } from './signal';

const { E4, G4, B4, C5, E6 } = NOTE_FREQUENCIES;

export function renderBell(): Signal {
  return renderModes(0.29, E6, [
    [0.5, 0.25, 0.16],
    [1, 1, 0.12],
    [1.2, 0.3, 0.09],
    [1.5, 0.2, 0.07],
    [2, 0.45, 0.07],
    [3, 0.15, 0.04],
    [4.1, 0.08, 0.025],
  ]);
}

export function renderMarimba(): Signal {
  return renderModes(0.27, C5, [
    [1, 1, 0.075],
    [4, 0.4, 0.022],
    [9.9, 0.12, 0.007],
  ]);
}

function renderPluckedString(frequency: number): Signal {
  const pluckPosition = 0.14;
  return renderModes(
    0.27,
    frequency,
    createSawtoothHarmonics(18).map((gain, index) => [
      index + 1,
      gain * Math.sin(Math.PI * (index + 1) * pluckPosition),
      0.16 / (1 + 0.35 * index),
    ]),
  );
}

export function renderGuitar(): Signal {
  return mixTracks([
    { signal: renderPluckedString(E4) },
    { signal: renderPluckedString(B4), startTime: 0.018 },
  ]);
}

/** The first two modes are 24 Hz apart, so they beat. */
export function renderGlass(): Signal {
  const body = renderModes(0.26, 2400, [
    [1, 1, 0.065],
    [1.01, 0.5, 0.065],
    [2.32, 0.35, 0.04],
    [4.25, 0.15, 0.02],
  ]);
  return mixTracks([{ signal: body }, { signal: renderImpact(7000, 0.001) }]);
}

export function renderBrass(): Signal {
  return mixTracks([
    { signal: renderBrassNote(G4, 0.2) },
    { signal: renderBrassNote(G4 * 1.004, 0.2), gain: 0.4 },
  ]);
}

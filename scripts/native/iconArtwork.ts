import { readFileSync } from 'node:fs';
import { darkColors } from '../../src/theme/colors';
import { createRingSvg, createSegmentBarSvg } from '../../src/widget/widgetSvg';

// Each value and function result is a square SVG document.

const CANVAS_SIZE = 1024;
const ICON_RADIUS_RATIO = 0.225;

function stackLayers(...layers: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${layers.join('')}</svg>`;
}

function transformLayer(layer: string, transform: string): string {
  return stackLayers(`<g transform="${transform}">${layer}</g>`);
}

/** Scales `layer` about the centre of the canvas. */
function scaleLayer(layer: string, scale: number): string {
  const offset = (CANVAS_SIZE * (1 - scale)) / 2;
  return transformLayer(
    layer,
    `translate(${offset} ${offset}) scale(${scale})`,
  );
}

function roundCorners(layer: string, radiusRatio: number): string {
  return stackLayers(
    `<clipPath id="corners"><rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" rx="${CANVAS_SIZE * radiusRatio}"/></clipPath>`,
    `<g clip-path="url(#corners)">${layer}</g>`,
  );
}

const background = readFileSync('assets/icon/background.svg', 'utf8');
const foreground = readFileSync('assets/icon/foreground.svg', 'utf8');
const monochrome = readFileSync('assets/icon/monochrome.svg', 'utf8');
const square = stackLayers(background, foreground);
const rounded = roundCorners(square, ICON_RADIUS_RATIO);

/** The picture in Android's widget picker. It has no text, so it suits every language. */
function createWidgetPreview(): string {
  const segmentBar = createSegmentBarSvg(
    [
      { category: 'upperBody', fraction: 0.67 },
      { category: 'lowerBody', fraction: 1 },
      { category: 'running', fraction: 0.4 },
    ],
    120,
    darkColors,
  );
  const preview = stackLayers(
    background,
    transformLayer(
      createRingSvg(69, darkColors),
      'translate(192 120) scale(6.4)',
    ),
    transformLayer(scaleLayer(foreground, 0.44), 'translate(0 -72)'),
    transformLayer(segmentBar, 'translate(152 840) scale(6)'),
  );
  return roundCorners(preview, 0.14);
}

/** Keeps the barbell inside the 66 dp safe zone of a 108 dp adaptive icon. */
const ADAPTIVE_SCALE = 68 / 108;
const LEGACY_SCALE = 44 / 48;

export const iconArtwork = {
  background,
  foreground,
  monochrome,
  square,
  rounded,
  adaptiveForeground: scaleLayer(foreground, ADAPTIVE_SCALE),
  adaptiveMonochrome: scaleLayer(monochrome, ADAPTIVE_SCALE),
  legacy: scaleLayer(rounded, LEGACY_SCALE),
  legacyRound: scaleLayer(roundCorners(square, 0.5), LEGACY_SCALE),
  // Android masks its 288 dp splash image with a 192 dp circle.
  androidSplash: scaleLayer(rounded, 128 / 288),
  widgetPreview: createWidgetPreview(),
};

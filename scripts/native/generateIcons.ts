// Writes both projects' icons and launch images from assets/icon, and their colours from src/theme.

import sharp, { type Sharp } from 'sharp';
import { createColorResources } from './colorResources';
import { iconArtwork } from './iconArtwork';
import {
  ANDROID_RESOURCE_DIRECTORY,
  IOS_APP_DIRECTORY,
  writeFile,
} from './projectFiles';

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** Resource type, resource name, size in dp and artwork. */
const ANDROID_IMAGES = [
  ['mipmap', 'ic_launcher', 48, iconArtwork.legacy],
  ['mipmap', 'ic_launcher_round', 48, iconArtwork.legacyRound],
  ['mipmap', 'ic_launcher_background', 108, iconArtwork.background],
  ['mipmap', 'ic_launcher_foreground', 108, iconArtwork.adaptiveForeground],
  ['mipmap', 'ic_launcher_monochrome', 108, iconArtwork.adaptiveMonochrome],
  ['drawable', 'ic_notification', 24, iconArtwork.monochrome],
  ['drawable', 'bootsplash_logo', 288, iconArtwork.androidSplash],
] as const;

function renderSvg(svg: string, sizePx: number): Sharp {
  return sharp(Buffer.from(svg)).resize(sizePx, sizePx);
}

async function writePng(filePath: string, image: Sharp): Promise<void> {
  writeFile(filePath, await image.png({ compressionLevel: 9 }).toBuffer());
}

async function writeAndroidImages(): Promise<void> {
  for (const [type, name, sizeDp, svg] of ANDROID_IMAGES) {
    for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
      await writePng(
        `${ANDROID_RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`,
        renderSvg(svg, sizeDp * scale),
      );
    }
  }
  await writePng(
    `${ANDROID_RESOURCE_DIRECTORY}/drawable-nodpi/widget_preview.png`,
    renderSvg(iconArtwork.widgetPreview, 512),
  );
}

/** Each set's Contents.json lists these file names. */
async function writeIosImages(): Promise<void> {
  const iconSet = `${IOS_APP_DIRECTORY}/Images.xcassets/AppIcon.appiconset`;
  const logoSet = `${IOS_APP_DIRECTORY}/Images.xcassets/BootSplashLogo.imageset`;
  const { square, foreground, rounded } = iconArtwork;

  // App Store Connect rejects a default icon that has an alpha channel.
  await writePng(
    `${iconSet}/default.png`,
    renderSvg(square, 1024).removeAlpha(),
  );
  await writePng(`${iconSet}/dark.png`, renderSvg(foreground, 1024));
  await writePng(
    `${iconSet}/tinted.png`,
    renderSvg(foreground, 1024).flatten().grayscale(),
  );
  for (const scale of [1, 2, 3]) {
    await writePng(
      `${logoSet}/logo@${scale}x.png`,
      renderSvg(rounded, 128 * scale),
    );
  }
}

async function generateIcons(): Promise<void> {
  await writeAndroidImages();
  await writeIosImages();
  for (const { filePath, content } of createColorResources()) {
    writeFile(filePath, content);
  }
}

void generateIcons();

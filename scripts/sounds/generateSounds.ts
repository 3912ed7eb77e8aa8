import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  encodeSoundFile,
  SOUND_DIRECTORY,
  SOUND_RENDERERS,
} from './soundFiles';

mkdirSync(SOUND_DIRECTORY, { recursive: true });
for (const [soundName, renderSound] of Object.entries(SOUND_RENDERERS)) {
  const filePath = path.join(SOUND_DIRECTORY, `${soundName}.wav`);
  writeFileSync(filePath, encodeSoundFile(renderSound()));
  console.log(`Wrote ${path.relative(process.cwd(), filePath)}`);
}

import { writeFileSync } from 'node:fs';

import { compileArtwork } from './artwork/compileArtwork';
import { readArtworkSources } from './artwork/readArtworkSources';

const OUTPUT_PATH = 'src/components/artwork/artworkData.json';

const artworkData = compileArtwork(readArtworkSources());
const json = `${JSON.stringify(artworkData, null, 2)}\n`;
writeFileSync(OUTPUT_PATH, json);
console.log(`Wrote ${OUTPUT_PATH} (${json.length} bytes)`);

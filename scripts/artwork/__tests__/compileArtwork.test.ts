import artworkData from '../../../src/components/artwork/artworkData.json';
import { compileArtwork } from '../compileArtwork';
import { readArtworkSources } from '../readArtworkSources';

describe('compileArtwork', () => {
  it('reproduces the committed data from assets/artwork', () => {
    expect(compileArtwork(readArtworkSources())).toEqual(artworkData);
  });

  it('stores path data that two documents share once', () => {
    const svg = '<svg><path d="M0 0h1"/></svg>';

    expect(compileArtwork({ first: svg, second: svg }).paths).toEqual([
      'M0 0h1',
    ]);
  });

  it('converts attributes to react-native-svg props', () => {
    const { trees } = compileArtwork({
      sample:
        '<svg><clipPath id="hole"/><g clip-path="url(#hole)" stroke-width=".5"/></svg>',
    });

    expect(JSON.parse(trees.sample)).toEqual([
      'svg',
      {},
      ['clipPath', { id: 0 }],
      ['g', { clipPath: 'url(#0)', strokeWidth: 0.5 }],
    ]);
  });

  it.each([
    ['<svg><filter/></svg>', 'sample.svg: unsupported element filter'],
    [
      '<svg><path clip-rule="evenodd"/></svg>',
      'sample.svg: unsupported attribute clip-rule',
    ],
    [
      '<svg><g fill="url(#gold)"/></svg>',
      'sample.svg: url(#gold) must follow its definition',
    ],
    ['', 'sample.svg: no root element'],
  ])('rejects %j', (svg, expectedMessage) => {
    expect(() => compileArtwork({ sample: svg })).toThrow(expectedMessage);
  });
});

import { createProjectCopy } from './projectCopy';

const PBXPROJ_PATH = 'ios/Tallybell.xcodeproj/project.pbxproj';

let project;

beforeEach(() => {
  project = createProjectCopy();
  project.writeFile('assets/fonts/Example-Thin.ttf', 'font data');
  project.writeFile('assets/sounds/example.wav', 'sound data');
  linkAssets();
});

afterEach(() => project.removeCopy());

function linkAssets() {
  expect(project.runScript('linkAssets.ts')).toEqual({ status: 0, stderr: '' });
}

function expectChecksToPass() {
  expect(project.runScript('checkNative.ts', '--static')).toEqual({
    status: 0,
    stderr: '',
  });
}

it('links new assets into both projects', () => {
  expect(project.readFile('android/app/src/main/res/raw/example.wav')).toBe(
    'sound data',
  );
  expect(project.readFile(PBXPROJ_PATH)).toContain('example.wav in Resources');
  expectChecksToPass();
});

it('leaves the Xcode project unchanged on a second run', () => {
  const expectedPbxproj = project.readFile(PBXPROJ_PATH);

  linkAssets();

  expect(project.readFile(PBXPROJ_PATH)).toBe(expectedPbxproj);
});

it('unlinks a removed asset from both projects', () => {
  project.removeFile('assets/fonts/Example-Thin.ttf');

  linkAssets();

  expect(project.readFile(PBXPROJ_PATH)).not.toContain('Example-Thin');
  expectChecksToPass();
});

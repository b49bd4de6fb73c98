import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'busbar-prebuild-'));

function readGeneratedFile(relativePath: string) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function listPermissions(sourceSet: string, isRemoved: boolean) {
  const tags =
    readGeneratedFile(`android/app/src/${sourceSet}/AndroidManifest.xml`).match(/<uses-permission [^>]*>/g) ??
    [];
  return tags
    .filter((tag) => tag.includes('tools:node="remove"') === isRemoved)
    .map((tag) => /permission\.(\w+)/.exec(tag)![1]);
}

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(REPOSITORY_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, 300_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

it('requests only INTERNET and VIBRATE in the main manifest', () => {
  expect(listPermissions('main', false).sort()).toEqual(['INTERNET', 'VIBRATE']);
});

it('removes INTERNET from release builds', () => {
  expect(listPermissions('release', true)).toEqual(['INTERNET']);
});

it('turns Android backup off', () => {
  expect(readGeneratedFile('android/app/src/main/AndroidManifest.xml')).toContain(
    'android:allowBackup="false"',
  );
});

it('raises the AsyncStorage database size', () => {
  expect(readGeneratedFile('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=1024$/m);
});

it('leaves AsyncStorage excluded from iCloud backup', () => {
  expect(readGeneratedFile('ios/Busbar/Info.plist')).not.toContain('RCTAsyncStorageExcludeFromBackup');
});

import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT, runExpo } from './run';

const HERMES_MAGIC = 'c61fbc03c103191f';

/** Expo ships its Hermes compiler for Linux on x64 only. */
const canCompile = process.platform !== 'linux' || process.arch === 'x64';

async function checkExports(folder: string): Promise<void> {
  await runExpo([
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--output-dir',
    folder,
    ...(canCompile ? [] : ['--no-bytecode']),
  ]);
  if (!canCompile)
    return console.warn('Hermes cannot compile on this processor: only the bundles were made.');
  for (const platform of ['ios', 'android']) {
    const bundles = join(folder, '_expo/static/js', platform);
    const [bundle = ''] = readdirSync(bundles);
    assert.equal(readFileSync(join(bundles, bundle)).toString('hex', 0, 8), HERMES_MAGIC);
  }
}

/** Prebuild rewrites files around it, so it runs on a copy. */
async function checkProjects(folder: string): Promise<void> {
  cpSync(join(ROOT, 'apps/mobile'), folder, { recursive: true });
  rmSync(join(folder, 'node_modules'), { recursive: true, force: true });
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'), 'junction');
  await runExpo(['prebuild', '--no-install', '--clean'], { cwd: folder });

  const read = (path: string): string => readFileSync(join(folder, path), 'utf8');
  assert.match(read('android/gradle.properties'), /^expo\.camera\.barcode-scanner-enabled=false$/m);
  assert.match(
    read('android/gradle.properties'),
    /^expo\.camera\.document-scanner-enabled=false$/m,
  );
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  assert.match(manifest, /allowBackup="false"/);
  const asked = [
    ...manifest.matchAll(
      /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g,
    ),
  ];
  assert.deepEqual(
    new Set(asked.map(([, name]) => name)),
    new Set(['CAMERA', 'INTERNET', 'VIBRATE']),
  );
  const plist = read('ios/FamilyChores/Info.plist');
  assert.deepEqual(plist.match(/NS\w+UsageDescription/g), [
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
  ]);
  assert.doesNotMatch(read('ios/Podfile.properties.json'), /barcode-scanner-enabled/);
}

const scratch = mkdtempSync(join(tmpdir(), 'family-chores-phones-'));
try {
  await checkExports(join(scratch, 'export'));
  await checkProjects(join(scratch, 'project'));
  console.log('Both phone apps export, and their projects ask for no more than they should.');
} finally {
  rmSync(scratch, { recursive: true });
}

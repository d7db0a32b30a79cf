import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { runExpo } from './run';

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
}

export async function buildWeb(folder: string): Promise<void> {
  await runExpo(['export', '--platform', 'web', '--output-dir', folder], {
    env: { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1', EXPO_UNSTABLE_TREE_SHAKING: '1' },
  });

  await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,png,svg,webmanifest}'],
    swDest: join(folder, 'service-worker.js'),
    maximumFileSizeToCacheInBytes: 10_000_000,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|demo)\//],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
  });

  const files = await readdir(folder, { recursive: true });
  const compressible = files.filter((file) => /\.(html|js|css|svg)$/.test(file));
  await Promise.all(compressible.map((file) => precompress(join(folder, file))));
}

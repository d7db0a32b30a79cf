import { copyFile, mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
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
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  // The QR decoder would otherwise fetch this from a CDN.
  const decoder = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
  await mkdir(join(folder, 'decoder'));
  await copyFile(decoder, join(folder, 'decoder/zxing_reader.wasm'));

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
  const compressible = files.filter((file) => /\.(html|js|css|svg|wasm)$/.test(file));
  await Promise.all(compressible.map((file) => precompress(join(folder, file))));
}

import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Runs a program, and rejects if it fails. Output that is piped is shown only then. */
export async function run(
  program: string,
  args: string[],
  options: SpawnOptions = {},
): Promise<void> {
  const child = spawn(program, args, { stdio: 'inherit', cwd: ROOT, ...options });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (data) => (output += data));
  const [status] = (await once(child, 'close')) as [number | null];
  if (status !== 0) throw new Error(`${program} ${args.join(' ')} failed\n${output}`);
}

/** Expo's tools are kept from calling out. */
export function runExpo(args: string[], options: SpawnOptions = {}): Promise<void> {
  const env = {
    ...process.env,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_NEW_ARCH_COMPAT_CHECK: '1',
    ...options.env,
  };
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  return run(process.execPath, [cli, ...args], {
    cwd: `${ROOT}apps/mobile`,
    stdio: 'pipe',
    ...options,
    env,
  });
}

import {spawn, type ChildProcessWithoutNullStreams} from 'node:child_process';
import {join} from 'node:path';
import {createInterface} from 'node:readline';

/** Runs the entry point of `npm run server` with only the variables in `env`. */
export function spawnServer(
  env: NodeJS.ProcessEnv,
): ChildProcessWithoutNullStreams {
  return spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: join(__dirname, '../../../server'),
    env,
  });
}

/** Keeps reading the log afterwards, so that the pipe never fills. */
export function waitForUrl(
  child: ChildProcessWithoutNullStreams,
): Promise<string> {
  return new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const url = /listening at ([^"]+)/.exec(line)?.[1];
      if (url) {
        resolve(url);
      }
    });
    child.on('exit', exitCode =>
      reject(new Error(`The server exited with status ${exitCode}`)),
    );
  });
}

import {execFileSync} from 'node:child_process';

interface ChildScript {
  /** Reads the JSON of `input` from `process.argv[1]` and prints JSON. */
  source: string;
  /** The base of the relative paths that `source` requires. */
  directory: string;
  input: unknown;
}

/** Jest cannot change the time zone of its own process, so the script runs in a child process. */
export function runInTimeZone(
  timeZone: string,
  {source, directory, input}: ChildScript,
): unknown {
  const output = execFileSync(
    process.execPath,
    ['--require', 'tsx/cjs', '--eval', source, JSON.stringify(input)],
    {cwd: directory, env: {...process.env, TZ: timeZone}, encoding: 'utf8'},
  );
  return JSON.parse(output);
}

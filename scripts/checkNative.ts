// Runs the steps of a release build that need neither Xcode nor the Android SDK.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {dependencies} from '../package.json';
import {
  findDevelopmentSources,
  findMissingLinks,
  hasNativeCode,
  PLATFORMS,
  type AutolinkingConfig,
  type Platform,
} from './nativeChecks';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'output/native');
const CLI_PATH = path.join(MODULES_DIRECTORY, 'react-native/cli.js');
const HERMESC_PATH = path.join(
  MODULES_DIRECTORY,
  'hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Returns the command's standard output, and throws on a non-zero exit status. */
function runCommand(executable: string, commandArguments: string[]): string {
  return execFileSync(executable, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function runReactNative(
  command: string,
  options: Record<string, string> = {},
): string {
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  return runCommand(process.execPath, [CLI_PATH, command, ...flags]);
}

function assertEmpty(violations: string[], message: string): void {
  if (violations.length > 0) {
    throw new Error(`${message}: ${violations.join(', ')}`);
  }
}

function checkAutolinking(): void {
  const config: AutolinkingConfig = JSON.parse(runReactNative('config'));
  const packageNames = Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      hasNativeCode(path.join(MODULES_DIRECTORY, name)),
  );
  assertEmpty(
    findMissingLinks(packageNames, config),
    'Native dependencies are not autolinked',
  );
  console.log(
    `${packageNames.length} native dependencies autolinked on both platforms`,
  );
}

function buildBundle(platform: Platform): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  runReactNative('bundle', {
    platform,
    dev: 'false',
    // Gradle and Xcode also leave minification to hermesc.
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'assets-dest': path.join(OUTPUT_DIRECTORY, `${platform}-assets`),
  });
  return bundlePath;
}

function checkBundleSources(bundlePath: string): void {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const entryPath = path.join(PROJECT_DIRECTORY, 'index.js');
  // With another path format in the source map, the check below would match nothing and pass.
  if (!sources.includes(entryPath)) {
    throw new Error(`${bundlePath}.map does not list ${entryPath}`);
  }
  assertEmpty(
    findDevelopmentSources(PROJECT_DIRECTORY, sources),
    `${bundlePath} contains development sources`,
  );
}

function compileBytecode(bundlePath: string): string {
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return bytecodePath;
}

function checkPlatform(platform: Platform): void {
  const bundlePath = buildBundle(platform);
  checkBundleSources(bundlePath);
  const bytecodePath = compileBytecode(bundlePath);
  runReactNative('codegen', {
    platform,
    outputPath: path.join(OUTPUT_DIRECTORY, `${platform}-codegen`),
  });
  console.log(
    `${platform}: ${statSync(bytecodePath).size} bytes of bytecode, codegen passed`,
  );
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
checkAutolinking();
PLATFORMS.forEach(checkPlatform);

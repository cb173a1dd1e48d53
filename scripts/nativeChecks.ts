import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** The part of the output of `react-native config` that the checks read. */
export interface AutolinkingConfig {
  dependencies: Record<string, {platforms: Record<Platform, object | null>}>;
}

const DEVELOPMENT_DIRECTORIES = ['dev', 'e2e', 'bench'];

/** Returns the `sourcePaths` that must not be in a release bundle. */
export function findDevelopmentSources(
  projectDirectory: string,
  sourcePaths: string[],
): string[] {
  const prefixes = DEVELOPMENT_DIRECTORIES.map(
    name => path.join(projectDirectory, name) + path.sep,
  );
  return sourcePaths.filter(sourcePath =>
    prefixes.some(prefix => sourcePath.startsWith(prefix)),
  );
}

export function hasNativeCode(packageDirectory: string): boolean {
  return (
    existsSync(path.join(packageDirectory, 'android')) ||
    readdirSync(packageDirectory).some(name => name.endsWith('.podspec'))
  );
}

/** Returns `name (platform)` for each platform that does not link one of `packageNames`. */
export function findMissingLinks(
  packageNames: string[],
  {dependencies}: AutolinkingConfig,
): string[] {
  return packageNames.flatMap(name =>
    PLATFORMS.filter(platform => !dependencies[name]?.platforms[platform]).map(
      platform => `${name} (${platform})`,
    ),
  );
}

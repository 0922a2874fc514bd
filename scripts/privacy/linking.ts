import path from 'node:path';

import { expo, filesIn, read } from './project';

/** A package's native code for one platform. */
export type LinkedModule = { name: string; folder: string; isPrebuilt: boolean };

type ExpoLinks = {
  configuration?: { buildFromSource?: string[] };
  modules: {
    packageName: string;
    projects?: { name: string; sourceDir: string; publication?: unknown }[];
    pods?: { podspecDir: string }[];
  }[];
};

type NativeFolders = { sourceDir?: string; podspecPath?: string };
type ReactNativeLinks = {
  dependencies: Record<string, { platforms: Record<string, NativeFolders | null> }>;
};

const ADVERTISING_API =
  /AdvertisingIdClient|android\.adservices|ASIdentifierManager|ATTrackingManager|AdSupport\b/;

/** Asks Expo's autolinking the two questions that Gradle and CocoaPods ask it. */
export const linkedModules = async (
  app: string,
  platform: 'android' | 'ios',
  excluded: string[] = [],
): Promise<LinkedModule[]> => {
  const ask = async <Answer>(...args: string[]): Promise<Answer> =>
    JSON.parse(await expo('autolinking', [...args, '--json'], app));
  const [expoLinks, reactNativeLinks] = await Promise.all([
    ask<ExpoLinks>(
      'resolve',
      `--platform=${platform === 'ios' ? 'apple' : platform}`,
      ...excluded.map(name => `--exclude=${name}`),
    ),
    ask<ReactNativeLinks>('react-native-config', `--platform=${platform}`),
  ]);
  const fromSource = expoLinks.configuration?.buildFromSource ?? [];
  return [
    ...expoLinks.modules.flatMap(({ packageName: name, projects = [], pods = [] }) => [
      ...projects.map(project => ({
        name,
        folder: project.sourceDir,
        isPrebuilt: Boolean(project.publication) && !fromSource.includes(project.name),
      })),
      ...pods.map(pod => ({ name, folder: pod.podspecDir, isPrebuilt: false })),
    ]),
    ...Object.entries(reactNativeLinks.dependencies).flatMap(([name, { platforms }]) => {
      const { sourceDir, podspecPath } = platforms[platform] ?? {};
      const folder = podspecPath ? path.dirname(podspecPath) : sourceDir;
      return folder ? [{ name, folder, isPrebuilt: false }] : [];
    }),
  ];
};

export const advertisingIdReaders = (modules: LinkedModule[]): string[] =>
  modules.flatMap(({ name, folder }) =>
    filesIn(folder, /\.(java|kt|mm?|swift|podspec)$/)
      .filter(file => ADVERTISING_API.test(read(file)))
      .map(file => `${name} can read the advertising ID (${path.basename(file)}). Remove it.`),
  );

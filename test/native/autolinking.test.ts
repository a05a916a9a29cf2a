import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { dependencies, expo } from '../../package.json';
import { findNativeFiles, PROJECT_ROOT } from './projectFiles';

interface ReactNativeConfig {
  dependencies: Record<string, unknown>;
}

interface ExpoResolution {
  modules: {
    packageName: string;
    /** iOS only. */
    modules?: { class: string }[];
    /** Android only. */
    projects?: { modules: { classifier: string }[] }[];
  }[];
}

function runAutolinking(command: string, platform: string): unknown {
  const cliArguments = [command, '--json', '--platform', platform];
  const output = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/autolinking', ...cliArguments],
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
    },
  );
  return JSON.parse(output);
}

function hasNativeCode(packageName: string): boolean {
  const directory = join(PROJECT_ROOT, 'node_modules', packageName);
  return (
    existsSync(join(directory, 'android/build.gradle')) ||
    readdirSync(directory).some((fileName) => fileName.endsWith('.podspec'))
  );
}

const expoPackages = {
  android: (runAutolinking('resolve', 'android') as ExpoResolution).modules,
  ios: (runAutolinking('resolve', 'apple') as ExpoResolution).modules,
};

it.each(['android', 'ios'] as const)(
  'links or excludes every dependency with native code on %s',
  (platform) => {
    const config = runAutolinking('react-native-config', platform) as ReactNativeConfig;
    const linkedPackageNames = [
      'react-native',
      ...Object.keys(config.dependencies),
      ...expoPackages[platform].map(({ packageName }) => packageName),
    ];

    expect([...linkedPackageNames, ...expo.autolinking.exclude]).toEqual(
      expect.arrayContaining(Object.keys(dependencies).filter(hasNativeCode)),
    );
  },
);

it('registers every Swift module class in modules/', () => {
  const classNames = findNativeFiles(/Module\.swift$/).map((path) => basename(path, '.swift'));

  const registeredModules = expoPackages.ios.flatMap((expoPackage) => expoPackage.modules ?? []);

  expect(registeredModules.map((module) => module.class)).toEqual(
    expect.arrayContaining(classNames),
  );
});

it('registers every Kotlin module class in modules/', () => {
  const qualifiedClassNames = findNativeFiles(/Module\.kt$/).map((path) =>
    path.replace(/^.*\/java\/(.*)\.kt$/, '$1').replaceAll('/', '.'),
  );

  const registeredModules = expoPackages.android
    .flatMap((expoPackage) => expoPackage.projects ?? [])
    .flatMap((project) => project.modules);

  expect(registeredModules.map((module) => module.classifier)).toEqual(
    expect.arrayContaining(qualifiedClassNames),
  );
});

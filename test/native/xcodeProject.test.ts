import { existsSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import {
  PBXCopyFilesBuildPhase,
  PBXFileReference,
  PBXNativeTarget,
  XcodeProject,
} from '@bacons/xcode';
import {
  extractMatches,
  findNativeFiles,
  PROJECT_ROOT,
  readNativeSources,
  readPlist,
  readText,
} from './projectFiles';

const PROJECT_PATH = 'ios/Rootkin.xcodeproj/project.pbxproj';
const projectSource = readText(PROJECT_PATH);
const project = XcodeProject.open(join(PROJECT_ROOT, PROJECT_PATH));

function getTarget(name: string): PBXNativeTarget {
  const target = project.rootObject.props.targets.find(({ props }) => props.name === name);
  if (!PBXNativeTarget.is(target)) {
    throw new Error(`the project has no native target with name ${name}`);
  }
  return target;
}

function listMissingFiles(absolutePaths: string[]): string[] {
  return absolutePaths.filter((path) => !existsSync(path));
}

describe('references', () => {
  it('defines every object id that the project and its scheme use', () => {
    const sources = readNativeSources(/\.(pbxproj|xcscheme)$/);

    expect([...project.keys()].sort()).toEqual(extractMatches(sources, /\b([0-9A-F]{24})\b/g));
  });

  it('has a file for every reference in the directories of the targets', () => {
    const paths = [...project.values()]
      .filter((object) => PBXFileReference.is(object))
      .map((reference) => reference.getRealPath())
      .filter((path) => path.startsWith(join(PROJECT_ROOT, 'ios/Rootkin')));

    expect(paths).toContain(join(PROJECT_ROOT, 'ios/RootkinWidget/Info.plist'));
    expect(listMissingFiles(paths)).toEqual([]);
  });

  it('has every file that a build setting names', () => {
    const paths = extractMatches(
      projectSource,
      /\b(?:INFOPLIST_FILE|CODE_SIGN_ENTITLEMENTS) = (.+);/g,
    );

    expect(listMissingFiles(paths.map((path) => join(PROJECT_ROOT, 'ios', path)))).toEqual([]);
  });

  it.each(['Rootkin', 'RootkinWidget'])('compiles every Swift file of %s', (targetName) => {
    const swiftPaths = findNativeFiles(new RegExp(`^ios/${targetName}/.*\\.swift$`));
    const { files } = getTarget(targetName).getSourcesBuildPhase().props;

    expect(files.map(({ props }) => basename(props.fileRef?.props.path ?? ''))).toEqual(
      expect.arrayContaining(swiftPaths.map((path) => basename(path))),
    );
  });

  it.each(findNativeFiles(/set\/Contents\.json$/))('has the images that %s lists', (path) => {
    const imagePaths = extractMatches(readText(path), /"filename" ?: "(.+)"/g).map((fileName) =>
      join(PROJECT_ROOT, dirname(path), fileName),
    );

    expect(listMissingFiles(imagePaths)).toEqual([]);
  });

  it('has exactly the image sets that the widget and the launch screen use', () => {
    const imageSetPaths = findNativeFiles(/\.imageset\//).join('\n');
    const sources = readNativeSources(/^ios\/.*\.(swift|storyboard)$/);

    expect(extractMatches(imageSetPaths, /(\w+)\.imageset/g)).toEqual(
      extractMatches(sources, /(?<=illustrationName: .*| image=)"(\w+)"/g),
    );
  });

  it('names the scene delegate class that Expo provides', () => {
    const delegateSource = readText(
      'node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift',
    );
    const [className] = extractMatches(delegateSource, /@objc\((\w+)\)/g);

    expect(readPlist('ios/Rootkin/Info.plist').UIApplicationSceneManifest).toMatchObject({
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: className }],
      },
    });
  });
});

describe('the widget extension', () => {
  const appTarget = getTarget('Rootkin');

  it('is a dependency of the app', () => {
    expect(appTarget.getDependencyForTarget(getTarget('RootkinWidget'))).toBeDefined();
  });

  it('is embedded in the app', () => {
    const embeddedFiles = appTarget.getBuildPhase(PBXCopyFilesBuildPhase)?.props.files;

    expect(embeddedFiles?.map(({ props }) => props.fileRef?.props.path)).toEqual([
      'RootkinWidget.appex',
    ]);
  });

  it('is embedded directly after the resources, because a later phase causes a build cycle', () => {
    const phaseTypes: string[] = appTarget.props.buildPhases.map(({ props }) => props.isa);

    expect(phaseTypes[phaseTypes.indexOf('PBXResourcesBuildPhase') + 1]).toBe(
      'PBXCopyFilesBuildPhase',
    );
  });
});

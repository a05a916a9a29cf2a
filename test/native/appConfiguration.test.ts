import { expo as appConfig } from '../../app.json';
import firebaseConfig from '../../firebase.json';
import { version } from '../../package.json';
import { extractMatches, readPlist, readText } from './projectFiles';

const gradleScript = readText('android/app/build.gradle');
const xcodeProject = readText('ios/Rootkin.xcodeproj/project.pbxproj');

it('has the version of package.json in app.json and on both platforms', () => {
  expect(appConfig.version).toBe(version);
  expect(extractMatches(gradleScript, /versionName '(.+)'/g)).toEqual([version]);
  expect(extractMatches(xcodeProject, /MARKETING_VERSION = (.+);/g)).toEqual([version]);
});

it('has one build number on both platforms', () => {
  expect(extractMatches(xcodeProject, /CURRENT_PROJECT_VERSION = (.+);/g)).toEqual(
    extractMatches(gradleScript, /versionCode (\d+)/g),
  );
});

it('has the application ids of app.json', () => {
  const { bundleIdentifier } = appConfig.ios;

  expect(extractMatches(gradleScript, /applicationId '(.+)'/g)).toEqual([
    appConfig.android.package,
  ]);
  expect(extractMatches(xcodeProject, /PRODUCT_BUNDLE_IDENTIFIER = "?([\w.]+)/g)).toEqual([
    bundleIdentifier,
    `${bundleIdentifier}.widget`,
  ]);
});

it('registers the URL scheme of app.json on both platforms', () => {
  expect(readText('android/app/src/main/AndroidManifest.xml')).toContain(
    `android:scheme="${appConfig.scheme}"`,
  );
  expect(readPlist('ios/Rootkin/Info.plist').CFBundleURLTypes).toMatchObject([
    { CFBundleURLSchemes: [appConfig.scheme] },
  ]);
});

it('disables Firebase data collection by default', () => {
  expect(firebaseConfig['react-native']).toMatchObject({
    app_data_collection_default_enabled: false,
    crashlytics_auto_collection_enabled: false,
  });
});

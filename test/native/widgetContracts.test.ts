import { parseDeepLink } from '../../src/app/navigation/deepLinks';
import { buildPremiumWidgetSnapshot } from '../../src/domain/widgetSnapshot';
import { propagation } from '../../src/i18n/en/propagation';
import { extractMatches, readNativeSources, readPlist, readText } from './projectFiles';

const DUE_COUNT = { date: '2027-05-05', count: 1 } as const;
const SNAPSHOT = buildPremiumWidgetSnapshot(null, [DUE_COUNT], '2027-05-04');

describe.each([
  {
    platform: 'iOS',
    source: readNativeSources(/^ios\/RootkinWidget\/.*\.swift$/),
    snapshotKeys: extractMatches(readNativeSources(/WidgetSnapshot\.swift$/), /^ {2}let (\w+):/gm),
  },
  {
    platform: 'Android',
    source: readNativeSources(/^modules\/home-widget\/.*(\.kt|values\/\w+\.xml)$/),
    snapshotKeys: extractMatches(readNativeSources(/WidgetSnapshot\.kt$/), /json\.\w+\("(\w+)"\)/g),
  },
])('the $platform widget', ({ source, snapshotKeys }) => {
  it('reads every snapshot key except overdue, which it derives', () => {
    const writtenKeys = Object.keys({ ...SNAPSHOT, ...DUE_COUNT });

    expect(snapshotKeys).toEqual(writtenKeys.filter((key) => key !== 'overdue').sort());
  });

  it('supports the schemaVersion that the app writes', () => {
    expect(extractMatches(source, /supported_?schema_?version = (\d+)/gi)).toEqual([
      String(SNAPSHOT.schemaVersion),
    ]);
  });

  it('opens links that parseDeepLink accepts', () => {
    const links = extractMatches(source, /"(rootkin:[^"]+)"/g).map((link) =>
      link.replace(/\\\(.+\)|\$\{.+\}/, 'propagation-1'),
    );

    expect(links.map(parseDeepLink)).toEqual([
      { screen: 'propagation', propagationId: 'propagation-1' },
      { screen: 'home' },
      { screen: 'paywall' },
    ]);
  });

  it.each([
    'Premium feature',
    'No water changes due',
    propagation.overdue_other,
    propagation.dueToday,
    propagation.dueIn_one,
    propagation.dueIn_other,
  ])('has the text "%s"', (text) => {
    expect(source.replaceAll(/\\\(\w+\)|%d/g, '{{count}}')).toContain(text);
  });

  it('uses only theme colours', () => {
    const widgetColors = extractMatches(source, /(?:#|0x)([0-9A-F]{6})\b/g);

    expect(extractMatches(readText('src/shared/theme/colors.ts'), /#([0-9A-F]{6})/g)).toEqual(
      expect.arrayContaining(widgetColors),
    );
  });
});

describe('the iOS snapshot file', () => {
  const writerSource = readText('modules/home-widget/ios/HomeWidgetModule.swift');
  const readerSource = readText('ios/RootkinWidget/WidgetSnapshot.swift');

  it.each(['appGroupId', 'snapshotFileName'])('has one %s in the app and the widget', (name) => {
    const pattern = new RegExp(`let ${name} = "(.+)"`, 'g');

    expect(extractMatches(readerSource, pattern)).toEqual(extractMatches(writerSource, pattern));
  });

  it.each(['Rootkin', 'RootkinWidget'])('is in the App Group of the %s target', (targetName) => {
    const entitlements = readPlist(`ios/${targetName}/${targetName}.entitlements`);

    expect(entitlements['com.apple.security.application-groups']).toEqual(
      extractMatches(writerSource, /let appGroupId = "(.+)"/g),
    );
  });
});

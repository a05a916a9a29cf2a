import {
  extractMatches,
  findNativeFiles,
  parseXml,
  readNativeSources,
  readText,
} from './projectFiles';

// Matches `@color/page` and `R.color.page`, except view ids and AppCompat's `abc_` resources.
const RESOURCE_REFERENCE_PATTERN = /(?:@|[ (]R\.)((?!id\b)[a-z]+[/.](?!abc_)\w+)/g;

const manifest = readText('android/app/src/main/AndroidManifest.xml');

/** Returns names in the form `drawable/ic_notification`. */
function listDefinedResources(directory: string): string[] {
  return findNativeFiles(new RegExp(`^${directory}/res/`)).flatMap((path) => {
    if (!path.includes('/res/values')) {
      return path.replace(/^.*\/res\/([a-z]+)[^/]*\/(\w+)\.\w+$/, '$1/$2');
    }
    return extractMatches(readText(path), /^ {2}<(\w+ name="\w+)"/gm).map((declaration) =>
      declaration.replace(' name="', '/'),
    );
  });
}

describe.each(['android/app/src/main', 'modules/home-widget/android/src/main'])(
  '%s',
  (directory) => {
    it('defines every resource that its XML and Kotlin use', () => {
      const sources = readNativeSources(new RegExp(`^${directory}/.*\\.(xml|kt)$`));
      const usedResources = extractMatches(sources, RESOURCE_REFERENCE_PATTERN);

      expect(listDefinedResources(directory)).toEqual(
        expect.arrayContaining(usedResources.map((name) => name.replace('.', '/'))),
      );
    });

    it('defines every class that its manifest names', () => {
      const kotlinSources = readNativeSources(new RegExp(`^${directory}/.*\\.kt$`));
      const manifestSource = readText(`${directory}/AndroidManifest.xml`);

      expect(extractMatches(kotlinSources, /^class (\w+)/gm)).toEqual(
        expect.arrayContaining(extractMatches(manifestSource, /android:name="\.(\w+)"/g)),
      );
    });
  },
);

describe('the widget layouts', () => {
  const layouts = readNativeSources(/^modules\/home-widget\/.*\/layout\//);

  it('define the view ids that Kotlin uses', () => {
    expect(extractMatches(layouts, /@\+id\/(\w+)/g)).toEqual(
      extractMatches(readNativeSources(/\.kt$/), /\(R\.id\.(\w+)/g),
    );
  });

  it('use only elements that RemoteViews can inflate', () => {
    expect(['FrameLayout', 'ImageView', 'LinearLayout', 'TextView', 'include']).toEqual(
      expect.arrayContaining(extractMatches(layouts, /<([\w.]+)/g)),
    );
  });
});

describe('permissions', () => {
  it('requests only those for reminders, haptics and crash reports', () => {
    expect(extractMatches(manifest, /permission\.(\w+)" \/>/g)).toEqual([
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  it('removes the storage permissions that libraries declare', () => {
    expect(extractMatches(manifest, /permission\.(\w+)" tools:node="remove"/g)).toEqual(
      expect.arrayContaining(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']),
    );
  });
});

describe('backup rules', () => {
  function listIncludedPaths(sectionName: string): (string | null)[] {
    const rules = parseXml(readText('android/app/src/main/res/xml/data_extraction_rules.xml'));
    return Array.from(rules.getElementsByTagName('include'))
      .filter((include) => include.parentNode?.nodeName === sectionName)
      .map((include) => include.getAttribute('path'));
  }

  it('includes only the database in a cloud backup', () => {
    expect(listIncludedPaths('cloud-backup')).toEqual([
      'rootkin.db',
      'rootkin.db-journal',
      'rootkin.db-wal',
    ]);
  });

  it('includes photos and restore copies in a device transfer', () => {
    expect(listIncludedPaths('device-transfer')).toEqual(
      expect.arrayContaining(['rootkin.db', 'photos', 'restore']),
    );
  });
});

import { PRODUCT_IDS } from '../../src/services/Billing';
import { extractMatches, readNativeSources, readText } from './projectFiles';

const MODULES = [
  { directory: 'time-zone', adapterPath: 'src/native/createNativeClock.ts' },
  { directory: 'store-billing', adapterPath: 'src/native/createStoreBilling.ts' },
  { directory: 'home-widget', adapterPath: 'src/native/createNativeWidget.ts' },
];

function readModuleSources(directory: string, extension: string): string {
  return readNativeSources(new RegExp(`^modules/${directory}/.*\\.${extension}$`));
}

describe.each(['swift', 'kt'])('the .%s sources', (extension) => {
  describe.each(MODULES)('of $directory', ({ directory, adapterPath }) => {
    const nativeSource = readModuleSources(directory, extension);
    const adapterSource = readText(adapterPath);

    it('declare the module name that the adapter requires', () => {
      expect(extractMatches(nativeSource, /\bName\("(\w+)"\)/g)).toEqual(
        extractMatches(adapterSource, /requireNativeModule<\w+>\('(\w+)'\)/g),
      );
    });

    it('define the functions that the adapter declares', () => {
      expect(extractMatches(nativeSource, /Function(?:<\w+>)?\("(\w+)"\)/g)).toEqual(
        extractMatches(adapterSource, /^ {2}(?!addListener)(\w+): \(/gm),
      );
    });
  });

  it('define getUtcOffsetMinutes as a synchronous function', () => {
    expect(readModuleSources('time-zone', extension)).toMatch(/\bFunction\("getUtcOffsetMinutes"/);
  });

  describe('of store-billing', () => {
    const nativeSource = readModuleSources('store-billing', extension);
    const adapterSource = readText('src/native/createStoreBilling.ts');

    it.each(['Events', 'sendEvent'])('pass %s the event that the adapter listens to', (callee) => {
      expect(extractMatches(nativeSource, new RegExp(`${callee}\\("(\\w+)"\\)`, 'g'))).toEqual(
        extractMatches(adapterSource, /addListener\('(\w+)'/g),
      );
    });

    it('return the purchase statuses that the Billing interface declares', () => {
      expect(extractMatches(nativeSource, /(?:return|->) "(\w+)"/g)).toEqual(
        extractMatches(readText('src/services/Billing.ts'), /status: '(\w+)'/g),
      );
    });

    it('return only keys that the adapter declares', () => {
      const nativeKeys = extractMatches(nativeSource, /"(\w+)"(?::| to |\] =)/g);

      expect(extractMatches(adapterSource, /(\w+)\??: (?:string|number)/g)).toEqual(
        expect.arrayContaining(nativeKeys),
      );
    });
  });
});

describe.each(Object.values(PRODUCT_IDS))('the product id %s', (productId) => {
  it('has no second definition in Swift or Kotlin', () => {
    expect(readNativeSources(/\.(swift|kt)$/)).not.toContain(productId);
  });

  it('is in the store setup instructions', () => {
    expect(readText('docs/release.md')).toContain(productId);
  });
});

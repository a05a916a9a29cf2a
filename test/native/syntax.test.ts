import { readFileSync } from 'node:fs';
import { Language, Parser } from 'web-tree-sitter';
import { findNativeFiles, parseXml, readPlist, readText } from './projectFiles';

describe.each([
  {
    language: 'Swift',
    grammarPath: require.resolve('tree-sitter-wasms/out/tree-sitter-swift.wasm'),
    pathPattern: /\.swift$/,
  },
  {
    language: 'Kotlin',
    grammarPath: require.resolve('tree-sitter-wasms/out/tree-sitter-kotlin.wasm'),
    pathPattern: /\.kt$/,
  },
  {
    language: 'Ruby',
    grammarPath: require.resolve('tree-sitter-wasms/out/tree-sitter-ruby.wasm'),
    pathPattern: /(Podfile|\.podspec)$/,
  },
])('$language', ({ grammarPath, pathPattern }) => {
  let parser: Parser;

  beforeAll(async () => {
    await Parser.init();
    parser = new Parser().setLanguage(await Language.load(readFileSync(grammarPath)));
  });

  it('detects an unclosed block', () => {
    expect(parser.parse('class Example {')?.rootNode.hasError).toBe(true);
  });

  it.each(findNativeFiles(pathPattern))('parses %s', (path) => {
    expect(parser.parse(readText(path))?.rootNode.hasError).toBe(false);
  });
});

describe('XML', () => {
  it('detects an unclosed element', () => {
    expect(() => parseXml('<resources><color></resources>')).toThrow();
  });

  it.each(findNativeFiles(/\.(xml|storyboard|xcscheme|svg)$/))('parses %s', (path) => {
    expect(() => parseXml(readText(path))).not.toThrow();
  });
});

describe('property lists', () => {
  it.each(findNativeFiles(/\.(plist|entitlements|xcprivacy)$/))('parses %s', (path) => {
    expect(() => parseXml(readText(path))).not.toThrow();
    expect(readPlist(path)).not.toEqual({});
  });
});

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import plist, { type PlistObject } from '@expo/plist';
import { DOMParser } from '@xmldom/xmldom';

export const PROJECT_ROOT = join(__dirname, '../..');

const GENERATED_DIRECTORY_PATTERN = /^(\..*|build|DerivedData|inline|Pods|xcuserdata)$/;

/** Returns paths relative to `PROJECT_ROOT`, recursively and without build output. */
function listFiles(directory: string): string[] {
  return readdirSync(join(PROJECT_ROOT, directory), { withFileTypes: true }).flatMap((entry) => {
    const path = `${directory}/${entry.name}`;
    if (!entry.isDirectory()) {
      return [path];
    }
    return GENERATED_DIRECTORY_PATTERN.test(entry.name) ? [] : listFiles(path);
  });
}

/** Throws when nothing matches, so that no check passes on an empty list. */
export function findNativeFiles(pathPattern: RegExp): string[] {
  const paths = ['android', 'ios', 'modules']
    .flatMap(listFiles)
    .filter((path) => pathPattern.test(path));
  if (paths.length === 0) {
    throw new Error(`no file matches pathPattern ${pathPattern.source}`);
  }
  return paths;
}

export function readText(path: string): string {
  return readFileSync(join(PROJECT_ROOT, path), 'utf8');
}

export function readNativeSources(pathPattern: RegExp): string {
  return findNativeFiles(pathPattern).map(readText).join('\n');
}

/** Returns the distinct values of the first capture group, sorted. Throws when there are none. */
export function extractMatches(text: string, pattern: RegExp): string[] {
  const values = [...text.matchAll(pattern)].map(([, value = '']) => value);
  if (values.length === 0) {
    throw new Error(`text has no match for pattern ${pattern.source}`);
  }
  return [...new Set(values)].sort();
}

export function parseXml(xml: string): Document {
  function throwParseError(message: string): never {
    throw new Error(message);
  }
  const parser = new DOMParser({
    errorHandler: { warning: throwParseError, error: throwParseError, fatalError: throwParseError },
  });
  return parser.parseFromString(xml, 'text/xml');
}

export function readPlist(path: string): PlistObject {
  return plist.parse(readText(path)) as PlistObject;
}

// Builds the release JavaScript of both platforms as Hermes bytecode. Needs no native SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const MAX_MEGABYTES = 7;
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

function bundleJavaScript(platform: string, outputDirectory: string): void {
  const options = {
    '--platform': platform,
    '--entry-file': 'index.js',
    '--dev': 'false',
    '--minify': 'false',
    '--bundle-output': `${outputDirectory}/index.js`,
    '--sourcemap-output': `${outputDirectory}/index.js.map`,
    '--assets-dest': `${outputDirectory}/assets`,
  };
  const cliArguments = [
    'node_modules/expo/bin/cli',
    'export:embed',
    ...Object.entries(options).flat(),
  ];
  execFileSync(process.execPath, cliArguments, { stdio: 'inherit' });
}

function compileBytecode(outputDirectory: string): void {
  const flags = ['-O', '-w', '-emit-binary', '-output-source-map'];
  execFileSync(
    HERMESC_PATH,
    [...flags, '-out', `${outputDirectory}/index.hbc`, `${outputDirectory}/index.js`],
    { stdio: 'inherit' },
  );
}

function assertNoDevelopmentSources(outputDirectory: string): void {
  const sourceMap = JSON.parse(readFileSync(`${outputDirectory}/index.js.map`, 'utf8')) as {
    sources: string[];
  };
  const sources = sourceMap.sources.map((source) => source.replace(process.cwd(), ''));
  if (!sources.includes('/src/app/App.tsx')) {
    throw new Error(
      'the source map does not list /src/app/App.tsx, so its paths cannot be checked',
    );
  }
  const forbiddenSources = sources.filter((source) =>
    /^\/(dev|test|src\/.*__tests__)\//.test(source),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(`the release bundle contains ${forbiddenSources.join(', ')}`);
  }
}

function measureMegabytes(filePath: string): number {
  const stats = statSync(filePath);
  return stats.isDirectory()
    ? readdirSync(filePath).reduce(
        (sum, name) => sum + measureMegabytes(path.join(filePath, name)),
        0,
      )
    : stats.size / 1e6;
}

function reportSize(outputDirectory: string): void {
  const bytecode = measureMegabytes(`${outputDirectory}/index.hbc`);
  const assets = measureMegabytes(`${outputDirectory}/assets`);
  const total = bytecode + assets;
  console.log(
    `${outputDirectory}: ${bytecode.toFixed(2)} MB bytecode + ${assets.toFixed(2)} MB assets = ${total.toFixed(2)} MB`,
  );
  if (total > MAX_MEGABYTES) {
    throw new Error(`the total of ${total.toFixed(2)} MB exceeds MAX_MEGABYTES ${MAX_MEGABYTES}`);
  }
}

for (const platform of PLATFORMS) {
  const outputDirectory = `build/${platform}`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  bundleJavaScript(platform, outputDirectory);
  assertNoDevelopmentSources(outputDirectory);
  compileBytecode(outputDirectory);
  reportSize(outputDirectory);
}

// `npm run check:native`: the checks of a phone build that need neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import appConfig from '../app.json';

const PLATFORMS = ['android', 'ios'] as const;
const HERMESC_PATHS: Record<string, string> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const UNSHIPPED_PATH_PATTERN = /^(dev|testHelpers|server|benchmarks)[\\/]/;

function runReactNativeCli(args: string[]): string {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...args], {
    encoding: 'utf8',
  });
}

function checkApiBaseUrl(apiBaseUrl: string | null): void {
  assert(
    apiBaseUrl === null || apiBaseUrl.startsWith('https://'),
    `apiBaseUrl in app.json must be null or an https URL, received ${apiBaseUrl}`,
  );
}

function checkReleaseBundle(platform: string, outputDirectory: string): void {
  const bundlePath = join(outputDirectory, `${platform}.bundle`);
  const mapPath = `${bundlePath}.map`;
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${mapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(mapPath, 'utf8'));
  const sourcePaths = sources.map(source => relative('.', source));
  assert(sourcePaths.includes('App.tsx'), `The ${platform} source map must list App.tsx`);
  assert.deepEqual(
    sourcePaths.filter(path => UNSHIPPED_PATH_PATTERN.test(path)),
    [],
  );

  const hermescPath = join('node_modules/hermes-compiler/hermesc', HERMESC_PATHS[process.platform]);
  execFileSync(hermescPath, ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath]);
  console.log(`${platform}: ${sources.length} modules bundled and compiled to Hermes bytecode`);
}

function checkCodegen(outputDirectory: string): void {
  runReactNativeCli(['codegen', '--platform=all', `--outputPath=${outputDirectory}`]);
  const header = readFileSync(
    join(outputDirectory, 'build/generated/ios/ReactCodegen/RatewrightSpecs/RatewrightSpecs.h'),
    'utf8',
  );
  const protocol = header.slice(header.indexOf('@protocol'), header.indexOf('@end'));
  const signatures = protocol.match(/- \([^;]+/g) ?? [];
  const removeWhitespace = (text: string): string => text.replace(/\s/g, '');
  const implementation = removeWhitespace(
    readFileSync('ios/StoreBilling/RCTNativeStoreBilling.mm', 'utf8'),
  );
  assert(signatures.length > 0, 'Codegen must declare the methods of NativeStoreBilling');
  assert.deepEqual(
    signatures.filter(signature => !implementation.includes(removeWhitespace(signature))),
    [],
  );
  console.log(`codegen: the iOS billing module has all ${signatures.length} generated methods`);
}

function checkAutolinking(): void {
  const { dependencies: linkedPackages } = JSON.parse(runReactNativeCli(['config']));
  const packageNames = Object.keys(JSON.parse(readFileSync('package.json', 'utf8')).dependencies);
  const nativePackageNames = packageNames.filter(
    name =>
      name !== 'react-native' &&
      readdirSync(join('node_modules', name)).some(file => file.endsWith('.podspec')),
  );
  for (const name of nativePackageNames) {
    for (const platform of PLATFORMS) {
      assert(linkedPackages[name]?.platforms[platform], `${name} is not autolinked on ${platform}`);
    }
  }
  console.log(`autolinking: ${nativePackageNames.length} libraries are linked on both platforms`);
}

function main(): void {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'ratewright-native-'));
  try {
    checkApiBaseUrl(appConfig.apiBaseUrl);
    checkAutolinking();
    checkCodegen(outputDirectory);
    PLATFORMS.forEach(platform => checkReleaseBundle(platform, outputDirectory));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

main();

// Checks what can be checked of the phone builds without the Android SDK or Xcode.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const HERMES_DIRECTORIES = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const hermesCompiler = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORIES[process.platform]}/hermesc`;
const DEVELOPMENT_SOURCE = /^(dev|test|e2e|node_modules\/react-native-web)\/|\.test\.tsx?$/;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'mizania-phone-'));
const readJson = file => JSON.parse(readFileSync(file, 'utf8'));

function runReactNative(command, options = {}) {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  const commandLine = ['node_modules/react-native/cli.js', command, ...flags];
  return execFileSync(process.execPath, commandLine, { encoding: 'utf8' });
}

function checkAutolinking(platform) {
  const { dependencies: linkedPackages } = JSON.parse(runReactNative('config'));
  const nativePackages = Object.keys(readJson('package.json').dependencies).filter(
    name => name !== 'react-native' && existsSync(`node_modules/${name}/android`),
  );
  const unlinkedPackages = nativePackages.filter(
    name => !linkedPackages[name]?.platforms[platform],
  );
  assert.deepEqual(unlinkedPackages, [], `packages are not autolinked on ${platform}`);
  console.log(`${platform}: ${nativePackages.length} native packages are autolinked`);
}

function checkCodegen(platform) {
  runReactNative('codegen', { platform, outputPath: path.join(outputDirectory, platform) });
  console.log(`${platform}: codegen passed`);
}

function checkReleaseBundle(platform) {
  const bundle = path.join(outputDirectory, `${platform}.js`);
  runReactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundle,
    'sourcemap-output': `${bundle}.map`,
  });
  const sources = readJson(`${bundle}.map`).sources.map(source => path.relative('.', source));
  const developmentSources = sources.filter(source => DEVELOPMENT_SOURCE.test(source));
  assert.deepEqual(developmentSources, [], `the ${platform} bundle holds development code`);

  const bytecode = `${bundle}.hbc`;
  const compilerFlags = ['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecode];
  execFileSync(hermesCompiler, [...compilerFlags, bundle]);
  const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sources.length} modules compile to ${megabytes} MB of bytecode`);
}

try {
  for (const platform of ['android', 'ios']) {
    checkAutolinking(platform);
    checkCodegen(platform);
    checkReleaseBundle(platform);
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}

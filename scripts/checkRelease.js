// Runs the parts of a release build that need no Android or Apple SDK.
import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { DEMO_PROJECT_ID } from '../dev/emulatorConfig.js';
import { findDevelopmentContent } from './findDevelopmentContent.js';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/release');
const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_BYTES = 6_000_000;

const HERMESC_PATHS = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/**
 * As in Gradle and, with SOURCEMAP_FILE set, in Xcode. The source map takes
 * about 1 MB of debug information out of the bytecode.
 */
const HERMESC_FLAGS = ['-w', '-emit-binary', '-O', '-output-source-map'];

function getPackagePath(...segments) {
  return path.join(ROOT_DIRECTORY, 'node_modules', ...segments);
}

function readJson(file) {
  return JSON.parse(fs.readFileSync(file, 'utf8'));
}

/** Returns the command's standard output; throws when it exits non-zero. */
function runReactNative(command, ...args) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [getPackagePath('react-native/cli.js'), command, ...args],
    { cwd: ROOT_DIRECTORY, encoding: 'utf8' },
  );
  if (status !== 0) {
    throw new Error(`react-native ${command} failed:\n${stderr || stdout}`);
  }
  return stdout;
}

function isNativePackage(name) {
  const fileNames = fs.readdirSync(getPackagePath(name));
  return (
    name !== 'react-native' && fileNames.some(file => file.endsWith('.podspec'))
  );
}

function checkAutolinking() {
  const linked = JSON.parse(runReactNative('config')).dependencies;
  const { dependencies } = readJson(path.join(ROOT_DIRECTORY, 'package.json'));
  const names = Object.keys(dependencies).filter(isNativePackage);
  console.log(`Autolinking: ${names.length} native packages`);
  return names.flatMap(name =>
    PLATFORMS.filter(platform => !linked[name]?.platforms[platform]).map(
      platform => `${name} is not autolinked on ${platform}`,
    ),
  );
}

function runCodegen() {
  const outputPath = path.join(OUTPUT_DIRECTORY, 'codegen');
  runReactNative('codegen', '--platform=all', `--outputPath=${outputPath}`);
  console.log('Codegen: android and ios');
}

/** Returns the bundle's path and the result of `findDevelopmentContent`. */
function buildBundle({ name, entryFile, platform }) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${name}.bundle`);
  runReactNative(
    'bundle',
    `--entry-file=${entryFile}`,
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, `${name}-assets`)}`,
  );
  const developmentContent = findDevelopmentContent({
    code: fs.readFileSync(bundlePath, 'utf8'),
    modulePaths: readJson(`${bundlePath}.map`).sources.map(source =>
      path.relative(ROOT_DIRECTORY, source).replaceAll(path.sep, '/'),
    ),
  });
  return { bundlePath, developmentContent };
}

/** Returns the size of the bytecode. */
function compileBundle(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    getPackagePath('hermes-compiler/hermesc', HERMESC_PATHS[process.platform]),
    [...HERMESC_FLAGS, '-out', bytecodePath, bundlePath],
  );
  return fs.statSync(bytecodePath).size;
}

function checkReleaseBundle(platform) {
  const { bundlePath, developmentContent } = buildBundle({
    name: platform,
    entryFile: 'index.js',
    platform,
  });
  const byteCount = compileBundle(bundlePath);
  console.log(`Release bundle, ${platform}: ${byteCount} bytes of bytecode`);
  const problems = developmentContent.map(
    item => `The ${platform} release bundle contains ${item}`,
  );
  if (byteCount >= MAX_BYTECODE_BYTES) {
    problems.push(
      `The ${platform} bytecode exceeds ${MAX_BYTECODE_BYTES} bytes`,
    );
  }
  return problems;
}

/** This bundle has development content, so it also proves that the search works. */
function checkDevelopmentBundle() {
  const { developmentContent } = buildBundle({
    name: 'development',
    entryFile: 'dev/index.js',
    platform: 'android',
  });
  console.log('Development bundle, android: built');
  return ['dev/FakePush.js', DEMO_PROJECT_ID]
    .filter(item => !developmentContent.includes(item))
    .map(item => `The search missed ${item} in the development bundle`);
}

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

runCodegen();
const problems = [
  ...checkAutolinking(),
  ...PLATFORMS.flatMap(checkReleaseBundle),
  ...checkDevelopmentBundle(),
];

if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
} else {
  console.log('The release check passed.');
}

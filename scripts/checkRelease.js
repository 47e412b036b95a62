// Runs the parts of a release build that need no Android or Apple SDK.
import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { findBundleProblems } from './findBundleProblems.js';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/release');
const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_BYTES = 6_000_000;

const HERMESC_PATHS = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** The flags of React Native's Gradle plugin and of its Xcode script. */
const HERMESC_FLAGS = { android: ['-O', '-output-source-map'], ios: ['-O'] };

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

/** Returns the bundle's path. Its source map is beside it. */
function buildBundle({ entryFile, platform, isDebug }) {
  const name = `${platform}${isDebug ? '-debug' : ''}.bundle`;
  const bundlePath = path.join(OUTPUT_DIRECTORY, name);
  runReactNative(
    'bundle',
    `--entry-file=${entryFile}`,
    `--platform=${platform}`,
    `--dev=${isDebug}`,
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, `${platform}-assets`)}`,
  );
  return bundlePath;
}

/** Returns the size of the bytecode. */
function compileBundle(bundlePath, flags) {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    getPackagePath('hermes-compiler/hermesc', HERMESC_PATHS[process.platform]),
    ['-w', '-emit-binary', ...flags, '-out', bytecodePath, bundlePath],
  );
  return fs.statSync(bytecodePath).size;
}

function checkReleaseBundle(platform) {
  const entryFile = 'index.js';
  const bundlePath = buildBundle({ entryFile, platform, isDebug: false });
  const problems = findBundleProblems({
    code: fs.readFileSync(bundlePath, 'utf8'),
    modulePaths: readJson(`${bundlePath}.map`).sources.map(source =>
      path.relative(ROOT_DIRECTORY, source).replaceAll(path.sep, '/'),
    ),
  });
  const byteCount = compileBundle(bundlePath, HERMESC_FLAGS[platform]);
  console.log(`Release bundle, ${platform}: ${byteCount} bytes of bytecode`);
  if (byteCount >= MAX_BYTECODE_BYTES) {
    problems.push(`the bytecode is not under ${MAX_BYTECODE_BYTES} bytes`);
  }
  return problems.map(problem => `${platform}: ${problem}`);
}

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

runCodegen();
const problems = [
  ...checkAutolinking(),
  ...PLATFORMS.flatMap(checkReleaseBundle),
];
buildBundle({ entryFile: 'dev/index.js', platform: 'android', isDebug: true });
console.log('Debug bundle, android: built');

if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
} else {
  console.log('The release check passed.');
}

// Runs the steps of a phone release build that need no SDK. Run with `npm run bundle:native`.
import {execFileSync} from 'node:child_process';
import {existsSync, mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {dependencies} from '../package.json';
import {checkReleaseSources} from './checkReleaseSources';

const OUTPUT_DIRECTORY = 'dist/native';
const PLATFORMS = ['ios', 'android'] as const;
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

type PhonePlatform = (typeof PLATFORMS)[number];

interface ReactNativeConfig {
  dependencies: Record<string, {platforms: Partial<Record<PhonePlatform, object | null>>}>;
}

interface ExpoModuleList {
  modules: {packageName: string}[];
}

/** Returns the command's standard output, and throws on a non-zero exit code. */
function runCommand(command: string, args: string[]): string {
  return execFileSync(command, args, {encoding: 'utf8'});
}

/** Runs the same autolinking commands as ios/Podfile and android/settings.gradle. */
function listLinkedPackages(platform: PhonePlatform): string[] {
  const runAutolinking = (subcommand: string, platformName: string) =>
    runCommand('expo-modules-autolinking', [subcommand, '--json', `--platform=${platformName}`]);
  const reactNative: ReactNativeConfig = JSON.parse(
    runAutolinking('react-native-config', platform),
  );
  const expo: ExpoModuleList = JSON.parse(
    runAutolinking('resolve', platform === 'ios' ? 'apple' : platform),
  );
  return [
    ...Object.entries(reactNative.dependencies)
      .filter(([, dependency]) => dependency.platforms[platform])
      .map(([packageName]) => packageName),
    ...expo.modules.map(expoModule => expoModule.packageName),
  ];
}

function hasNativeCode(packageName: string, platform: PhonePlatform): boolean {
  const sourceDirectories = platform === 'ios' ? ['ios', 'apple'] : ['android'];
  return sourceDirectories.some(directory =>
    existsSync(`node_modules/${packageName}/${directory}`),
  );
}

function checkAutolinking(platform: PhonePlatform) {
  const linkedPackages = listLinkedPackages(platform);
  const nativePackages = Object.keys(dependencies).filter(name => hasNativeCode(name, platform));
  const unlinkedPackages = nativePackages.filter(name => !linkedPackages.includes(name));
  if (unlinkedPackages.length > 0) {
    throw new Error(`Autolinking for ${platform} omits ${unlinkedPackages.join(', ')}`);
  }
  console.log(`${platform}: ${nativePackages.length} native libraries linked`);
}

function runCodegen(platform: PhonePlatform) {
  const outputPath = `${OUTPUT_DIRECTORY}/${platform}/codegen`;
  runCommand('react-native', ['codegen', `--platform=${platform}`, `--outputPath=${outputPath}`]);
  console.log(`${platform}: ${outputPath}`);
}

function buildBundle(platform: PhonePlatform) {
  const directory = `${OUTPUT_DIRECTORY}/${platform}`;
  const bundlePath = `${directory}/main.jsbundle`;
  const bytecodePath = `${directory}/main.hbc`;
  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in the Gradle and Xcode builds: Hermes bytecode gains nothing from minification.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${directory}`,
  ]);
  const sourceMap: {sources: string[]} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  checkReleaseSources(platform, sourceMap.sources);
  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${bytecodePath} (${megabytes} MB)`);
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
for (const platform of PLATFORMS) {
  mkdirSync(`${OUTPUT_DIRECTORY}/${platform}`, {recursive: true});
  checkAutolinking(platform);
  runCodegen(platform);
  buildBundle(platform);
}

import path from 'node:path';
import { Command, InvalidArgumentError, Option } from 'commander';
import pLimit from 'p-limit';
import {
  buildBundle,
  fetchBundle,
  isMetroRunning,
  PROJECT_DIRECTORY,
} from '../preview/bundles.js';
import { launchChromium } from '../preview/launchChromium.js';
import { startPreviewServer } from '../preview/server.js';
import { writeContactSheets } from './contactSheets.js';
import { loadScenes } from './discovery.js';
import { renderScene } from './renderScene.js';
import { listVariants, VIEWPORTS } from './variants.js';

const ENTRY_FILE = 'dev/screenshots/index.web.js';
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
const CONCURRENT_SCENE_COUNT = 2;

function parseScale(text) {
  const scale = Number(text);
  if (!(scale >= 0.5 && scale <= 4)) {
    throw new InvalidArgumentError('Expected a number from 0.5 to 4.');
  }
  return scale;
}

function createListOption(name, choices, defaults = choices) {
  return new Option(`--${name} <names...>`).choices(choices).default(defaults);
}

async function loadBundle() {
  return (await isMetroRunning())
    ? fetchBundle(ENTRY_FILE, { isProduction: true })
    : buildBundle(ENTRY_FILE);
}

function reportScene(scene, { shots, errors }) {
  console.log(`${errors.length ? 'FAIL' : 'ok'} ${scene.name}`);
  for (const error of errors) {
    console.error(error.stack);
    process.exitCode = 1;
  }
  return shots;
}

async function takeScreenshots(options) {
  const scenes = (await loadScenes(new RegExp(options.file))).filter(scene =>
    new RegExp(options.scene).test(scene.name),
  );
  if (scenes.length === 0) {
    throw new Error('No scene matches --scene and --file');
  }
  const code = await loadBundle();
  const browser = await launchChromium();
  const server = await startPreviewServer({
    bundles: { 'app.js': async () => code },
  });
  try {
    const renderOptions = {
      url: server.url,
      variants: listVariants(options),
      fontScale: options.fontScale,
      pixelRatio: options.pixelRatio,
      outputDirectory: OUTPUT_DIRECTORY,
    };
    const shotsByScene = await pLimit(CONCURRENT_SCENE_COUNT).map(
      scenes,
      async scene =>
        reportScene(scene, await renderScene(browser, scene, renderOptions)),
    );
    const shots = shotsByScene.flat();
    const sheets = await writeContactSheets(browser, shots, OUTPUT_DIRECTORY);
    console.log(`${shots.length} screenshots in ${OUTPUT_DIRECTORY}`);
    console.log(['Contact sheets:', ...sheets].join('\n'));
  } finally {
    await browser.close();
    server.close();
  }
}

const program = new Command('npm run screenshots --')
  .description('Render each screen in each state into screenshots/')
  .option('--scene <pattern>', 'only scenes whose name matches')
  .option('--file <pattern>', 'only scene files whose name matches')
  .addOption(
    createListOption('size', Object.keys(VIEWPORTS), [
      'small',
      'phone',
      'tablet',
    ]),
  )
  .addOption(createListOption('scheme', ['light', 'dark']))
  .addOption(createListOption('language', ['en', 'es', 'fr'], ['en']))
  .option('--font-scale <number>', 'the text size setting', parseScale, 1)
  .option('--pixel-ratio <number>', 'pixels per point', parseScale, 1)
  .action(takeScreenshots);

program.parseAsync().catch(error => program.error(error.message));

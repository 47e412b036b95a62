import path from 'node:path';
import { BASE_VARIANT, formatVariant, VIEWPORTS } from './variants.js';
import { waitUntilSettled } from './waitUntilSettled.js';

const START_TIME = '2026-03-12T09:42:00Z';
const ACTION_TIMEOUT_MS = 15000;

/** Forwards `app.method(...args)` to the page's SceneDriver. */
function createAppProxy(page) {
  const callDriver = async ([methodName, args]) =>
    (await window.sceneDriver)[methodName](...args);
  return new Proxy(
    {},
    {
      get:
        (target, methodName) =>
        (...args) =>
          page.evaluate(callDriver, [methodName, args]),
    },
  );
}

/**
 * Drives `scene` once in a new browser profile, and takes each capture in every
 * variant. Returns the `shots`, and the `errors` of the scene and of the page.
 */
export async function renderScene(browser, scene, options) {
  const { url, variants, fontScale, pixelRatio, outputDirectory } = options;
  const page = await browser.newPage({
    viewport: VIEWPORTS[BASE_VARIANT.size],
    deviceScaleFactor: pixelRatio,
    locale: 'en-GB',
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
  });
  const app = createAppProxy(page);
  const shots = [];
  const errors = [];
  let currentLanguage = BASE_VARIANT.language;

  async function applyVariant({ size, scheme, language }) {
    await page.setViewportSize(VIEWPORTS[size]);
    await page.emulateMedia({ colorScheme: scheme });
    if (language !== currentLanguage) {
      await app.setLanguage(language);
      currentLanguage = language;
    }
    await waitUntilSettled(page);
  }

  async function takeShot(name, variant) {
    const variantName = formatVariant(variant, fontScale);
    const filePath = path.join(outputDirectory, variantName, `${name}.png`);
    await page.screenshot({ path: filePath, animations: 'disabled' });
    shots.push({ name, variantName, filePath, ...VIEWPORTS[variant.size] });
  }

  async function captureVariants(name) {
    await waitUntilSettled(page);
    for (const variant of variants) {
      await applyVariant(variant);
      await takeShot(name, variant);
    }
  }

  async function capture(stateName) {
    await captureVariants(`${scene.name}-${stateName}`);
    await applyVariant(BASE_VARIANT);
  }

  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', error => errors.push(error));
  try {
    await page.clock.setSystemTime(START_TIME);
    await page.goto(`${url}/app`);
    await app.setDevice({ fontScale });
    await scene.drive({ app, page, capture });
    if (shots.length === 0) {
      await captureVariants(scene.name);
    }
  } catch (error) {
    errors.push(error);
    await takeShot(`${scene.name}-FAILED`, BASE_VARIANT);
  }
  await page.close();
  return { shots, errors };
}

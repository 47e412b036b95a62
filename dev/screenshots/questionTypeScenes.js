import { chooseFile } from '../preview/chooseFile.js';
import { createSamplePhoto } from '../preview/samplePhoto.js';
import {
  captureEmptyAndError,
  chooseOption,
  closeSheet,
  openInterview,
  pressContinue,
} from './interviewActions.js';
import { buildQuestion, INPUTS } from './interviewFixtures.js';
import { pressButton } from './pageActions.js';

const openTypes = (scene, ...types) =>
  openInterview(
    scene,
    types.map(type => buildQuestion(type)),
  );

export const scenes = {
  async 'question-choice'(scene) {
    const { app, page, capture } = scene;
    await openTypes(scene, 'single', 'multi', 'scale');
    await captureEmptyAndError(scene, 'single');
    await chooseOption(page, 'Other');
    await pressContinue(scene);
    await capture('single-other-error');
    await chooseOption(page, 'Public tap');
    await capture('single-answered');
    await pressContinue(scene);

    await captureEmptyAndError(scene, 'multi');
    await app.dispatch('changeInput', 'multi', {
      value: ['o0', 'other'],
      otherText: 'Left in the sun',
    });
    await capture('multi-answered');
    await pressContinue(scene);

    await captureEmptyAndError(scene, 'scale');
    await chooseOption(page, '4');
    await capture('scale-answered');
  },

  async 'question-grid'(scene) {
    const { page, capture } = scene;
    await openTypes(scene, 'matrix', 'ranking');
    await capture('matrix-empty');
    await chooseOption(page, 'The tap ran dry: Rarely');
    await chooseOption(page, 'The water looked cloudy: Never');
    await chooseOption(page, 'The queue took over 30 minutes: Often');
    await pressContinue(scene);
    await capture('matrix-error');
    await chooseOption(page, 'The price went up: Never');
    await capture('matrix-answered');
    await pressContinue(scene);

    await captureEmptyAndError(scene, 'ranking');
    await pressButton(page, 'Move Cleaner water up');
    await capture('ranking-answered');
  },

  async 'question-field'(scene) {
    const { app, page, capture } = scene;
    await openTypes(scene, 'text', 'number', 'date');
    await captureEmptyAndError(scene, 'text');
    await page.getByRole('textbox').fill('The house by the school. '.repeat(3));
    await pressContinue(scene);
    await capture('text-too-long');
    await page.getByRole('textbox').fill('House 14');
    await capture('text-answered');
    await pressContinue(scene);

    await capture('number-empty');
    await page.getByRole('textbox').fill('1200000');
    await pressContinue(scene);
    await capture('number-error');
    await page.getByRole('textbox').fill('50.000');
    await capture('number-ambiguous');
    await chooseOption(page, '50000');
    await capture('number-answered');
    await pressContinue(scene);

    await captureEmptyAndError(scene, 'date');
    await app.dispatch('changeInput', 'date', INPUTS.date);
    await capture('date-answered');
    await pressButton(page, 'Clear answer');
    await capture('date-cleared');
  },

  async 'question-cascade'(scene) {
    const { page, capture } = scene;
    await openTypes(scene, 'cascade', 'text');
    await capture('empty');
    await pressButton(page, 'Province: Choose');
    await chooseOption(page, 'Jawa Barat');
    await pressContinue(scene);
    await capture('error');
    await pressButton(page, 'Regency: Choose');
    await page.getByRole('searchbox').fill('zzz');
    await capture('no-matches');
    await page.getByRole('searchbox').fill('ban');
    await capture('search');
    await chooseOption(page, 'Kota Bandung');
    await pressButton(page, 'Village: Choose');
    await chooseOption(page, 'Cibiru');
    await pressButton(page, 'Village: Cibiru');
    await capture('equal-labels');
    await closeSheet(page);
    await capture('answered');
  },

  async 'question-photo'(scene) {
    const { app, page, capture } = scene;
    await openTypes(scene, 'photo', 'text');
    await captureEmptyAndError(scene, 'plain');
    await app.setDevice({ cameraPermission: 'blocked' });
    await pressButton(page, 'Take photo');
    await capture('camera-denied');

    await chooseFile(
      page.getByRole('button', { name: 'From gallery' }),
      await createSamplePhoto(page, { width: 1600, height: 1200 }),
    );
    await page.getByRole('img', { name: 'Attached photo' }).first().waitFor();
    await capture('answered');
    await pressButton(page, 'Remove photo');
    await capture('remove');
  },

  async 'question-storage'(scene) {
    const { app, capture } = scene;
    await app.setDevice({ freeMegabytes: 180 });
    await openInterview(scene, [
      buildQuestion('photo', { required: false }),
      buildQuestion('photo', { id: 'tap', label: 'Take a photo of the tap.' }),
    ]);
    await capture('low');
    await app.setDevice({ freeMegabytes: 30 });
    await pressContinue(scene);
    await capture('full');
  },

  async 'question-file'(scene) {
    const { page, capture } = scene;
    const chooseButton = page.getByRole('button', { name: 'Choose file' });
    await openTypes(scene, 'file', 'text');
    await capture('empty');
    await chooseFile(chooseButton, {
      name: 'backup.zip',
      mimeType: 'application/zip',
      buffer: Buffer.alloc(1000),
    });
    await page.getByRole('alert').waitFor();
    await capture('error');
    await chooseFile(chooseButton, {
      name: 'Water bill February 2026 (House 14, Cibiru).pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.alloc(340_000),
    });
    await page.getByRole('button', { name: 'Replace file' }).waitFor();
    await capture('answered');

    // An unanswered file chooser keeps the question busy.
    await Promise.all([
      page.waitForEvent('filechooser'),
      pressButton(page, 'Replace file'),
    ]);
    await capture('busy');
  },
};

import { screen } from '@testing-library/react-native';
import { darkColors } from '../../src/theme/colors.js';
import { waitForever } from '../support/promises.js';
import { conductInterview, leaveDraft } from '../support/interviews.js';
import {
  hasHeading,
  listButtonNames,
  pressButton,
} from '../support/pages/actions.js';
import { SettingsPage } from '../support/pages/SettingsPage.js';
import { SignInPage } from '../support/pages/SignInPage.js';
import { SurveyListPage } from '../support/pages/SurveyListPage.js';
import { renderApp } from '../support/renderApp.js';
import {
  createSignedInPhone,
  createSignedOutPhone,
  EMAIL,
  PASSWORD,
} from '../support/scenario.js';

test('acceptance 1: a fresh install shows only sign-in, with no sign-up', async () => {
  const { phone } = await createSignedOutPhone();

  await renderApp(phone);

  expect(SignInPage.isShown()).toBe(true);
  expect(listButtonNames()).toEqual(['Show password', 'Sign in']);
  expect(screen.queryByRole('link')).toBeNull();
});

test('acceptance 2: a refresh lists only the surveys of the own workspace', async () => {
  const { phone, office, publishSurvey } = await createSignedInPhone({
    questions: null,
  });
  await renderApp(phone);
  expect(screen.getByText('No surveys assigned yet.')).toBeOnTheScreen();
  await office.createWorkspace({ id: 'hillside', name: 'Hillside' });
  await publishSurvey({ id: 'clinic', title: 'Clinic exit' });
  await publishSurvey({ id: 'market', title: 'Market prices' });
  await publishSurvey({ id: 'other', title: 'Other', workspaceId: 'hillside' });

  await SurveyListPage.refresh();

  expect(SurveyListPage.listSurveyTitles()).toEqual([
    'Clinic exit',
    'Market prices',
  ]);
});

test('acceptance 12: an unsynced response blocks sign-out until it syncs', async () => {
  const { phone, listResponses } = await createSignedInPhone();
  phone.failRequests('writeResponse');
  await conductInterview(phone);
  await renderApp(phone);
  await SurveyListPage.openSettings();

  await SettingsPage.startSignOut();
  expect(hasHeading('Sync before you sign out')).toBe(true);
  expect(listButtonNames()).not.toContain('Yes, sign out');

  phone.clearFaults();
  await pressButton('Sync now');
  await SettingsPage.confirmSignOut();

  expect(await listResponses()).toHaveLength(1);
  expect(SignInPage.isShown()).toBe(true);
});

describe('sign-in', () => {
  test('leads through the permissions screen, without a prompt, to the surveys', async () => {
    const { phone } = await createSignedOutPhone();
    await renderApp(phone);

    await SignInPage.signIn(` ${EMAIL} `, PASSWORD);
    await pressButton('Continue');

    expect(SurveyListPage.listSurveyTitles()).toEqual(['Household water use']);
    expect(phone.devices.permissions.promptedNames).toEqual([]);
  });

  test('names the empty fields and sends no request', async () => {
    const { phone } = await createSignedOutPhone();
    await renderApp(phone);

    await pressButton('Sign in');

    expect(screen.getByText('Enter your email.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
    expect(phone.listRequests('signIn')).toEqual([]);
  });

  test.each([
    ['wrong-credentials', 'Wrong email or password.'],
    ['account-disabled', /^This account is disabled/],
    ['too-many-attempts', /^Too many attempts/],
    ['no-workspace', /^This account is not in a workspace/],
    ['network', 'Connection needed for first sign-in.'],
    ['timeout', 'Connection needed for first sign-in.'],
    ['unknown', 'Sign-in did not work. Try again.'],
  ])('explains %s and keeps the typed text', async (code, message) => {
    const { phone } = await createSignedOutPhone();
    phone.failRequests('signIn', code);
    await renderApp(phone);

    await SignInPage.signIn(EMAIL, PASSWORD);

    expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
  });

  test('a cold start shows the stored surveys while every request hangs', async () => {
    const { phone } = await createSignedInPhone();
    phone.interceptRequest = waitForever;
    await phone.restart();

    await renderApp(phone);

    expect(SurveyListPage.listSurveyTitles()).toEqual(['Household water use']);
  });

  test('"Sign in again" uploads what a changed password held back', async () => {
    const { phone, backend, office, userId, listResponses } =
      await createSignedInPhone();
    await office.setPassword(userId, 'second-password');
    backend.expireTokens();
    await conductInterview(phone);
    await renderApp(phone);

    await pressButton('Sign in again');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
    expect(screen.getByLabelText('Email')).toHaveProp('readOnly', true);
    await SignInPage.submitPassword('second-password');

    expect(await listResponses()).toHaveLength(1);
    expect(SurveyListPage.isShown()).toBe(true);
    expect(screen.queryByText('Uploads are waiting')).toBeNull();
  });
});

test.each([
  ['Try again', SurveyListPage],
  ['Sign in', SignInPage],
])('"%s" leads out of a failed startup', async (buttonName, expectedPage) => {
  const { phone } = await createSignedInPhone();
  jest
    .spyOn(phone.devices.keychain, 'getItem')
    .mockRejectedValue(new Error('The keystore is unavailable'));
  await phone.restart();
  await renderApp(phone);
  expect(hasHeading('Doorstep could not open')).toBe(true);
  phone.devices.keychain.getItem.mockRestore();

  await pressButton(buttonName);

  expect(expectedPage.isShown()).toBe(true);
});

describe('Settings', () => {
  async function openSettings(phone) {
    await renderApp(phone);
    await SurveyListPage.openSettings();
  }

  test('the sign-out confirmation warns of drafts and of being offline', async () => {
    const { phone } = await createSignedInPhone();
    await leaveDraft(phone);
    await phone.setOnline(false);
    await openSettings(phone);

    await SettingsPage.startSignOut();

    expect(screen.getByText(/^1 draft has not been sent/)).toBeOnTheScreen();
    expect(screen.getByText(/again needs a connection/)).toBeOnTheScreen();
  });

  test('a permission that was never asked prompts, and a blocked one opens the phone settings', async () => {
    const { phone } = await createSignedInPhone({
      permissions: { notifications: 'blocked' },
    });
    await openSettings(phone);

    await SettingsPage.openRow('Location');
    await SettingsPage.openRow('Notifications');

    const { promptedNames, openedSettingsNames } = phone.devices.permissions;
    expect(promptedNames).toEqual(['location']);
    expect(openedSettingsNames).toEqual(['notifications']);
    expect(listButtonNames()).toContain('Location, Allowed');
  });

  test('choosing a language translates the screen at once', async () => {
    const { phone } = await createSignedInPhone();
    await openSettings(phone);

    await SettingsPage.choosePreference('Language', 'Français');

    expect(hasHeading('Réglages')).toBe(true);
  });

  test('choosing the dark appearance changes the colors', async () => {
    const { phone } = await createSignedInPhone();
    await openSettings(phone);

    await SettingsPage.choosePreference('Appearance', 'Dark');

    expect(screen.getByText(EMAIL)).toHaveStyle({ color: darkColors.text });
  });

  test('clearing synced interviews asks first', async () => {
    const { phone } = await createSignedInPhone();
    await conductInterview(phone);
    await openSettings(phone);
    await SettingsPage.openRow('Storage');

    await pressButton('Clear synced interviews');
    expect(hasHeading('Clear 1 synced interview?')).toBe(true);
    await pressButton('Clear');

    expect(screen.getByText('0 on this phone')).toBeOnTheScreen();
  });
});

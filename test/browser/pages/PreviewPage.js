import { AppPage } from './AppPage.js';

const ACTION_TIMEOUT_MS = 30000;

/** The preview: the app's frame and the panel beside it. */
export class PreviewPage {
  /** Opens the preview in a new browser profile. */
  static async open(browser, url) {
    const page = await browser.newPage({
      viewport: { width: 1440, height: 910 },
      locale: 'en-US',
      reducedMotion: 'reduce',
    });
    const preview = new PreviewPage(page);
    await page.goto(url);
    return preview;
  }

  constructor(page) {
    this.page = page;
    this.app = new AppPage(page.frameLocator('iframe'));
    this.pageErrors = [];
    page.on('pageerror', error => this.pageErrors.push(error.stack));
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  }

  setAirplaneMode(isOn) {
    return this.page.getByLabel('Airplane mode').setChecked(isOn);
  }

  reload() {
    return this.page.reload();
  }

  close() {
    return this.page.close();
  }
}

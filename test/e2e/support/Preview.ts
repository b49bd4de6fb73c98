import path from 'node:path';
import type { Browser, Page } from 'playwright-core';

import type { ProjectDocument } from '../../../src/domain/model/document';
import { createStoredBackend } from '../../support/storedBackend';

const PREVIEW_DIRECTORY = path.join(__dirname, '../../../dev/dist');
/** Requests to this origin are answered from `PREVIEW_DIRECTORY`, so no server runs. */
const PREVIEW_ORIGIN = 'http://localhost';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

export interface PreviewOptions {
  readonly documents?: readonly ProjectDocument[];
  readonly width?: number;
  readonly height?: number;
  readonly fontScale?: number;
}

async function getStorageEntries(documents: readonly ProjectDocument[]) {
  const backend = await createStoredBackend(documents);
  return [...backend.values].map(([name, value]) => ({ name, value }));
}

/** The exported browser preview, in a phone-sized touch page. */
export class Preview {
  /** Warnings, errors and uncaught exceptions. */
  readonly loggedProblems: string[] = [];

  private constructor(readonly page: Page) {
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) this.loggedProblems.push(message.text());
    });
    page.on('pageerror', (error) => this.loggedProblems.push(String(error)));
  }

  static async open(
    browser: Browser,
    { documents = [], width = 390, height = 844, fontScale = 1 }: PreviewOptions = {},
  ) {
    const context = await browser.newContext({
      viewport: { width, height },
      deviceScaleFactor: 2,
      hasTouch: true,
      isMobile: true,
      storageState: {
        cookies: [],
        origins: [{ origin: PREVIEW_ORIGIN, localStorage: await getStorageEntries(documents) }],
      },
    });
    await context.route(`${PREVIEW_ORIGIN}/**`, (route) => {
      const { pathname } = new URL(route.request().url());
      if (pathname === '/favicon.ico') return route.fulfill({ status: 204 });
      return route.fulfill({
        path: path.join(PREVIEW_DIRECTORY, pathname === '/' ? 'index.html' : pathname),
      });
    });
    const preview = new Preview(await context.newPage());
    await preview.page.goto(`${PREVIEW_ORIGIN}/?fontScale=${fontScale}`);
    return preview;
  }

  getControl(role: Role, name: Name) {
    return this.page.getByRole(role, { name, exact: true }).first();
  }

  tapControl(role: Role, name: Name) {
    return this.getControl(role, name).tap();
  }

  tapButton(name: Name) {
    return this.tapControl('button', name);
  }

  openTab(name: string) {
    return this.tapControl('tab', name);
  }

  enterText(label: Name, text: string) {
    return this.getControl('textbox', label).fill(text);
  }

  /** Opens the first project card. */
  openProject() {
    return this.tapButton(/, Edited /);
  }

  async importFile(name: string, content: string | Buffer) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tapButton('Import file');
    await (
      await chooser
    ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
  }

  /** Makes every later storage write throw. */
  failWrites() {
    return this.page.evaluate(
      'Storage.prototype.setItem = () => { throw new Error("Injected write failure"); }; undefined',
    );
  }

  close() {
    return this.page.context().close();
  }
}

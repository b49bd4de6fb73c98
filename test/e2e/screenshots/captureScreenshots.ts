import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';

import { launchChromium } from '../support/chromium';
import { Preview } from '../support/Preview';
import { applyFontScale, listControlProblems } from './accessibility';
import { HOMES, type HomeName } from './homes';
import type { Scene } from './Scene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');
const VIEWPORTS = [
  { name: '390', width: 390, height: 844, fontScale: 1 },
  { name: '320', width: 320, height: 640, fontScale: 1 },
  { name: '390-large-text', width: 390, height: 844, fontScale: 2 },
];
const ANIMATION_DURATION_MS = 450;

async function loadScenes(): Promise<Scene[]> {
  const modules = await Promise.all(
    readdirSync(SCENE_DIRECTORY).map((name) => import(path.join(SCENE_DIRECTORY, name))),
  );
  return modules.flatMap((module) => module.SCENES);
}

/** Returns the problems that the page logged. */
async function runScene(
  browser: Browser,
  scene: Scene,
  home: HomeName,
  viewport: (typeof VIEWPORTS)[number],
) {
  const documents = HOMES[home]().map((document) => scene.transformHome?.(document) ?? document);
  const preview = await Preview.open(browser, { documents, ...viewport });
  if (viewport.fontScale !== 1) await applyFontScale(preview.page, viewport.fontScale);
  async function capture(name: string) {
    await preview.page.waitForTimeout(ANIMATION_DURATION_MS);
    const problems = await listControlProblems(preview.page);
    preview.loggedProblems.push(...problems.map((problem) => `${name}: ${problem}`));
    await preview.page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${scene.name}-${name}-${home}-${viewport.name}.png`),
    });
  }
  await scene.run(preview, capture).catch((error) => preview.loggedProblems.push(String(error)));
  await preview.close();
  return preview.loggedProblems.map((problem) => `${scene.name}, ${home}, ${viewport.name}: ${problem}`);
}

async function captureScreenshots() {
  const { values } = parseArgs({
    options: { scene: { type: 'string' }, home: { type: 'string' }, width: { type: 'string' } },
  });
  const scenes = (await loadScenes()).filter(({ name }) => new RegExp(values.scene ?? '').test(name));
  const viewports = VIEWPORTS.filter(({ name }) => !values.width || name === values.width);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const browser = await launchChromium();
  for (const scene of scenes) {
    for (const home of scene.homes.filter((name) => !values.home || name === values.home)) {
      const problems = (
        await Promise.all(viewports.map((viewport) => runScene(browser, scene, home, viewport)))
      ).flat();
      for (const problem of problems) console.error(problem);
      if (problems.length > 0) process.exitCode = 1;
    }
  }
  await browser.close();
}

captureScreenshots();

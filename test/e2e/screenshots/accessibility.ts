import type { Page } from 'playwright-core';

import { MIN_TOUCH_SIZE } from '../../../src/ui/theme/metrics';

// The page scripts are strings because tsx injects helpers into functions, which the page lacks.

/** Scales text as a phone does, up to each element's `maxFontSizeMultiplier`. The browser ignores that prop. */
export function applyFontScale(page: Page, fontScale: number) {
  return page.evaluate(`{
    const scaledElements = new WeakSet();
    function getMaxMultiplier(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      for (let fiber = element[fiberKey]?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
        if (fiber.memoizedProps?.allowFontScaling === false) return 1;
        if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
      }
      return Infinity;
    }
    function scaleNewText() {
      for (const element of document.querySelectorAll('[dir=auto]')) {
        if (scaledElements.has(element)) continue;
        scaledElements.add(element);
        const scale = Math.min(${fontScale}, getMaxMultiplier(element));
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.style.fontSize = parseFloat(fontSize) * scale + 'px';
        if (lineHeight !== 'normal') element.style.lineHeight = parseFloat(lineHeight) * scale + 'px';
      }
    }
    new MutationObserver(scaleNewText).observe(document.body, { childList: true, subtree: true });
    scaleNewText();
  }`);
}

/** Lists the visible controls that have no name or are smaller than the minimum touch size. */
export function listControlProblems(page: Page) {
  return page.evaluate<string[]>(`
    [...document.querySelectorAll('[role=button], [role=radio], [role=checkbox], [role=tab], input, textarea')]
      .filter((control) => control.offsetParent && !control.closest('[aria-hidden=true]'))
      .flatMap((control) => {
        const name = control.getAttribute('aria-label') || control.textContent;
        const { offsetWidth, offsetHeight } = control;
        if (!name) return 'a control has no name';
        // Both halves of a slot open the same menu, so together they are one target.
        const targetHeight = control.dataset.testid === 'half-slot' ? 2 * offsetHeight : offsetHeight;
        const isTooSmall = Math.min(offsetWidth, targetHeight) < ${MIN_TOUCH_SIZE};
        return isTooSmall ? '"' + name + '" measures ' + offsetWidth + ' by ' + offsetHeight : [];
      })
  `);
}

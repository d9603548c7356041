import type { Page } from '@playwright/test';
import { CONTROL_SELECTOR, NOT_HIDDEN_SELECTOR } from './appDriver';

/** Lists what is too small to tap, unlabeled, off screen, cut off or broken inside a word. */
export function findLayoutProblems(page: Page) {
  return page.evaluate(
    ([controlSelector, notHiddenSelector]) => {
      const problems: string[] = [];
      const describe = (element: Element) =>
        element.getAttribute('aria-label') ?? element.textContent;
      const findExposed = (selector: string) =>
        [...document.querySelectorAll<HTMLElement>(`:is(${selector})${notHiddenSelector}`)].filter(
          element => element.checkVisibility(),
        );
      const scrollsSideways = (element: Element | null): boolean =>
        !!element &&
        (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

      for (const control of findExposed(`${controlSelector}, input, textarea`)) {
        const { width, height } = control.getBoundingClientRect();
        if (Math.min(width, height) < 47.5) {
          problems.push(`touch target of ${width} x ${height}: ${describe(control)}`);
        }
        if (!/\w/.test(describe(control) ?? '')) {
          problems.push(`control without a label: ${control.outerHTML.slice(0, 100)}`);
        }
      }

      for (const element of findExposed(`${controlSelector}, input, textarea, [dir=auto]`)) {
        const { left, right } = element.getBoundingClientRect();
        if ((left < -1 || right > innerWidth + 1) && !scrollsSideways(element)) {
          problems.push(`horizontal overflow: ${describe(element)}`);
        }
      }

      for (const element of findExposed('[dir=auto]:not(input, textarea)')) {
        // A header's second line is the only text that may end in an ellipsis.
        if (
          element.scrollWidth > element.clientWidth + 1 &&
          element.dataset.testid !== 'header-subtitle'
        ) {
          problems.push(`cut off: ${element.textContent}`);
        }
        const textNode = element.firstChild;
        for (const word of textNode instanceof Text
          ? textNode.data.matchAll(/\$[\d,.]+\d|\b[A-Za-z]{2,13}\b(?![@.]\w)(?<![@.]\w+)/g)
          : []) {
          const range = new Range();
          range.setStart(textNode!, word.index);
          range.setEnd(textNode!, word.index + word[0].length);
          if (new Set([...range.getClientRects()].map(rect => Math.round(rect.top))).size > 1) {
            problems.push(`line break inside "${word[0]}"`);
          }
        }
      }
      return [...new Set(problems)];
    },
    [CONTROL_SELECTOR, NOT_HIDDEN_SELECTOR],
  );
}

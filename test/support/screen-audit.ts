import type { Page } from "@playwright/test";

/** Returns the visible screen's unlabelled controls, untranslated keys and elements that overflow the window. */
export function auditScreen(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const CONTROLS =
      "input, textarea, button, a, [role=button], [role=link], [role=tab], [role=switch], [role=checkbox], [role=radio]";
    const UNTRANSLATED_TEXT = /^[a-z]+[A-Za-z]*(\.[a-z]\w*)+$|\{\{|\bundefined\b|\bNaN\b|\[object /;
    const DOMAIN_OR_FILE_NAME = /\.(gr|com|test|csv|xlsx|pdf|zip)$/;
    const problems = new Set<string>();

    const isVisible = (element: Element) =>
      element.checkVisibility({ visibilityProperty: true }) && !element.closest("[aria-hidden=true]");
    const isInHorizontalScroller = (element: Element | null): boolean =>
      element !== null &&
      (["auto", "scroll"].includes(getComputedStyle(element).overflowX) ||
        isInHorizontalScroller(element.parentElement));

    for (const control of [...document.querySelectorAll<HTMLElement>(CONTROLS)].filter(isVisible)) {
      const hasLabel =
        control.ariaLabel || control.hasAttribute("aria-labelledby") || /[\p{L}\d]/u.test(control.innerText);
      if (!hasLabel) problems.add(`No accessibility label: ${control.outerHTML.slice(0, 120)}`);
    }

    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const text = walker.currentNode.textContent?.trim() ?? "";
      const element = walker.currentNode.parentElement!;
      if (text === "" || !isVisible(element)) continue;
      if (UNTRANSLATED_TEXT.test(text) && !DOMAIN_OR_FILE_NAME.test(text)) problems.add(`Untranslated text: ${text}`);
      // An inline span inside truncated text keeps its full width, so only its block is measured.
      const isInline = getComputedStyle(element).display === "inline";
      const { left, right } = (isInline ? element.parentElement! : element).getBoundingClientRect();
      if ((right > innerWidth + 1 || left < -1) && !isInHorizontalScroller(element)) {
        problems.add(`Horizontal overflow: ${text.slice(0, 60)}`);
      }
    }
    return [...problems];
  });
}

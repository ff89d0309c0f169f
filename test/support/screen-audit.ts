import type { Page } from "@playwright/test";

/**
 * Returns the visible screen's unlabelled controls, untranslated keys, elements that overflow the window, words that
 * break across lines, and titles, control labels and amounts that are cut off.
 */
export function auditScreen(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const CONTROLS =
      "input, textarea, button, a, [role=button], [role=link], [role=tab], [role=switch], [role=checkbox], [role=radio]";
    const UNTRANSLATED_TEXT = /^[a-z]+[A-Za-z]*(\.[a-z]\w*)+$|\{\{|\bundefined\b|\bNaN\b|\[object /;
    const DOMAIN_OR_FILE_NAME = /\.(gr|com|test|csv|xlsx|pdf|zip)$/;
    const AMOUNT = /^[−+]?[\d.]+,\d\d(\s€)?$/;
    const GREEK_WORD = /\p{Script=Greek}{2,}/gu;
    // Longer text is a user's own, such as a company's name, and may end in an ellipsis.
    const MAX_LABEL_LENGTH = 32;
    const problems = new Set<string>();

    const isVisible = (element: Element) =>
      element.checkVisibility({ visibilityProperty: true }) && !element.closest("[aria-hidden=true]");
    const isInHorizontalScroller = (element: Element | null): boolean =>
      element !== null &&
      (["auto", "scroll"].includes(getComputedStyle(element).overflowX) ||
        isInHorizontalScroller(element.parentElement));

    const isCutOff = (block: Element) =>
      getComputedStyle(block).overflowX !== "visible" &&
      (block.scrollWidth > block.clientWidth || block.scrollHeight > block.clientHeight + 2);
    const mustBeWhole = (block: Element, text: string) => {
      const isLabel = block.role === "heading" || block.closest(CONTROLS)?.ariaLabel === text;
      return AMOUNT.test(text) || (isLabel && text.length <= MAX_LABEL_LENGTH);
    };
    const findBrokenWord = (node: Node) =>
      [...node.textContent!.matchAll(GREEK_WORD)].find(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
      })?.[0];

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
      const block = getComputedStyle(element).display === "inline" ? element.parentElement! : element;
      const { left, right } = block.getBoundingClientRect();
      if ((right > innerWidth + 1 || left < -1) && !isInHorizontalScroller(element)) {
        problems.add(`Horizontal overflow: ${text.slice(0, 60)}`);
      }
      if (mustBeWhole(block, text) && isCutOff(block)) problems.add(`Text is cut off: ${text}`);
      const brokenWord = !isCutOff(block) && findBrokenWord(walker.currentNode);
      if (brokenWord) problems.add(`Word breaks across lines: ${brokenWord}`);
    }
    return [...problems];
  });
}

import type { Page } from '@playwright/test';

/** The visible words and amounts that continue on the next line without a hyphen. */
export function listBrokenWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const brokenWords = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      if (node.parentElement.closest('[aria-hidden="true"]')) continue;
      for (const { 0: word, index } of node.textContent.matchAll(/[\p{L}\p{Sc}\d.,’\u00A0]+/gu)) {
        const range = document.createRange();
        // The first character also has a box for the hyphen at the end of the previous line.
        range.setStart(node, index + 1);
        range.setEnd(node, index + word.length);
        const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
        if (word.length > 1 && lineTops.size > 1) brokenWords.push(word);
      }
    }
    return brokenWords;
  });
}

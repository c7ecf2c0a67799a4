const MIN_TARGET_SIZE = 48;
const TARGET_SELECTOR =
  'a[href], button, input, select, textarea, [role=button], [role=checkbox], [role=radio]';

/** Describes each visible control on `page` that is under `MIN_TARGET_SIZE` in either dimension. */
export function listSmallTargets(page) {
  return page.locator(TARGET_SELECTOR).evaluateAll(
    (elements, minSize) =>
      elements
        .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
        .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
        .map(
          (element) =>
            `${element.ariaLabel ?? element.textContent}: ${element.offsetWidth} × ${element.offsetHeight}`,
        ),
    MIN_TARGET_SIZE,
  );
}

/** Returns the text of each element on `page` that extends sideways beyond its parent. */
export function listOverflowingElements(page) {
  return page.locator('#root *:not(svg *)').evaluateAll((elements) =>
    elements
      .filter((element) => element.checkVisibility() && getComputedStyle(element).position !== 'absolute')
      .filter((element) => {
        const box = element.getBoundingClientRect();
        const parentBox = element.parentElement.getBoundingClientRect();
        // A parent with `display: contents` has no box. The tolerance allows for rounding.
        return parentBox.width > 0 && (box.left < parentBox.left - 1 || box.right > parentBox.right + 1);
      })
      .filter((element) => getComputedStyle(element).display !== 'inline')
      .map((element) => element.textContent || element.outerHTML.slice(0, 100)),
  );
}

/** Returns each word in the elements of `locator` that is broken across lines. */
export function listBrokenWords(locator) {
  return locator.evaluateAll((elements) => {
    const textNodes = elements
      .flatMap((element) => [...element.querySelectorAll('*')])
      .flatMap((element) => [...element.childNodes])
      .filter((node) => node.nodeType === Node.TEXT_NODE);
    return textNodes.flatMap((node) =>
      [...node.data.matchAll(/[\p{L}\p{M}]+/gu)]
        .filter((match) => {
          const range = new Range();
          range.setStart(node, match.index);
          range.setEnd(node, match.index + match[0].length);
          const boxes = [...range.getClientRects()].filter((box) => box.width > 0);
          return boxes.some((box) => box.top !== boxes[0].top);
        })
        .map(([word]) => word),
    );
  });
}

import { Dimensions, type TextProps } from 'react-native';

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
  stateNode: unknown;
}

/** react-native-web drops a text's scaling props, so they are read from its React fibers. */
function findMaxFontScale(element: HTMLElement): number {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
  let fiber = fiberKey ? (Reflect.get(element, fiberKey) as Fiber).return : null;
  for (; fiber && !(fiber.stateNode instanceof Element); fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Emulates a phone's text size setting, which a browser lacks: `fontScale` and the text sizes. */
export function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });

  const scaledElements = new WeakSet<HTMLElement>();
  new MutationObserver(() => {
    // All sizes are read before any is set, because a nested text inherits from its parent.
    const texts = Array.from(document.querySelectorAll<HTMLElement>(TEXT_SELECTOR))
      .filter((element) => !scaledElements.has(element))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
      });
    for (const { element, fontSize, lineHeight } of texts) {
      const scale = Math.min(fontScale, findMaxFontScale(element));
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      scaledElements.add(element);
    }
  }).observe(document.body, { childList: true, subtree: true });
}

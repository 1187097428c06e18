import { Dimensions, type TextProps } from 'react-native';

/** The elements that react-native-web renders for an outermost `Text` and for a `TextInput`. */
const TEXT_SELECTOR = '[dir="auto"]';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
  stateNode: unknown;
}

/** Scales text as a phone's text size setting does, which react-native-web does not implement. */
export function simulateFontScale(fontScale: number): void {
  const setWindowFontScale = (): unknown => Object.assign(Dimensions.get('window'), { fontScale });
  setWindowFontScale();
  Dimensions.addEventListener('change', setWindowFontScale);

  const scaledFontSizes = new WeakMap<HTMLElement, string>();
  function scaleNewText(): void {
    const measurements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)]
      .filter((element) => scaledFontSizes.get(element) !== element.style.fontSize)
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
      });
    for (const { element, fontSize, lineHeight } of measurements) {
      const multiplier = Math.min(fontScale, getMaxMultiplier(element));
      element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
      if (lineHeight !== 'normal')
        element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
      scaledFontSizes.set(element, element.style.fontSize);
    }
  }
  new MutationObserver(scaleNewText).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['style'],
  });
}

/** The scaling props do not reach the DOM, so this reads them from the fibers that own `element`. */
function getMaxMultiplier(element: HTMLElement): number {
  const hostFiber: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1];
  let fiber = hostFiber?.return;
  while (fiber && !(fiber.stateNode instanceof Element)) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
    fiber = fiber.return;
  }
  return Infinity;
}

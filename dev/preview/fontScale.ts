// Stands in for the phone's text size setting, which react-native-web ignores.
import { Dimensions, type TextProps } from "react-native";

declare global {
  interface Window {
    /** Scales the app's text as a phone does. 2 is 200%. */
    setFontScale?: (fontScale: number) => void;
  }
}

/** The part of React's tree from which a text's props are read. */
interface Fiber {
  memoizedProps: TextProps | null;
  stateNode: unknown;
  return: Fiber | null;
}

const overridesByElement = new Map<Element, Animation>();
let currentScale = 1;

/** Returns the limit that the `Text` or `TextInput` of `element` sets, or 1 if it does not scale. */
function getMaxMultiplier(element: Element): number {
  const fiber: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith("__reactFiber"),
  )?.[1];

  for (
    let owner = fiber?.return;
    owner && !(owner.stateNode instanceof Element);
    owner = owner.return
  ) {
    const { allowFontScaling, maxFontSizeMultiplier } =
      owner.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return 1;
}

/** Each size is set by a finished animation, which leaves the styles that React manages alone. */
function scaleNewTexts(): void {
  const newTexts = [
    ...document.querySelectorAll("[dir=auto], span, input, textarea"),
  ]
    .filter(
      (element) =>
        !overridesByElement.has(element) && getMaxMultiplier(element) > 1,
    )
    .map((element) => {
      const multiplier = Math.min(currentScale, getMaxMultiplier(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scaleLength = (length: string): string =>
        length.replace(/[\d.]+/, (pixels) =>
          String(Number(pixels) * multiplier),
        );
      return {
        element,
        size: {
          fontSize: scaleLength(fontSize),
          lineHeight: scaleLength(lineHeight),
        },
      };
    });

  for (const { element, size } of newTexts)
    overridesByElement.set(
      element,
      element.animate(size, { fill: "forwards" }),
    );
}

export function installFontScale(): void {
  const observer = new MutationObserver(scaleNewTexts);

  // This listener is the first, so those of the app receive the scale.
  Dimensions.addEventListener("change", (dimensions) => {
    dimensions.window.fontScale = currentScale;
  });

  window.setFontScale = (fontScale) => {
    if (fontScale === currentScale) return;
    currentScale = fontScale;
    observer.disconnect();
    overridesByElement.forEach((override) => override.cancel());
    overridesByElement.clear();
    window.visualViewport?.dispatchEvent(new Event("resize"));
    if (fontScale === 1) return;
    // React applies the resize in a microtask, and can choose other text styles.
    queueMicrotask(scaleNewTexts);
    observer.observe(document.body, { childList: true, subtree: true });
  };
}

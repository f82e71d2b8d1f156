/** The part of React's record of an element that leads to the props of its `<Text>`. */
interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Runs in the browser. Scales all text as a phone's text size setting does, including text that
 * renders later, and returns the function that restores it.
 */
export function scaleText(fontScale: number): () => void {
  const scaledElements = new Set<HTMLElement>();
  const styleSheet = new CSSStyleSheet();
  document.adoptedStyleSheets = [styleSheet];

  // react-native-web ignores both props and keeps them out of the DOM.
  function getMaxScale(element: HTMLElement): number {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber$"));
    let fiber = fiberEntry?.[1] as Fiber | null | undefined;
    for (; fiber; fiber = fiber.return) {
      const props = fiber.memoizedProps;
      if (props?.allowFontScaling === false) return 1;
      if (props?.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
    }
    return Infinity;
  }

  function scaleNewElements(): void {
    const elements = [...document.querySelectorAll<HTMLElement>("[dir=auto], input, textarea")];
    for (const element of elements.filter((element) => !scaledElements.has(element))) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scale = Math.min(fontScale, getMaxScale(element));
      element.dataset.scaledText = String(scaledElements.size);
      styleSheet.insertRule(`[data-scaled-text="${scaledElements.size}"] {
        font-size: calc(${fontSize} * ${scale}) !important;
        line-height: calc(${lineHeight} * ${scale}) !important;
      }`);
      scaledElements.add(element);
    }
  }

  function reportFontScale(value: number): void {
    document.documentElement.dataset.fontScale = String(value);
    window.visualViewport?.dispatchEvent(new Event("resize"));
  }

  const observer = new MutationObserver(scaleNewElements);
  observer.observe(document.body, { childList: true, subtree: true });
  scaleNewElements();
  reportFontScale(fontScale);

  return () => {
    observer.disconnect();
    document.adoptedStyleSheets = [];
    for (const element of scaledElements) delete element.dataset.scaledText;
    reportFontScale(1);
  };
}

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

  function createRule(element: HTMLElement): string {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = Math.min(fontScale, getMaxScale(element));
    return `[data-scaled-text="${element.dataset.scaledText}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  }

  function scaleElements(): void {
    const selector = "[dir=auto], [dir=auto] span, input, textarea";
    const elements = [...document.querySelectorAll<HTMLElement>(selector)];
    // Sizes are read unscaled, or nested text would be scaled twice.
    styleSheet.replaceSync("");
    elements.forEach((element, index) => (element.dataset.scaledText = String(index)));
    styleSheet.replaceSync(elements.map(createRule).join(""));
  }

  function reportFontScale(value: number): void {
    document.documentElement.dataset.fontScale = String(value);
    window.visualViewport?.dispatchEvent(new Event("resize"));
  }

  const observer = new MutationObserver(scaleElements);
  observer.observe(document.body, { attributeFilter: ["style"], childList: true, subtree: true });
  scaleElements();
  reportFontScale(fontScale);

  return () => {
    observer.disconnect();
    document.adoptedStyleSheets = [];
    reportFontScale(1);
  };
}

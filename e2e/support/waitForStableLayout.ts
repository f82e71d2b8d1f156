/**
 * Runs in the browser. Resolves once the images have loaded and no element has moved or faded for
 * several frames. Spinners and skeletons never stop, so they are ignored.
 */
export async function waitForStableLayout(): Promise<void> {
  const requiredFrameCount = 8;

  function serializeLayout(): string {
    const selector = "body *:not([role=progressbar], [role=progressbar] *)";
    return JSON.stringify(
      [...document.querySelectorAll(selector)].map((element) => [
        element.getBoundingClientRect(),
        getComputedStyle(element).opacity,
      ]),
    );
  }

  let previousLayout = "";
  let stableFrameCount = 0;
  while (stableFrameCount < requiredFrameCount) {
    await new Promise(requestAnimationFrame);
    const layout = serializeLayout();
    // A lazy image outside the viewport would never load.
    for (const image of document.images) image.loading = "eager";
    const areImagesLoaded = [...document.images].every((image) => image.complete);
    stableFrameCount = areImagesLoaded && layout === previousLayout ? stableFrameCount + 1 : 0;
    previousLayout = layout;
  }
}

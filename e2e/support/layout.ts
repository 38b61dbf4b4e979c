const STABLE_FRAME_COUNT = 8;

/** Resolves once no element has moved for several frames, as after a sheet's spring. */
export function waitForStableLayout(page) {
  return page.evaluate(async (stableFrameCount) => {
    const selector = '[role="dialog"], [role="button"], [role="heading"], [role="alert"]';
    let previousLayout = '';
    for (let frameCount = 0; frameCount < stableFrameCount; frameCount++) {
      await new Promise(requestAnimationFrame);
      const boxes = [...document.querySelectorAll(selector)].map((node) =>
        node.getBoundingClientRect(),
      );
      const layout = JSON.stringify(boxes.map(({ x, y }) => [Math.round(x), Math.round(y)]));
      if (layout !== previousLayout) frameCount = 0;
      previousLayout = layout;
    }
  }, STABLE_FRAME_COUNT);
}

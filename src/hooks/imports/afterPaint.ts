const nextFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));

/** Lets React render a busy state, and the screen draw it, ahead of work that blocks both. */
export async function afterPaint() {
  await nextFrame();
  await nextFrame();
  await new Promise((resolve) => setTimeout(resolve));
}

const MIN_DRAG_DISTANCE = 10;

/** A phone cancels a press when it becomes a swipe. A browser still sends a click at the end of a mouse drag. */
export function cancelClicksAfterDrag(): void {
  let startX = 0;
  window.addEventListener("pointerdown", (event) => (startX = event.clientX), { capture: true });
  window.addEventListener(
    "click",
    (event) => {
      // `detail` is 0 for a click from the keyboard or from code.
      if (event.detail > 0 && Math.abs(event.clientX - startX) > MIN_DRAG_DISTANCE) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}

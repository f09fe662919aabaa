function isScrollingRow(target: EventTarget): target is HTMLElement {
  return (
    target instanceof HTMLElement &&
    target.scrollWidth > target.clientWidth &&
    getComputedStyle(target).overflowX === 'auto'
  );
}

/** A mouse cannot swipe the tab bar or a row of chips, so its wheel scrolls them sideways. */
export function scrollRowsByWheel(): void {
  window.addEventListener('wheel', (event) => {
    const row = event.composedPath().find(isScrollingRow);
    if (row) row.scrollLeft += event.deltaY;
  });
}

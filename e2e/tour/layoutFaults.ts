/** Runs in the page: text cut off without an ellipsis, text over text, and small targets. */
export function layoutFaults() {
  const shown = [...document.querySelectorAll('#phone *:not([inert] *)')];
  const texts = shown.filter(node => [...node.childNodes].some(child => child.nodeType === 3));
  const scrollerOf = (node, axis) =>
    node && (getComputedStyle(node)[axis] === 'auto' ? node : scrollerOf(node.parentElement, axis));
  const layerOf = node => node.closest('[role=status]') ?? scrollerOf(node, 'overflowY');
  const faults = [];

  for (const [index, text] of texts.entries()) {
    const box = text.getBoundingClientRect();
    const cut = text.scrollWidth > text.clientWidth + 1;
    const mayShorten = getComputedStyle(text).textOverflow === 'ellipsis' && text.tagName !== 'H1';
    const outside = box.right > innerWidth + 1 && !scrollerOf(text, 'overflowX');
    if (outside || (cut && !mayShorten)) faults.push(`clipped: ${text.textContent}`);

    for (const other of texts.slice(0, index)) {
      const {left, right, top, bottom} = other.getBoundingClientRect();
      const shared = Math.min(
        right - box.left,
        box.right - left,
        bottom - box.top,
        box.bottom - top,
      );
      if (shared > 1 && layerOf(text) === layerOf(other))
        faults.push(`overlap: ${text.textContent}`);
    }
  }
  for (const target of shown.filter(node =>
    node.matches('button, input, [role=tab], [role=radio], [role=switch]'),
  )) {
    const {width, height} = target.getBoundingClientRect();
    if (Math.min(width, height) < 43.5) faults.push(`small: ${target.ariaLabel}`);
  }
  return faults;
}

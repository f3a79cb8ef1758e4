/** Runs in the page. Lists text that is cut off, spills out of its box, or lies on other text. */
function layoutFaults() {
  const root = document.querySelector('[role=dialog]') ?? document.body;
  const slack = 1.5;
  const faults = new Set();
  const lines = [];

  function check(node, line) {
    for (let box = node.parentElement; box; box = box.parentElement) {
      const style = getComputedStyle(box);
      const scrolls = style.overflowY === 'auto';
      const isPainted = style.backgroundColor !== 'rgba(0, 0, 0, 0)' && box.offsetHeight > 1;
      if (!scrolls && !isPainted && style.overflowX !== 'hidden') continue;

      const { left, right, top, bottom } = box.getBoundingClientRect();
      const isInside =
        line.left >= left - slack &&
        line.right <= right + slack &&
        (scrolls || (line.top >= top - slack && line.bottom <= bottom + slack));
      if (!isInside) faults.add(`Outside its box: ${node.data}`);
      // What floats over a scrolling list, such as the tab bar, is meant to.
      if (scrolls) return box;
    }
    return root;
  }

  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (!node.data.trim() || !node.parentElement.checkVisibility()) continue;
    for (const word of node.data.matchAll(/\S+/g)) {
      const range = new Range();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      for (const { left, right, top, bottom, height } of range.getClientRects()) {
        // A font's box is taller than its letters.
        const line = { left, right, top: top + height / 6, bottom: bottom - height / 6 };
        lines.push({ ...line, node, layer: check(node, line) });
      }
    }
  }

  for (const [index, a] of lines.entries()) {
    for (const b of lines.slice(index + 1)) {
      const across = Math.min(a.right, b.right) - Math.max(a.left, b.left);
      const down = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
      if (a.node !== b.node && a.layer === b.layer && across > slack && down > slack) {
        faults.add(`Overlap: ${a.node.data} / ${b.node.data}`);
      }
    }
  }
  return [...faults];
}

module.exports = { layoutFaults };

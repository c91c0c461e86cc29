export type Bounds = { left: number; top: number; right: number; bottom: number };

export type MeasuredText = {
  text: string;
  fontSize: number;
  /** A word has more than one box when a line breaks inside it. */
  words: { word: string; boxes: Bounds[] }[];
  /** What its ancestors let through. It is infinite along an axis that scrolls. */
  clipBounds: Bounds;
  /** Equal for texts that move together: those of one scroll view, one toast, or the fixed part of the screen. */
  layerIndex: number;
  isInPicture: boolean;
};

/** Runs in the page, so it uses nothing from this module's scope. With a sheet or dialog open it measures only that. */
export function measureVisibleTexts(): MeasuredText[] {
  const layers: Element[] = [];
  const isVisible = (element: Element): boolean => element.checkVisibility({ opacityProperty: true });
  const isScrolling = (overflow: string): boolean => /auto|scroll/.test(overflow);

  function getAncestors(element: Element): Element[] {
    return element === document.body || !element.parentElement ? [] : [...getAncestors(element.parentElement), element];
  }

  function getClipBounds(element: Element): Bounds {
    const bounds = { left: 0, top: 0, right: innerWidth, bottom: innerHeight };
    for (const ancestor of getAncestors(element)) {
      const { overflowX, overflowY } = getComputedStyle(ancestor);
      const box = ancestor.getBoundingClientRect();
      for (const [overflow, start, end] of [
        [overflowX, 'left', 'right'],
        [overflowY, 'top', 'bottom'],
      ] as const) {
        if (overflow === 'visible') continue;
        bounds[start] = isScrolling(overflow) ? -Infinity : Math.max(bounds[start], box[start]);
        bounds[end] = isScrolling(overflow) ? Infinity : Math.min(bounds[end], box[end]);
      }
    }
    return bounds;
  }

  function getLayerIndex(element: Element): number {
    const layer = getAncestors(element).findLast(
      (ancestor) => ancestor.role === 'status' || isScrolling(getComputedStyle(ancestor).overflow),
    );
    if (layer && !layers.includes(layer)) layers.push(layer);
    return layer ? layers.indexOf(layer) : -1;
  }

  function measureWords(node: Node): MeasuredText['words'] {
    return [...(node.textContent ?? '').matchAll(/[^\s–—-]+/g)].map(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return { word, boxes: [...range.getClientRects()].map((box) => box.toJSON()) };
    });
  }

  const root = [...document.querySelectorAll('[aria-modal]')].findLast(isVisible) ?? document.body;
  return [...root.querySelectorAll('*')].filter(isVisible).flatMap((element) =>
    [...element.childNodes]
      .filter((node) => node.nodeType === Node.TEXT_NODE && node.textContent?.trim())
      .map((node) => ({
        text: node.textContent ?? '',
        fontSize: parseFloat(getComputedStyle(element).fontSize),
        words: measureWords(node),
        clipBounds: getClipBounds(element),
        layerIndex: getLayerIndex(element),
        isInPicture: element.closest('[role=img], [aria-hidden=true]') !== null,
      })),
  );
}

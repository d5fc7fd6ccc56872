import type { Part, Survey } from '@/testing/screens/faults';

/** Runs in the page. Measures the controls and texts of whatever is in front. */
export function surveyPage(): Survey {
  const CONTROLS =
    'input, select, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=menuitem], [role=link]';
  const front = [...document.querySelectorAll('[role=dialog]')].findLast((dialog) =>
    dialog.checkVisibility(),
  );
  const shown = (selector: string) =>
    [...(front ?? document).querySelectorAll<HTMLElement>(selector)].filter((element) =>
      element.checkVisibility(),
    );
  const boxOf = (element: Element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x, y, width, height };
  };
  const scrollers = [...document.querySelectorAll('#root div')]
    .map((element) => ({ element, style: getComputedStyle(element) }))
    .filter(({ style }) => /auto|scroll/.test(style.overflow));

  function partOf(element: HTMLElement): Part {
    const scrollsBy = (overflow: 'overflowX' | 'overflowY') =>
      scrollers.some(
        (scroller) => scroller.element.contains(element) && /auto|scroll/.test(scroller.style[overflow]),
      );
    return {
      name: element.dataset.testid ?? (element.ariaLabel ?? element.textContent!).slice(0, 24),
      box: boxOf(element),
      scrolls: { across: scrollsBy('overflowX'), down: scrollsBy('overflowY') },
    };
  }

  function wrappedLines(element: HTMLElement) {
    const range = new Range();
    const lines: string[] = [];
    let lineBottom = -Infinity;
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const [at, character] of node.textContent!.split('').entries()) {
        range.setStart(node, at);
        range.setEnd(node, at + 1);
        const { top, bottom, width } = range.getBoundingClientRect();
        if (!lines.length || (width && (top + bottom) / 2 > lineBottom)) {
          lines.push('');
          lineBottom = bottom;
        }
        lines[lines.length - 1] += character;
      }
    }
    return lines;
  }

  function linesOf(element: HTMLElement) {
    const { clientWidth, scrollWidth, scrollHeight, textContent } = element;
    const { fontSize, overflowX, webkitLineClamp } = getComputedStyle(element);
    // What an ellipsis hides counts as a second line.
    if (overflowX === 'hidden' && scrollWidth > clientWidth)
      return { lines: [textContent!, ''], shownLines: 1 };
    const lines = scrollHeight < 2 * parseFloat(fontSize) ? [textContent!] : wrappedLines(element);
    return { lines, shownLines: Number(webkitLineClamp) || lines.length };
  }

  return {
    safeArea: boxOf(document.getElementById('root')!),
    controls: shown(CONTROLS).map(partOf),
    texts: shown(':not(span) > span[dir]')
      .filter(
        (element) => element.textContent!.trim() && !element.closest('[role=status], [aria-hidden=true]'),
      )
      .map((element) => {
        const control = element.closest(CONTROLS);
        return {
          ...partOf(element),
          ...linesOf(element),
          control: control ? boxOf(control) : undefined,
          layer: scrollers.findLastIndex((scroller) => scroller.element.contains(element)),
        };
      }),
  };
}

/** Runs in the page. Lists controls under 44 points, and text that overflows, collides or is left as a key. */
export function layoutFaults(): string[] {
  const faults: string[] = [];
  const front = [...document.querySelectorAll('[role=dialog]')]
    .filter((dialog) => dialog.checkVisibility())
    .at(-1);
  const isLive = (element: Element) => element.checkVisibility() && (!front || front.contains(element));
  const name = (element: Element) =>
    (element as HTMLElement).dataset.testid ?? element.textContent!.slice(0, 24);
  const CONTROLS = '[role=button], input, select, [role=radio], [role=switch], [role=tab]';

  for (const control of [...document.querySelectorAll(CONTROLS)].filter(isLive)) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 43.9)
      faults.push(`small: ${name(control)} ${Math.round(width)}×${Math.round(height)}`);
  }

  const scrollerOf = (element: Element | null): Element | null =>
    !element || /auto|scroll/.test(getComputedStyle(element).overflow)
      ? element
      : scrollerOf(element.parentElement);
  const texts = [...document.querySelectorAll(':not(span) > span[dir]')]
    .filter(
      (element) =>
        isLive(element) &&
        element.textContent!.trim() &&
        !element.closest('[role=status], [aria-hidden=true]'),
    )
    .map((element) => ({ element, box: element.getBoundingClientRect(), scroller: scrollerOf(element) }));

  for (const [at, { element, box, scroller }] of texts.entries()) {
    const control = element.closest(CONTROLS)?.getBoundingClientRect();
    const scrollsSideways = scroller && getComputedStyle(scroller).overflowX === 'auto';
    if (!scrollsSideways && (box.left < -1 || box.right > innerWidth + 1))
      faults.push(`off screen: ${name(element)}`);
    if (!scroller && (box.top < -1 || box.bottom > innerHeight + 1))
      faults.push(`off screen: ${name(element)}`);
    if (
      control &&
      Math.max(
        control.left - box.left,
        box.right - control.right,
        control.top - box.top,
        box.bottom - control.bottom,
      ) > 2
    ) {
      faults.push(`spills: ${name(element)}`);
    }
    if (element.clientWidth < 40 && element.clientHeight > 44) faults.push(`squeezed: ${name(element)}`);
    if (/\{\{|^[a-z]+\.[a-zA-Z.]+$/.test(element.textContent!)) faults.push(`untranslated: ${name(element)}`);
    for (const other of texts.slice(at + 1)) {
      const across = Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left);
      const down = Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top);
      if (scroller === other.scroller && across > 2 && down > 2)
        faults.push(`overlap: ${name(element)} / ${name(other.element)}`);
    }
  }
  return faults;
}

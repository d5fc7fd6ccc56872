import { textFaults } from './text-faults';

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Part {
  name: string;
  box: Box;
  /** Whether scrolling that way can bring it into view. */
  scrolls: { across: boolean; down: boolean };
}

export interface TextPart extends Part {
  lines: string[];
  shownLines: number;
  /** The box of the control that it labels. */
  control?: Box;
  /** Texts in different layers may cover each other, as when one scrolls under another. */
  layer: number;
}

/** What is in front, as a browser or Yoga has laid it out. */
export interface Survey {
  safeArea: Box;
  controls: Part[];
  texts: TextPart[];
}

const SMALLEST_TARGET = 44;
const ROUNDING = 0.5;
/** A line's box is a little larger than its letters. */
const TEXT_SLACK = 2;

const overhang = (inner: Box, outer: Box) => ({
  across: Math.max(outer.x - inner.x, inner.x + inner.width - outer.x - outer.width),
  down: Math.max(outer.y - inner.y, inner.y + inner.height - outer.y - outer.height),
});

const overlap = (a: Box, b: Box) =>
  Math.min(
    Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x),
    Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y),
  );

/** The rules that hold on a phone and in a browser alike. */
export function layoutFaults({ safeArea, controls, texts }: Survey): string[] {
  const faults: string[] = texts.length ? [] : ['nothing is shown'];
  for (const { name, box } of controls)
    if (Math.min(box.width, box.height) < SMALLEST_TARGET - ROUNDING)
      faults.push(`small: ${name} ${Math.round(box.width)}×${Math.round(box.height)}`);

  for (const { name, box, scrolls } of [...controls, ...texts]) {
    const { across, down } = overhang(box, safeArea);
    if ((across > ROUNDING && !scrolls.across) || (down > ROUNDING && !scrolls.down))
      faults.push(`off screen: ${name}`);
  }

  for (const [at, { name, box, control, layer, lines, shownLines }] of texts.entries()) {
    if (control && Math.max(...Object.values(overhang(box, control))) > TEXT_SLACK)
      faults.push(`spills: ${name}`);
    if (box.width < 40 && Math.min(lines.length, shownLines) > 2) faults.push(`squeezed: ${name}`);
    for (const fault of textFaults(lines, shownLines)) faults.push(`${fault}: ${name}`);
    for (const other of texts.slice(at + 1))
      if (layer === other.layer && overlap(box, other.box) > TEXT_SLACK)
        faults.push(`overlap: ${name} / ${other.name}`);
  }
  return faults;
}

/** Gathers a tour's faults: one line for each, with the first stop and every size at which it shows. */
export class FaultList {
  private found = new Map<string, { stop: string; sizes: Set<string> }>();

  add(stop: string, size: string, faults: string[]) {
    for (const fault of faults) {
      if (!this.found.has(fault)) this.found.set(fault, { stop, sizes: new Set() });
      this.found.get(fault)!.sizes.add(size);
    }
  }

  get lines() {
    return [...this.found].map(([fault, { stop, sizes }]) => `${stop} (${[...sizes].join(', ')}) ${fault}`);
  }
}

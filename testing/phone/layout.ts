import { Dimensions, StyleSheet } from 'react-native';
import processTransform from 'react-native/Libraries/StyleSheet/processTransform';
import type { TestInstance } from 'test-renderer';
import type { Node } from 'yoga-layout';
import type { Box } from '../screens/faults';
import { type Glyph, glyphsOf, measureText } from './text';
import { applyStyle, newNode } from './yoga-style';

/** A view's Yoga node, and what it was last built from. */
interface Twin {
  node: Node;
  props?: object;
  styleKey?: string;
  fontScale?: number;
  glyphs?: Glyph[];
  frame?: Box;
  children: TestInstance[];
}

const twins = new Map<TestInstance, Twin>();

export const isScroller = (view: TestInstance | null) => view?.type === 'RCTScrollView';
const isText = ({ type }: TestInstance) => type === 'Text' || type === 'TextInput';

/** The views inside that take part in layout. Texts and drawings place their own content. */
export const childViews = (view: TestInstance) =>
  isText(view) || view.type === 'RNSVGSvgView' ? [] : (view.children as TestInstance[]);

/** The view, then each one around it. */
export const lineageOf = (view: TestInstance | null): TestInstance[] =>
  view ? [view, ...lineageOf(view.parent)] : [];

const DATE_PICKER_SIZES = {
  compact: { width: 130, height: 35 },
  inline: { minWidth: 280, height: 330 },
  spinner: { minWidth: 280, height: 216 },
};

/** What the real component adds, and its stand-in leaves out. The system controls' sizes are estimates. */
function builtInStyle(view: TestInstance) {
  const { type, props, parent } = view;
  const along = ({ horizontal }) => ({ flexDirection: horizontal ? 'row' : 'column' });
  if (isScroller(view)) return { flexGrow: 1, flexShrink: 1, overflow: 'scroll', ...along(props) };
  if (isScroller(parent)) return [along(parent.props), parent.props.contentContainerStyle];
  if (type === 'DateTimePicker') return DATE_PICKER_SIZES[props.display];
  if (/^RNCAndroid.*Picker$/.test(type)) return { height: 50 };
  if (type.endsWith('Switch')) return { width: 51, height: 31 };
  if (type === 'ActivityIndicator') return { minWidth: 20, minHeight: 20 };
}

const styles = new WeakMap<object, Record<string, any>>();

export function styleOf(view: TestInstance) {
  const { props } = view;
  if (!styles.has(props)) styles.set(props, StyleSheet.flatten([builtInStyle(view), props.style]));
  return styles.get(props)!;
}

function restyle(view: TestInstance, twin: Twin) {
  const styleKey = JSON.stringify(styleOf(view));
  if (styleKey !== twin.styleKey) applyStyle(twin.node, styleOf(view));
  twin.styleKey = styleKey;
  if (!isText(view)) return;
  const glyphs = (twin.glyphs = glyphsOf(view));
  const { multiline = view.type === 'Text', numberOfLines } = view.props;
  const maxLines = multiline ? numberOfLines || Infinity : 1;
  twin.node.setMeasureFunc((width) => measureText(glyphs, Number.isNaN(width) ? Infinity : width, maxLines));
  twin.node.markDirty();
}

function release(view: TestInstance) {
  const { node, children } = twins.get(view)!;
  children.forEach(release);
  node.free();
  twins.delete(view);
}

/** Touches only the nodes whose views changed, so that Yoga can keep the rest of its work. */
function update(view: TestInstance, fontScale: number): Node {
  if (!twins.has(view)) twins.set(view, { node: newNode(), children: [] });
  const twin = twins.get(view)!;
  if (twin.props !== view.props || twin.fontScale !== fontScale) restyle(view, twin);
  twin.props = view.props;
  twin.fontScale = fontScale;
  twin.frame = undefined;

  const children = childViews(view);
  const nodes = children.map((child) => update(child, fontScale));
  if (children.length !== twin.children.length || children.some((child, at) => child !== twin.children[at])) {
    for (const child of twin.children) {
      twin.node.removeChild(twins.get(child)!.node);
      if (!children.includes(child)) release(child);
    }
    nodes.forEach((node, at) => twin.node.insertChild(node, at));
    twin.children = children;
  }
  return twin.node;
}

/** Lays out the whole window that holds this view. */
export function layOut(view: TestInstance) {
  const { width, height, fontScale } = Dimensions.get('window');
  update(lineageOf(view).at(-1)!, fontScale).calculateLayout(width, height);
}

/** A view's place in its parent, as of the last layout. */
export function frameOf(view: TestInstance): Box {
  const twin = twins.get(view);
  // A part of a text or of a drawing is given the place of the whole.
  if (!twin) return { ...frameOf(view.parent!), x: 0, y: 0 };
  const { node } = twin;
  return (twin.frame ??= {
    x: node.getComputedLeft(),
    y: node.getComputedTop(),
    width: node.getComputedWidth() || 0,
    height: node.getComputedHeight() || 0,
  });
}

/** Applies a view's shifts and quarter turns to a box inside it. */
function transformed(box: Box, view: TestInstance): Box {
  const { transform } = styleOf(view);
  if (!transform) return box;
  const frame = frameOf(view);
  const points = (shift, whole) => (typeof shift === 'string' ? (parseFloat(shift) * whole) / 100 : shift);
  const turned = ({ x, y, width, height }: Box) => ({
    x: (frame.width + frame.height) / 2 - y - height,
    y: (frame.height - frame.width) / 2 + x,
    width: height,
    height: width,
  });
  for (const step of processTransform(transform).toReversed()) {
    const [across = 0, down = 0] = step.translate ?? [step.translateX, step.translateY];
    for (let turns = (Math.round(parseFloat(step.rotate ?? 0) / 90) + 4) % 4; turns > 0; turns--)
      box = turned(box);
    box = { ...box, x: box.x + points(across, frame.width), y: box.y + points(down, frame.height) };
  }
  return box;
}

/** A view's place in the window, with nothing scrolled. */
export function boxOf(view: TestInstance): Box {
  let box = { ...frameOf(view), x: 0, y: 0 };
  for (let holder: TestInstance | null = view; holder; holder = holder.parent) {
    const { x, y } = frameOf(holder);
    box = transformed(box, holder);
    box.x += x;
    box.y += y;
  }
  return box;
}

/** A text's characters, and the width that it has for its lines. */
export function textLayoutOf(view: TestInstance) {
  const { node, glyphs } = twins.get(view)!;
  const { Left, Right } = phoneTools.yoga.Edge;
  const taken = (edge) => node.getComputedPadding(edge) + node.getComputedBorder(edge);
  return { glyphs: glyphs!, width: node.getComputedWidth() - taken(Left) - taken(Right) };
}

import { Dimensions, StyleSheet } from 'react-native';
import type { TestInstance } from 'test-renderer';
import type { Node } from 'yoga-layout';
import type { Box } from '../screens/faults';
import { glyphsOf, measureText, textOf } from './text';
import { applyStyle, newNode } from './yoga-style';

/** A view's Yoga node, and what it was last built from. */
interface Twin {
  node: Node;
  props?: object;
  styleKey?: string;
  textKey?: string;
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

export const styleOf = (view: TestInstance) => StyleSheet.flatten([builtInStyle(view), view.props.style]);

function updateText(view: TestInstance, twin: Twin) {
  const glyphs = glyphsOf(view);
  const { multiline = view.type === 'Text', numberOfLines } = view.props;
  const maxLines = multiline ? numberOfLines || Infinity : 1;
  const length = glyphs.reduce((sum, { width }) => sum + width, 0);
  const textKey = `${textOf(glyphs)} ${length} ${glyphs[0]?.lineHeight} ${maxLines}`;
  if (textKey === twin.textKey) return;
  twin.textKey = textKey;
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
function update(view: TestInstance): Node {
  if (!twins.has(view)) twins.set(view, { node: newNode(), children: [] });
  const twin = twins.get(view)!;
  if (twin.props !== view.props) {
    const style = styleOf(view);
    const styleKey = JSON.stringify(style);
    if (styleKey !== twin.styleKey) applyStyle(twin.node, style);
    Object.assign(twin, { props: view.props, styleKey });
  }
  if (isText(view)) updateText(view, twin);

  const children = childViews(view);
  const nodes = children.map(update);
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
  const { width, height } = Dimensions.get('window');
  update(lineageOf(view).at(-1)!).calculateLayout(width, height);
}

/** A view's place in its parent, as of the last layout. */
export function frameOf(view: TestInstance): Box {
  const { left = 0, top = 0, width = 0, height = 0 } = twins.get(view)?.node.getComputedLayout() ?? {};
  return { x: left, y: top, width: width || 0, height: height || 0 };
}

/** A view's place in the window, with nothing scrolled. */
export function boxOf(view: TestInstance, origin = view.parent ? boxOf(view.parent) : { x: 0, y: 0 }): Box {
  const { x, y, width, height } = frameOf(view);
  const { translateX = 0, translateY = 0 } = Object.assign({}, ...(styleOf(view).transform ?? []));
  const points = (shift, whole) => (typeof shift === 'string' ? (parseFloat(shift) * whole) / 100 : shift);
  return {
    x: origin.x + x + points(translateX, width),
    y: origin.y + y + points(translateY, height),
    width,
    height,
  };
}

/** The width that a text has for its lines. */
export function contentWidthOf(view: TestInstance): number {
  const { node } = twins.get(view)!;
  const { Left, Right } = phoneTools.yoga.Edge;
  const taken = (edge) => node.getComputedPadding(edge) + node.getComputedBorder(edge);
  return node.getComputedWidth() - taken(Left) - taken(Right);
}

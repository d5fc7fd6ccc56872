import type { Node } from 'yoga-layout';

const { default: Yoga, Edge, Errata, Gutter, ...enums } = phoneTools.yoga;

// As React Native configures it, on a screen of three pixels a point.
const config = Yoga.Config.create();
config.setErrata(Errata.All);
config.setPointScaleFactor(3);

export const newNode = (): Node => Yoga.Node.create(config);

const pascal = (name: string) => name.replace(/(?:^|-)(.)/g, (_, letter) => letter.toUpperCase());

const SETTERS: Record<string, (node: Node, value) => void> = {
  gap: (node, value) => node.setGap(Gutter.All, value),
  rowGap: (node, value) => node.setGap(Gutter.Row, value),
  columnGap: (node, value) => node.setGap(Gutter.Column, value),
  position: (node, value) => node.setPositionType(enums.PositionType[pascal(value)]),
  inset: (node, value) => node.setPosition(Edge.All, value),
};

const LENGTHS =
  'width height minWidth minHeight maxWidth maxHeight flex flexGrow flexShrink flexBasis aspectRatio';
for (const name of LENGTHS.split(' ')) {
  const setter = `set${pascal(name)}`;
  SETTERS[name] = (node, value) => node[setter](value);
}

for (const [name, values] of Object.entries({
  alignContent: enums.Align,
  alignItems: enums.Align,
  alignSelf: enums.Align,
  boxSizing: enums.BoxSizing,
  display: enums.Display,
  flexDirection: enums.FlexDirection,
  flexWrap: { ...enums.Wrap, Nowrap: enums.Wrap.NoWrap },
  justifyContent: enums.Justify,
  overflow: enums.Overflow,
}))
  SETTERS[name] = (node, value) => node[`set${pascal(name)}`](values[pascal(value)]);

for (const side of ['', 'Left', 'Right', 'Top', 'Bottom', 'Start', 'End', 'Horizontal', 'Vertical']) {
  const edge = Edge[side || 'All'];
  SETTERS[`margin${side}`] = (node, value) => node.setMargin(edge, value);
  SETTERS[`padding${side}`] = (node, value) => node.setPadding(edge, value);
  SETTERS[`border${side}Width`] = (node, value) => node.setBorder(edge, value);
  SETTERS[side.toLowerCase()] = (node, value) => node.setPosition(edge, value);
}

const UNSTYLED = newNode();

/** Replaces a node's style with the part of a React Native style that bears on layout. */
export function applyStyle(node: Node, style: object) {
  node.copyStyle(UNSTYLED);
  for (const [name, value] of Object.entries(style)) if (value != null) SETTERS[name]?.(node, value);
}

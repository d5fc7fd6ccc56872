import { type ComponentRef, type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { View as NativeView } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

interface Props {
  testID: string;
  children: (size: Size) => ReactElement;
}

const FILL = { flex: 1, overflow: 'hidden' } as const;

const resized =
  ({ width, height }: Size) =>
  (size: Size | null): Size | null =>
    !width || (size?.width === width && size.height === height) ? size : { width, height };

/** Fills the space that it is given, and draws its content to that size. */
export function Measured({ testID, children }: Props): ReactElement {
  const view = useRef<ComponentRef<typeof NativeView>>(null);
  const [size, setSize] = useState<Size | null>(null);
  // The first layout event comes a frame or two late.
  useLayoutEffect(() => {
    const { offsetWidth, offsetHeight } = view.current!;
    setSize(resized({ width: offsetWidth, height: offsetHeight }));
  }, []);
  return (
    <NativeView
      ref={view}
      testID={testID}
      style={FILL}
      onLayout={({ nativeEvent }) => setSize(resized(nativeEvent.layout))}
    >
      {size && children(size)}
    </NativeView>
  );
}

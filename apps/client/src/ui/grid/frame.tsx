import { createContext, use, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Animated, ScrollView, View, type NativeScrollEvent } from 'react-native';
import type { FrameProps } from './frame-props';

const ScrolledX = createContext<Animated.Value | number>(0);

/** Scrolls both ways, under a head that stays in view. */
export function Frame({ label, size, head, children, onScroll }: FrameProps): ReactNode {
  const [x] = useState(() => new Animated.Value(0));
  const onScrollX = Animated.event<NativeScrollEvent>([{ nativeEvent: { contentOffset: { x } } }], {
    useNativeDriver: true,
    listener: ({ nativeEvent }) => onScroll({ x: nativeEvent.contentOffset.x }),
  });
  return (
    <Animated.ScrollView horizontal bounces={false} scrollEventThrottle={1} onScroll={onScrollX}>
      <ScrolledX value={x}>
        <View role="table" aria-label={label} style={{ width: size.width }}>
          {head}
          <ScrollView
            nestedScrollEnabled
            scrollEventThrottle={16}
            onScroll={({ nativeEvent }) => onScroll({ y: nativeEvent.contentOffset.y })}
            contentContainerStyle={size}
          >
            {children}
          </ScrollView>
        </View>
      </ScrolledX>
    </Animated.ScrollView>
  );
}

/** The start of a row, which stays in view. */
export function Pinned({ children }: PropsWithChildren): ReactNode {
  const transform = [{ translateX: use(ScrolledX) }];
  return (
    <Animated.View style={{ flexDirection: 'row', zIndex: 1, transform }}>{children}</Animated.View>
  );
}

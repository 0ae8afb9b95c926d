import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useRef, useState } from "react";
import type {
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollViewInstance,
  ScrollViewProps,
} from "react-native";

const END_TOLERANCE = 24;

interface AutoScroll {
  isAwayFromEnd: boolean;
  resume: () => void;
  scrollProps: Pick<
    ScrollViewProps,
    | "onContentSizeChange"
    | "onLayout"
    | "onScroll"
    | "onScrollBeginDrag"
    | "onScrollEndDrag"
  >;
}

/**
 * Keeps a list at its end while its content grows or its viewport shrinks, until the user
 * scrolls up. FlashList's `autoscrollToBottomThreshold` is not used, because it skips a row
 * that grows within 100 ms of a scroll event, as a streaming reply does.
 */
export function useAutoScroll<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  isInitiallyPaused: boolean,
): AutoScroll {
  const [isAwayFromEnd, setIsAwayFromEnd] = useState(false);
  const scrollState = useRef({
    isPaused: isInitiallyPaused,
    isDragging: false,
    offset: 0,
    contentHeight: 0,
  });

  function setPaused(value: boolean): void {
    scrollState.current.isPaused = value;
    setIsAwayFromEnd(value);
  }

  function followEnd(): void {
    if (scrollState.current.isPaused || scrollState.current.isDragging) return;
    // FlashList declares this instance with the type of the ScrollView component.
    const scrollView =
      listRef.current?.getNativeScrollRef() as unknown as ScrollViewInstance | null;
    scrollView?.scrollToEnd({ animated: false });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    const contentHeight = nativeEvent.contentSize.height;
    const distanceToEnd = contentHeight - nativeEvent.layoutMeasurement.height - offset;
    // Content that shrinks also lowers the offset.
    const hasScrolledUp =
      offset < scrollState.current.offset &&
      contentHeight >= scrollState.current.contentHeight;
    Object.assign(scrollState.current, { offset, contentHeight });

    if (distanceToEnd <= END_TOLERANCE) setPaused(false);
    else if (hasScrolledUp || scrollState.current.isPaused) setPaused(true);
  }

  return {
    isAwayFromEnd,
    resume() {
      setPaused(false);
      followEnd();
    },
    scrollProps: {
      onContentSizeChange: followEnd,
      onLayout: followEnd,
      onScroll: handleScroll,
      onScrollBeginDrag: () => (scrollState.current.isDragging = true),
      onScrollEndDrag: () => (scrollState.current.isDragging = false),
    },
  };
}

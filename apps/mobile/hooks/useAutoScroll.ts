import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { type RefObject, useRef, useState } from "react";
import type {
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollViewInstance,
} from "react-native";

const END_TOLERANCE = 24;

interface AutoScroll<Item> {
  isPaused: boolean;
  resume: () => void;
  listProps: Partial<FlashListProps<Item>>;
}

/**
 * Keeps a list at its end while its content grows or its viewport shrinks, until the user
 * scrolls up. FlashList's `autoscrollToBottomThreshold` is not used, because it skips a row
 * that grows within 100 ms of a scroll event, as a streaming reply does.
 */
export function useAutoScroll<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  isInitiallyPaused: boolean,
): AutoScroll<Item> {
  const [isPaused, setIsPaused] = useState(isInitiallyPaused);
  // Several native events can arrive between two renders.
  const scrollState = useRef({
    isPaused,
    isDragging: false,
    offset: 0,
    contentHeight: 0,
  });

  function setPaused(value: boolean): void {
    scrollState.current.isPaused = value;
    setIsPaused(value);
  }

  function scrollToEnd(): void {
    if (scrollState.current.isPaused || scrollState.current.isDragging) return;
    // FlashList declares this instance with the type of the ScrollView component.
    const scrollView =
      listRef.current?.getNativeScrollRef() as unknown as ScrollViewInstance | null;
    scrollView?.scrollToEnd({ animated: false });
  }

  function handleResize(): void {
    scrollToEnd();
    // Android runs a frame's view commands before it mounts that frame's new sizes.
    requestAnimationFrame(scrollToEnd);
  }

  /** A list that fits its viewport sends no scroll event, which would end an initial pause. */
  function handleLoad(): void {
    const list = listRef.current;
    if (
      list &&
      list.getChildContainerDimensions().height <= list.getWindowSize().height
    ) {
      setPaused(false);
    }
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    const contentHeight = nativeEvent.contentSize.height;
    const distanceToEnd = contentHeight - nativeEvent.layoutMeasurement.height - offset;
    // Measuring rows also lowers the offset, and it changes the content height either way.
    const hasScrolledUp =
      offset < scrollState.current.offset &&
      contentHeight === scrollState.current.contentHeight;
    Object.assign(scrollState.current, { offset, contentHeight });

    if (distanceToEnd <= END_TOLERANCE) setPaused(false);
    else if (hasScrolledUp) setPaused(true);
  }

  return {
    isPaused,
    resume() {
      setPaused(false);
      scrollToEnd();
    },
    listProps: {
      onContentSizeChange: handleResize,
      onLayout: handleResize,
      onLoad: handleLoad,
      onScroll: handleScroll,
      onScrollBeginDrag: () => (scrollState.current.isDragging = true),
      onScrollEndDrag: () => (scrollState.current.isDragging = false),
    },
  };
}

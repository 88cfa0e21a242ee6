import { useRef, type ComponentRef, type PropsWithChildren, type ReactNode } from 'react';
import {
  ScrollView,
  useWindowDimensions,
  View,
  type FocusEvent,
  type HostInstance,
  type LayoutChangeEvent,
} from 'react-native';

import { KeyboardAvoidingArea } from '@/components/lists/KeyboardAvoidingArea';
import { useListLayout } from '@/components/lists/useListLayout';

/** In points at the default text size: room under a field for a two-line error message. */
const FIELD_CLEARANCE = 56;

/** Keeps the focused field among its descendants above the system keyboard. */
export function FormScrollView({ children }: PropsWithChildren): ReactNode {
  const { contentStyle } = useListLayout();
  const { fontScale } = useWindowDimensions();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);
  const focusedFieldRef = useRef<HostInstance | null>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  function scrollToFocusedField(): void {
    if (!contentRef.current) return;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const bottom = top + height + FIELD_CLEARANCE * fontScale;
      // In a viewport too short for the clearance, the field itself takes priority.
      const offset = Math.min(top, bottom - viewportRef.current.height);
      if (offset > viewportRef.current.offset) scrollViewRef.current?.scrollTo({ y: offset });
    });
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    viewportRef.current.height = nativeEvent.layout.height;
    scrollToFocusedField();
  }

  function handleFocus({ target }: FocusEvent): void {
    focusedFieldRef.current = target as HostInstance;
    scrollToFocusedField();
  }

  return (
    <KeyboardAvoidingArea>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        // iOS would clamp `scrollTo` to the height from before the keyboard's animation.
        scrollToOverflowEnabled
        onLayout={handleLayout}
        onScroll={({ nativeEvent }) => {
          viewportRef.current.offset = nativeEvent.contentOffset.y;
        }}
      >
        <View
          ref={contentRef}
          onFocus={handleFocus}
          onBlur={() => {
            focusedFieldRef.current = null;
          }}
          style={contentStyle}
        >
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingArea>
  );
}

import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView, type PanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from './IconButton.tsx';
import { Text } from './Text.tsx';
import { colors, durationsMs, MAX_FONT_SCALE, radii, spacing } from './tokens.ts';
import { useBottomPadding } from './use-bottom-padding.ts';
import { useOverflow } from './use-overflow.ts';

export type SheetContentProps = {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
};

type SheetPanelProps = SheetContentProps & { onExitAnimationEnd: () => void };

const ENTER_TIMING = { duration: durationsMs.long, easing: Easing.out(Easing.cubic) };
const EXIT_TIMING = { duration: durationsMs.short };
/** Drag thresholds, in points and points per second. */
const DRAG_ACTIVATION_DISTANCE = 10;
const CLOSE_DISTANCE = 100;
const CLOSE_VELOCITY = 800;

/** The animated, draggable content of a `Sheet`. */
export function SheetPanel({
  isVisible,
  title,
  onClose,
  footer,
  onExitAnimationEnd,
  children,
}: SheetPanelProps): ReactNode {
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const visibleFraction = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const { isOverflowing, onViewportLayout, onContentSizeChange } = useOverflow();

  useEffect(() => {
    if (isVisible) {
      visibleFraction.set(withTiming(1, ENTER_TIMING));
      return;
    }
    visibleFraction.set(
      withTiming(0, EXIT_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(onExitAnimationEnd);
      }),
    );
  }, [isVisible, visibleFraction, onExitAnimationEnd]);

  function createDragGesture(): PanGesture {
    return Gesture.Pan()
      .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
      .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
      .onEnd((event) => {
        if (event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY) scheduleOnRN(onClose);
        dragOffset.set(withTiming(0, { duration: durationsMs.long }));
      });
  }

  const scrimStyle = useAnimatedStyle(() => ({ opacity: visibleFraction.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - visibleFraction.get()) * panelHeight.get() + dragOffset.get() }],
  }));

  // An Android modal is a separate window, which needs its own gesture root.
  return (
    <GestureHandlerRootView style={[styles.root, !isVisible && styles.exiting]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.root}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={[styles.outsideArea, { minHeight: insets.top + spacing.lg }]}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          onLayout={(event) => panelHeight.set(event.nativeEvent.layout.height)}
          style={[styles.panel, { paddingBottom }, panelStyle]}
        >
          <GestureDetector gesture={createDragGesture()}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.titleRow}>
                <Text
                  role="heading"
                  variant="heading"
                  maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
                  style={styles.title}
                >
                  {title}
                </Text>
                <IconButton icon={X} label="Close" variant="plain" color="textSecondary" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            indicatorStyle="white"
            onLayout={onViewportLayout}
            onContentSizeChange={onContentSizeChange}
          >
            <GestureDetector gesture={createDragGesture().enabled(!isOverflowing)}>
              <View collapsable={false} style={styles.content}>
                {children}
              </View>
            </GestureDetector>
          </ScrollView>
          {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  exiting: { pointerEvents: 'none' },
  scrim: { backgroundColor: colors.scrim },
  outsideArea: { flexGrow: 1, outlineStyle: 'solid', outlineWidth: 0 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.track,
  },
  titleRow: {
    flexDirection: 'row',
    paddingLeft: spacing.screenMargin,
    paddingRight: spacing.sm,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.screenMargin },
  footer: { paddingTop: spacing.xl },
});

import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWords } from '../../src/i18n/useWords';
import { TIMING } from '../../src/motion/timing';
import { useEased } from '../../src/motion/useEased';
import { RADIUS, SPACE } from '../../src/theme/metrics';
import { themedStyles } from '../../src/theme/theme';
import { BareIconButton } from '../ui/Button';
import { useBottomInset } from '../ui/keyboard';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

const RISE_DISTANCE = 48;
const CLOSING_DRAG = 90;

export interface SheetProps {
  title: string;
  intro?: string;
  /** Stays in view while the rest scrolls, so the keyboard cannot hide it. */
  footer?: ReactNode;
  /** With something typed, a stray tap or drag does not throw it away. */
  holdsInput?: boolean;
}

export function Sheet({
  title,
  intro,
  footer,
  holdsInput,
  children,
}: PropsWithChildren<SheetProps>) {
  const styles = useStyles();
  const { t } = useWords();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const close = () => navigation.goBack();

  // The second half of a double tap would land outside the sheet and close it again.
  const [isArriving, setIsArriving] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsArriving(false), TIMING.fill.duration);
    return () => clearTimeout(timer);
  }, []);

  const offset = useEased(0, 'slide', { from: RISE_DISTANCE });
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) =>
      translationY > CLOSING_DRAG && !holdsInput
        ? close()
        : offset.set(withTiming(0, TIMING.toggle)),
    );

  return (
    <View style={[styles.stage, { paddingTop: top + 12 }]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={holdsInput || isArriving}
        onPress={close}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[layout.readable, styles.sheet, { paddingBottom: bottom }, slide]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.heading}>
              <Text role="heading" variant="section" style={layout.fill}>
                {title}
              </Text>
              <BareIconButton icon="close" label={t('common.close')} onPress={close} />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[layout.stack, styles.padded]}
        >
          {intro !== undefined && <Text color="secondary">{intro}</Text>}
          {children}
        </ScrollView>
        {footer && <View style={[styles.padded, styles.footer]}>{footer}</View>}
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    borderRadius: RADIUS.round,
    backgroundColor: colors.border,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.screen,
    paddingRight: 8,
  },
  padded: { paddingHorizontal: SPACE.screen, paddingBottom: 14 },
  footer: { paddingTop: 4 },
}));

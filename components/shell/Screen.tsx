import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { use, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWords } from '../../src/i18n/useWords';
import { SPACE, TOUCH_SIZE } from '../../src/theme/metrics';
import { themedStyles } from '../../src/theme/theme';
import { IconButton } from '../ui/Button';
import { useBottomInset } from '../ui/keyboard';
import { useLargeText } from '../ui/LargeText';
import { layout } from '../ui/layout';
import { Caption, Text } from '../ui/Text';

const ROOM_FOR_TAB_BAR = 112;

const useIsTab = () => use(BottomTabBarHeightContext) !== undefined;

/** Keeps the end of scrolling content clear of the tab bar and the system's own bar. */
export function useContentPadding() {
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = bottom + (useIsTab() ? ROOM_FOR_TAB_BAR : SPACE.screen);
  return { paddingHorizontal: SPACE.screen, paddingTop: 16, paddingBottom };
}

export interface HeaderProps {
  title: string;
  subtitle?: ReactNode;
  action?: ReactNode;
}

export function Header({ title, subtitle, action }: HeaderProps) {
  const styles = useStyles();
  const { t } = useWords();
  const navigation = useNavigation();
  const isTab = useIsTab();
  const isLargeText = useLargeText();
  const caption = subtitle !== undefined && <Caption style={layout.wholeLine}>{subtitle}</Caption>;

  return (
    <View style={[layout.row, styles.header, isLargeText && layout.spread]}>
      {!isTab && (
        <IconButton
          icon="arrow-back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={isLargeText ? layout.contained : layout.fill}>
        <Text role="heading" variant={isTab && !isLargeText ? 'title' : 'figure'}>
          {title}
        </Text>
        {!isLargeText && caption}
      </View>
      {action}
      {isLargeText && caption}
    </View>
  );
}

/** The canvas inside the system bars, with an optional footer that stays above the keyboard. */
export function ScreenFrame({ footer, children }: PropsWithChildren<{ footer?: ReactNode }>) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const bottom = useBottomInset();
  return (
    <View style={[styles.canvas, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={[layout.fill, layout.readable]}>
        {children}
        {footer && <View style={[styles.footer, { marginBottom: bottom }]}>{footer}</View>}
      </View>
    </View>
  );
}

interface ScreenProps extends HeaderProps, Pick<ScrollViewProps, 'refreshControl' | 'children'> {
  footer?: ReactNode;
}

export function Screen({ footer, refreshControl, children, ...header }: ScreenProps) {
  return (
    <ScreenFrame footer={footer}>
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[layout.stack, useContentPadding()]}
      >
        <Header {...header} />
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  canvas: { flex: 1, backgroundColor: colors.canvas },
  header: { minHeight: TOUCH_SIZE, marginBottom: 3 },
  footer: {
    gap: 10,
    paddingHorizontal: SPACE.screen,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));

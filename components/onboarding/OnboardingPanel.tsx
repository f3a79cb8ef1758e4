import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useWords } from '../../src/i18n/useWords';
import { RADIUS, SPACE } from '../../src/theme/metrics';
import { themedStyles, useColors } from '../../src/theme/theme';
import { ScreenFrame } from '../shell/Screen';
import { useBottomInset } from '../ui/keyboard';
import { useLargeText } from '../ui/LargeText';
import { layout } from '../ui/layout';
import { Mark } from '../ui/Mark';
import { Rise } from '../ui/Rise';
import { Eyebrow, Text } from '../ui/Text';

const STEPS = ['setup', 'permission'] as const;

interface Props {
  step: (typeof STEPS)[number];
  footer: ReactNode;
}

export function OnboardingPanel({ step, footer, children }: PropsWithChildren<Props>) {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useWords();
  const bottom = useBottomInset();
  const isLargeText = useLargeText();
  const reached = STEPS.indexOf(step);

  return (
    <ScreenFrame>
      <View style={[styles.panel, { marginBottom: bottom + 10 }]}>
        <View style={[layout.spread, styles.edge]}>
          <View
            accessible
            role="img"
            aria-label={t('setup.step', { step: reached + 1, steps: STEPS.length })}
            style={styles.steps}
          >
            {STEPS.map((name, index) => (
              <View key={name} style={[styles.step, index <= reached && styles.reached]} />
            ))}
          </View>
          <Mark size={26} color={colors.accent} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Rise style={styles.intro}>
            <Eyebrow centered>{t(`${step}.eyebrow`)}</Eyebrow>
            <Text
              role="heading"
              variant={isLargeText ? 'section' : 'title'}
              color="accent"
              centered
              style={styles.title}
            >
              {t(`${step}.title`)}
            </Text>
            <Text color="secondary" centered>
              {t(`${step}.body`)}
            </Text>
          </Rise>
          <Rise order={1} style={layout.stack}>
            {children}
          </Rise>
        </ScrollView>
        <View style={[layout.tightStack, styles.edge]}>{footer}</View>
      </View>
    </ScreenFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    flex: 1,
    margin: 10,
    paddingVertical: 10,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  edge: { paddingHorizontal: SPACE.screen, paddingVertical: 10 },
  steps: { flexDirection: 'row', gap: 5 },
  step: { width: 52, height: 4, borderRadius: RADIUS.round, backgroundColor: colors.border },
  reached: { backgroundColor: colors.accent },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 18,
    paddingHorizontal: SPACE.screen,
    paddingVertical: 4,
  },
  intro: { gap: 6 },
  title: { fontWeight: '500' },
}));

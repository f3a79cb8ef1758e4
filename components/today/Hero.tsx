import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { isAlarming, type Budget } from '../../src/budget/budget';
import { describeBudget } from '../../src/budget/describe';
import { useWords } from '../../src/i18n/useWords';
import { useAppState, usePlan } from '../../src/runtime/hooks';
import { selectIsLive } from '../../src/runtime/state';
import { RADIUS, SPACE } from '../../src/theme/metrics';
import { themedStyles, useColors } from '../../src/theme/theme';
import { FitText } from '../ui/FitText';
import { Icon } from '../ui/Icon';
import { useLargeText } from '../ui/LargeText';
import { layout } from '../ui/layout';
import { Mark } from '../ui/Mark';
import { Ring } from '../ui/Ring';
import { Spinner } from '../ui/Spinner';
import { Caption, Text } from '../ui/Text';

function LineArt() {
  const styles = useStyles();
  const stroke = { fill: 'none', stroke: useColors().heroLine, 'aria-hidden': true };
  return (
    <>
      <Svg {...stroke} width={132} height={132} style={styles.artRight}>
        {[50, 90, 130].map((radius) => (
          <Circle key={radius} cx={132} cy={0} r={radius} />
        ))}
      </Svg>
      <Svg {...stroke} width={46} height={96} style={styles.artLeft}>
        <Circle cx={-2} cy={48} r={47} />
      </Svg>
    </>
  );
}

function RingFigure({ budget }: { budget: Budget }) {
  const styles = useStyles();
  const words = useWords();
  const { t, format } = words;
  const { isOver, ringAmount } = describeBudget(budget, words);
  const unit = format.units[ringAmount.unit];
  return (
    <>
      <View style={styles.ringLabel}>
        <FitText variant="capitals" color="onHeroSoft">
          {t(isOver ? 'today.pastTarget' : 'today.left')}
        </FitText>
      </View>
      <FitText testID="today-left" variant="ring" color="onHero">
        {format.number(ringAmount.value)}
        <Text color="onHero" style={styles.unit}>
          {` ${isOver ? t('today.unitOver', { unit }) : unit}`}
        </Text>
      </FitText>
    </>
  );
}

function Stat({ label, bytes, testID }: { label: string; bytes?: number; testID: string }) {
  const styles = useStyles();
  const { format } = useWords();
  const isLargeText = useLargeText();
  return (
    <View accessible style={[styles.stat, !isLargeText && layout.fill]}>
      <Caption color="onHeroSoft" centered>
        {label}
      </Caption>
      <Text testID={bytes === undefined ? undefined : testID} variant="section" color="onHero">
        {bytes === undefined ? '–' : format.amount(bytes)}
      </Text>
    </View>
  );
}

/** With no budget yet, it holds its place around a spinner. */
export function Hero({ budget }: { budget: Budget | null }) {
  const styles = useStyles();
  const colors = useColors();
  const words = useWords();
  const { t } = words;
  const { mode } = usePlan();
  const isLive = useAppState(selectIsLive);
  const isLargeText = useLargeText();
  const note = budget && describeBudget(budget, words).note;
  const calmColor = isLive ? colors.ring : colors.ringStale;

  return (
    <LinearGradient
      colors={[colors.heroFrom, colors.heroTo]}
      start={[0, 0]}
      end={[1, 1]}
      style={styles.card}
    >
      <LineArt />
      <View style={layout.spread}>
        <View style={layout.tightRow}>
          <Mark size={20} color={colors.ring} />
          <Text variant="strong" color="onHero">
            {t('appName')}
          </Text>
        </View>
        <View style={styles.chip}>
          <Text variant="action" color="onHero">
            {t(`modes.${mode}.name`)}
          </Text>
        </View>
      </View>

      <View style={layout.centered}>
        <Ring
          testID="today-ring"
          size={isLargeText ? 240 : 200}
          thickness={14}
          fraction={budget?.ringFraction ?? 0}
          color={budget && isAlarming(budget.standing) ? colors.ringOver : calmColor}
          trackColor={colors.heroLine}
        >
          {budget ? <RingFigure budget={budget} /> : <Spinner color="ring" />}
        </Ring>
      </View>

      {note && (
        <View style={[layout.tightRow, styles.chip, styles.note]}>
          <Icon
            name={budget.standing === 'planUsedUp' ? 'ban-outline' : 'information-circle-outline'}
            size={16}
            color="onHero"
          />
          <Text variant="action" color="onHero">
            {note}
          </Text>
        </View>
      )}

      <View style={[styles.stats, !isLargeText && styles.statsRow]}>
        <Stat testID="today-used" label={t('today.used')} bytes={budget?.usedTodayBytes} />
        {!isLargeText && <View style={styles.divider} />}
        <Stat testID="today-target" label={t('today.target')} bytes={budget?.today.targetBytes} />
      </View>
    </LinearGradient>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: 8,
    padding: SPACE.card,
    borderRadius: RADIUS.hero,
    overflow: 'hidden',
    backgroundColor: colors.heroTo,
  },
  artRight: { position: 'absolute', top: 0, right: 0, opacity: 0.6 },
  artLeft: { position: 'absolute', bottom: 20, left: 0, opacity: 0.6 },
  chip: {
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADIUS.menu,
    backgroundColor: colors.heroChip,
  },
  note: { alignSelf: 'center', marginTop: 4 },
  ringLabel: { alignSelf: 'stretch', marginHorizontal: 10 },
  unit: { fontSize: 17, lineHeight: 48, fontWeight: '500', letterSpacing: 0 },
  stats: { gap: 8, marginTop: 6 },
  statsRow: { flexDirection: 'row' },
  stat: { alignItems: 'center', justifyContent: 'space-between' },
  divider: { width: 1, backgroundColor: colors.heroLine },
}));

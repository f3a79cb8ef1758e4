import { View } from 'react-native';

import type { Moment } from '../../src/calendar/moment';
import type { Scheme } from '../../src/theme/colors';
import { RADIUS } from '../../src/theme/metrics';
import { themedStyles } from '../../src/theme/theme';
import { faceAt } from '../../src/widgets/faceAt';
import type { WidgetColors, WidgetKind, WidgetSnapshot } from '../../src/widgets/snapshot';
import { FitText } from '../ui/FitText';
import { Icon } from '../ui/Icon';
import { useLargeText } from '../ui/LargeText';
import { layout } from '../ui/layout';
import { Mark } from '../ui/Mark';
import { Ring } from '../ui/Ring';
import { Eyebrow, Text } from '../ui/Text';

const PROMPT_ICONS = { lock: 'lock-closed-outline', refresh: 'refresh-outline' } as const;

interface FaceProps {
  face: NonNullable<ReturnType<typeof faceAt>>;
  colors: WidgetColors;
}

function TodayRing({ face, colors, caption }: FaceProps & { caption: string }) {
  const styles = useStyles();
  return (
    <View style={styles.today}>
      <Ring
        size={104}
        thickness={9}
        fraction={face.ringFraction}
        color={face.isLive ? colors.ring : colors.stale}
        trackColor={colors.track}
      >
        <FitText variant="section">{face.texts.amount}</FitText>
        <FitText variant="small" color="secondary">
          {face.texts.caption}
        </FitText>
      </Ring>
      <Text variant="small" color="secondary" centered>
        {caption}
      </Text>
    </View>
  );
}

function Footnotes({ face, colors, centered }: FaceProps & { centered?: boolean }) {
  return (
    <>
      {face.texts.note !== '' && (
        <View style={layout.tightRow}>
          {face.planUsedUp && <Icon name="ban-outline" size={12} color="over" />}
          <Text variant="smallLabel" centered={centered} style={{ color: colors.note }}>
            {face.texts.note}
          </Text>
        </View>
      )}
      <Text variant="small" color="secondary" centered={centered}>
        {face.stamp}
      </Text>
    </>
  );
}

function CycleSummary({ face, colors }: FaceProps) {
  const styles = useStyles();
  const fill = face.isLive ? colors.bar : colors.stale;
  return (
    <View style={[styles.cycle, !useLargeText() && styles.besideRing]}>
      <Eyebrow>{face.texts.cycleTitle}</Eyebrow>
      <Text variant="section">{face.texts.cycleLeft}</Text>
      <View style={[styles.bar, { backgroundColor: colors.track }]}>
        <View
          style={[styles.bar, { width: `${face.cycleFraction * 100}%`, backgroundColor: fill }]}
        />
      </View>
      <Text variant="small" color="secondary">
        {face.texts.cycleDetail}
      </Text>
      <Footnotes face={face} colors={colors} />
    </View>
  );
}

function Prompt({ prompt, colors }: { prompt: WidgetSnapshot['prompt']; colors: WidgetColors }) {
  const styles = useStyles();
  return (
    <>
      <View style={[layout.centered, styles.disc, { backgroundColor: colors.iconTint }]}>
        {prompt.icon === 'mark' ? (
          <Mark size={20} color={colors.icon} />
        ) : (
          <Icon name={PROMPT_ICONS[prompt.icon]} />
        )}
      </View>
      <Text variant="action" centered>
        {prompt.text}
      </Text>
    </>
  );
}

interface Props extends Pick<Moment, 'now' | 'zone'> {
  kind: WidgetKind;
  snapshot: WidgetSnapshot;
  scheme: Scheme;
}

/** A widget as the home screen draws it, from the snapshot alone. */
export function WidgetPreview({ kind, snapshot, scheme, ...moment }: Props) {
  const styles = useStyles();
  const isLargeText = useLargeText();
  const face = faceAt(snapshot, moment);
  const colors = snapshot.colors[scheme];
  const shape = kind === 'ring' ? styles.square : face && styles.wide;

  return (
    <View style={[layout.centered, styles.card, !isLargeText && shape]}>
      {!face && <Prompt prompt={snapshot.prompt} colors={colors} />}
      {face && kind === 'ring' && (
        <>
          <TodayRing face={face} colors={colors} caption={face.texts.target} />
          <Footnotes face={face} colors={colors} centered />
        </>
      )}
      {face && kind === 'overview' && (
        <>
          <TodayRing face={face} colors={colors} caption={face.texts.usedOfTarget} />
          <CycleSummary face={face} colors={colors} />
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { minHeight: 168, padding: 12, borderRadius: RADIUS.hero, backgroundColor: colors.surface },
  square: { width: 168, alignSelf: 'center' },
  wide: { flexDirection: 'row' },
  today: { alignItems: 'center', gap: 5, maxWidth: '100%' },
  cycle: { gap: 4, maxWidth: '100%' },
  besideRing: {
    flex: 1,
    marginLeft: 10,
    paddingLeft: 12,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
  bar: { height: 7, borderRadius: RADIUS.round },
  disc: { width: 42, height: 42, marginBottom: 8, borderRadius: RADIUS.round },
}));

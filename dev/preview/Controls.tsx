import { View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '../../components/ui/Card';
import { layout } from '../../components/ui/layout';
import { Tappable } from '../../components/ui/Tappable';
import { Caption, Eyebrow, Text } from '../../components/ui/Text';
import { GB, MB } from '../../src/amounts/units';
import { DAY_MS, HOUR_MS } from '../../src/calendar/dates';
import { RADIUS } from '../../src/theme/metrics';
import { themedStyles } from '../../src/theme/theme';
import { sampleHabits } from '../phone/sampleApps';
import type { Traffic } from '../phone/traffic';
import { SCENARIOS } from '../scenarios';
import { usePhoneTime } from './usePhoneTime';

const ZONES = ['Europe/Berlin', 'Asia/Kathmandu', 'Australia/Sydney', 'America/Los_Angeles'];

type Chip = [label: string, onPress: () => void, isOn?: boolean];

function Group({ title, chips }: { title: string; chips: Chip[] }) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title} style={layout.tightStack}>
      <Eyebrow>{title}</Eyebrow>
      <View style={styles.chips}>
        {chips.map(([label, onPress, isOn]) => (
          <Tappable key={label} onPress={onPress} style={[styles.chip, isOn && styles.on]}>
            <Text variant="action" color={isOn ? 'onAccent' : 'text'}>
              {label}
            </Text>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

export function Controls() {
  const { phone } = window;
  const state = useStore(phone.state);
  const time = usePhoneTime().wallTime.replace('T', ' ');

  /** As if the user came back to the app after the change. */
  const then = (change: () => void) => () => {
    change();
    phone.resume();
  };
  const spend = (bytes: number, more?: Partial<Traffic>) =>
    then(() => {
      const at = new Date(phone.services.clock.now()).toISOString();
      phone.use({ at, bytes, app: sampleHabits(1)[0]?.app, ...more });
    });
  const setting = <Key extends keyof typeof state>(
    label: string,
    key: Key,
    value: (typeof state)[Key],
  ): Chip => [label, then(() => phone.state.setState({ [key]: value })), state[key] === value];

  return (
    <Card style={layout.stack}>
      <Group
        title="Use data"
        chips={[
          ['+50 MB', spend(50 * MB)],
          ['+250 MB', spend(250 * MB)],
          ['+1 GB tethered', spend(GB, { app: 'tethering' })],
          ['+1 GB on Wi-Fi', spend(GB, { network: 'wifi' })],
        ]}
      />
      <Group
        title={`Clock: ${time}`}
        chips={[
          ['+1 hour', () => phone.moveClock(HOUR_MS)],
          ['+1 day', then(() => phone.moveClock(DAY_MS))],
          ['−1 day', then(() => phone.moveClock(-DAY_MS))],
          ['Run the background task', () => void phone.backgroundRefresh()],
        ]}
      />
      <Group
        title="Zone"
        chips={[null, ...ZONES].map((zone) =>
          setting(zone?.split('/')[1]?.replace('_', ' ') ?? 'Local', 'zone', zone),
        )}
      />
      <Group
        title="Android"
        chips={[
          setting('Access on', 'access', 'granted'),
          setting('Access off', 'access', 'denied'),
          setting('Notifications on', 'allowsNotifications', true),
          setting('Notifications off', 'allowsNotifications', false),
        ]}
      />
      <Group
        title="Reads"
        chips={[
          setting('Normal', 'fault', 'none'),
          setting('Slow', 'fault', 'slow'),
          setting('Failing', 'fault', 'throws'),
        ]}
      />
      <Group
        title="Start a scenario"
        chips={Object.keys(SCENARIOS).map((name) => [
          name,
          () => location.assign(`?scenario=${name}`),
        ])}
      />
      <View>
        <Eyebrow>Notifications sent</Eyebrow>
        {state.notifications.length === 0 && <Caption>None yet</Caption>}
        {state.notifications.map(({ when, text }, index) => (
          <Caption
            key={index}
          >{`${phone.services.clock.wallTime(when).slice(11)} ${text}`}</Caption>
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    paddingHorizontal: 11,
    paddingVertical: 6,
    borderRadius: RADIUS.round,
    backgroundColor: colors.soft,
  },
  on: { backgroundColor: colors.accent },
}));

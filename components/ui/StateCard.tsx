import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { IconTile, type IconName } from './Icon';
import { TINTS, type Tone } from './Notice';
import { Spinner } from './Spinner';
import { Caption, Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  body: string;
  tone?: Tone;
  testID?: string;
}

/** Stands where content would be, and says what to do next. Its children are its actions. */
export function StateCard(props: PropsWithChildren<Props>) {
  const { icon, title, body, tone = 'accent', testID, children } = props;
  return (
    <Card testID={testID} style={styles.card}>
      <IconTile name={icon} size={56} color={tone} background={TINTS[tone]} round />
      <Text role="heading" variant="section" centered>
        {title}
      </Text>
      <Text color="secondary" centered>
        {body}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}

export function LoadingCard({ text }: { text: string }) {
  return (
    <Card style={styles.card}>
      <Spinner />
      <Caption centered>{text}</Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: 26 },
  actions: { alignSelf: 'stretch', gap: 6, marginTop: 8, marginBottom: -8 },
});

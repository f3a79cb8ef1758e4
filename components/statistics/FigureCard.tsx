import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { Eyebrow, Text } from '../ui/Text';

interface Props {
  eyebrow: string;
  figure: string;
  detail?: ReactNode;
  action?: ReactNode;
  testID?: string;
}

/** A card that leads with one large figure. */
export function FigureCard(props: PropsWithChildren<Props>) {
  const { eyebrow, figure, detail, action, testID, children } = props;
  return (
    <Card>
      <View style={layout.spread}>
        <View testID={testID} accessible aria-live="polite" style={layout.contained}>
          <Eyebrow>{eyebrow}</Eyebrow>
          <Text variant="title">{figure}</Text>
        </View>
        {action}
        {detail && <View style={layout.wholeLine}>{detail}</View>}
      </View>
      {children}
    </Card>
  );
}

import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import type { FreeAppChoice } from '../../src/plan/freeAppChoices';
import { isFreeApp, type Plan } from '../../src/plan/plan';
import { AppIcon } from '../statistics/AppIcon';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

/** Reaches the rows past the list, so that a pick does not lay all of it out again. */
export const PickedAppsContext = createContext<Plan['freeApps']>([]);

interface Props {
  app: FreeAppChoice;
  onToggle: (app: FreeAppChoice) => void;
}

export function FreeAppRow({ app, onToggle }: Props) {
  const checked = isFreeApp({ freeApps: use(PickedAppsContext) }, app.packageName);
  const { label, iconUri } = app;
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onToggle(app)}
      style={[layout.row, styles.row]}
    >
      <AppIcon kind="app" iconUri={iconUri} />
      <Text variant="label" style={layout.fill}>
        {label}
      </Text>
      <Icon
        name={checked ? 'checkbox' : 'square-outline'}
        size={24}
        color={checked ? 'accent' : 'secondary'}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 16, paddingVertical: 10 } });

import { RADIUS, TOUCH_SIZE } from '../../src/theme/metrics';
import { themedStyles } from '../../src/theme/theme';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Spinner } from './Spinner';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

export interface ButtonProps extends Omit<TappableProps, 'children' | 'style'> {
  label: string;
  busy?: boolean;
}

const LABEL_COLORS = { filled: 'onAccent', tinted: 'accent', destructive: 'over' } as const;

export function Button({
  label,
  busy,
  disabled,
  kind = 'filled',
  ...props
}: ButtonProps & { kind?: keyof typeof LABEL_COLORS }) {
  const styles = useStyles();
  const color = disabled ? 'secondary' : LABEL_COLORS[kind];
  return (
    <Tappable
      {...props}
      disabled={disabled || busy}
      style={[styles.button, disabled ? styles.disabled : styles[kind]]}
    >
      {busy && <Spinner color={color} />}
      <Text variant="label" color={color} centered>
        {label}
      </Text>
    </Tappable>
  );
}

export function TextButton({ label, icon, ...props }: ButtonProps & { icon?: IconName }) {
  const styles = useStyles();
  return (
    <Tappable {...props} style={styles.text}>
      <Text variant="action" color="accent">
        {label}
      </Text>
      {icon && <Icon name={icon} size={15} />}
    </Tappable>
  );
}

export function IconButton({ label, icon, busy, ...props }: ButtonProps & { icon: IconName }) {
  const styles = useStyles();
  return (
    <Tappable {...props} aria-label={label} aria-busy={busy} style={[layout.centered, styles.icon]}>
      {busy ? <Spinner /> : <Icon name={icon} color="text" />}
    </Tappable>
  );
}

/** An icon with no disc around it, for inside a card or a heading. */
export function BareIconButton({ label, icon, ...props }: ButtonProps & { icon: IconName }) {
  const styles = useStyles();
  return (
    <Tappable {...props} aria-label={label} style={[layout.centered, styles.bare]}>
      <Icon name={icon} size={22} />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
  },
  filled: { backgroundColor: colors.accent },
  tinted: { backgroundColor: colors.tint },
  destructive: { backgroundColor: colors.overTint },
  disabled: { backgroundColor: colors.border },
  text: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  icon: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  bare: { width: TOUCH_SIZE, height: TOUCH_SIZE },
}));

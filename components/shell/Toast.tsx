import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWords } from '../../src/i18n/useWords';
import { RADIUS } from '../../src/theme/metrics';
import { themedStyles } from '../../src/theme/theme';
import { BareIconButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import type { Tone } from '../ui/Notice';
import { Rise } from '../ui/Rise';
import { Text } from '../ui/Text';

const BRIEF_MS = 4000;

interface Message {
  tone: Tone;
  text: string;
  /** Goes away by itself. Any other stays until it is closed or replaced. */
  isBrief?: boolean;
}

const ToastContext = createContext<(message: Message | null) => void>(() => {});

export function useToast() {
  return use(ToastContext);
}

export function ToastProvider({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { t } = useWords();
  const { top } = useSafeAreaInsets();
  const [message, setMessage] = useState<Message | null>(null);

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message.text);
    if (!message?.isBrief) return;
    const timer = setTimeout(() => setMessage(null), BRIEF_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message && (
        <View
          style={[layout.readable, styles.place, message.isBrief && styles.passThrough, { top }]}
        >
          <Rise distance={-10} style={[layout.row, styles.toast]}>
            <Icon
              name={message.tone === 'good' ? 'checkmark-circle' : 'alert-circle'}
              color={message.tone}
            />
            <Text role="alert" style={styles.text}>
              {message.text}
            </Text>
            {!message.isBrief && (
              <BareIconButton
                icon="close"
                label={t('common.closeMessage')}
                onPress={() => setMessage(null)}
              />
            )}
          </Rise>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = themedStyles((colors) => ({
  place: { position: 'absolute', padding: 12 },
  passThrough: { pointerEvents: 'none' },
  toast: {
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: RADIUS.menu,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  text: { flex: 1, paddingVertical: 16, fontWeight: '500' },
}));

import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { App } from '../../app/App';
import { layout } from '../../components/ui/layout';
import type { Runtime } from '../../src/runtime/createRuntime';
import { RuntimeContext } from '../../src/runtime/hooks';
import { colorsFor } from '../../src/theme/colors';
import { ColorsContext, themedStyles, useSystemScheme } from '../../src/theme/theme';
import './asOnAndroid.css';
import { SidePanel } from './SidePanel';
import { SystemBars } from './SystemBars';
import { SystemScreen } from './SystemScreen';

const FRAMED_FROM_WIDTH = 600;
const EDGE_TO_EDGE = { top: 32, bottom: 20, left: 0, right: 0 };
const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

function Desk({ runtime }: { runtime: Runtime }) {
  const styles = useStyles();
  const isFramed = useWindowDimensions().width >= FRAMED_FROM_WIDTH;
  const systemScreen = useStore(window.phone.state, (state) => state.systemScreen);

  return (
    <View style={[layout.fill, isFramed && styles.desk]}>
      <View style={isFramed ? styles.frame : layout.fill}>
        <SafeAreaInsetsContext value={isFramed ? EDGE_TO_EDGE : NO_INSETS}>
          <View style={[StyleSheet.absoluteFill, { display: systemScreen ? 'none' : 'flex' }]}>
            <App runtime={runtime} />
          </View>
          {systemScreen && <SystemScreen screen={systemScreen} />}
        </SafeAreaInsetsContext>
        {isFramed && <SystemBars />}
      </View>
      {isFramed && <SidePanel />}
    </View>
  );
}

/** The app in a phone frame beside its home screen and controls, or alone in a small window. */
export function Preview({ runtime }: { runtime: Runtime }) {
  const accent = useStore(runtime.store, (state) => state.preferences.accent);
  return (
    <RuntimeContext value={runtime}>
      <ColorsContext value={colorsFor(accent, useSystemScheme())}>
        <Desk runtime={runtime} />
      </ColorsContext>
    </RuntimeContext>
  );
}

const useStyles = themedStyles((colors) => ({
  desk: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'scroll',
    justifyContent: 'center',
    alignItems: 'center',
    gap: 28,
    padding: 16,
    backgroundColor: colors.border,
  },
  frame: {
    width: 406,
    height: '100%',
    maxHeight: 860,
    overflow: 'hidden',
    borderWidth: 8,
    borderRadius: 44,
    borderColor: '#0A0C0D',
    boxShadow: `0 18px 50px ${colors.shadow}`,
  },
}));

import { useStore } from 'zustand';

import { FullScreenState } from '../../components/shell/FullScreenState';
import { Button } from '../../components/ui/Button';
import { SwitchCard } from '../../components/ui/SwitchCard';
import type { PhoneState } from '../phone/phone';

type Shown = NonNullable<PhoneState['systemScreen']>;

function titleOf(screen: Shown): string {
  if (screen.name === 'appInfo') return `App info: ${screen.packageName}`;
  if (screen.name === 'share') return `Share ${screen.fileName}`;
  return { usageAccess: 'Usage access', notifications: 'Notifications', battery: 'Battery' }[
    screen.name
  ];
}

function download(fileName: string, content: string) {
  const href = `data:text/csv;charset=utf-8,${encodeURIComponent(content)}`;
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

/** Stands in for the screens of Android's own that the app opens. */
export function SystemScreen({ screen }: { screen: Shown }) {
  const { phone } = window;
  const { access, allowsNotifications } = useStore(phone.state);

  return (
    <FullScreenState
      tone="accent"
      icon="logo-android"
      title={titleOf(screen)}
      body="On a phone, this is a screen of Android’s own."
    >
      {screen.name === 'usageAccess' && (
        <SwitchCard
          icon="shield-checkmark-outline"
          title="Permit usage access"
          subtitle="Gigaday"
          on={access === 'granted'}
          onChange={(on) => phone.setAccess(on ? 'granted' : 'denied')}
        />
      )}
      {screen.name === 'notifications' && (
        <SwitchCard
          icon="notifications-outline"
          title="Allow notifications"
          subtitle="Gigaday"
          on={allowsNotifications}
          onChange={(on) => phone.state.setState({ allowsNotifications: on })}
        />
      )}
      {screen.name === 'share' && (
        <Button
          kind="tinted"
          label="Download"
          onPress={() => download(screen.fileName, screen.content)}
        />
      )}
      <Button label="Back to Gigaday" onPress={phone.resume} />
    </FullScreenState>
  );
}

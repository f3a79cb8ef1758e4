/** Stands in for GigadayModule.kt, on top of the simulated phone. */
export function nativeModuleOn(phone) {
  const { usage, clock, widgets, notifier, device } = phone.services;
  const readUids = async (fromMs, toMs) =>
    (await usage.readApps(fromMs, toMs)).map(({ uid, bytes, foregroundBytes }) => ({
      uid,
      bytes,
      foregroundBytes,
    }));
  const functions = {
    zone: clock.zone,
    wallTime: clock.wallTime,
    startOfHour: clock.startOfHour,
    hasUsageAccess: usage.hasPermission,
    readDaily: usage.readDaily,
    readPeriods: usage.readPeriods,
    readUids,
    readUidDaily: usage.readUidDaily,
    identify: async (uids) =>
      (await usage.listInstalledApps()).filter(({ uid }) => uids.includes(uid)),
    listInstalledApps: usage.listInstalledApps,
    publishSnapshot: (json) => widgets.publish(JSON.parse(json)),
    requestPin: widgets.requestPin,
    setAlertsOn: widgets.setAlertsOn,
    canPostAlerts: notifier.hasPermission,
    postAlert: notifier.schedule,
    cancelAlert: notifier.cancel,
    openUsageAccessSettings: async () => usage.openSettings(),
    openNotificationSettings: async () => notifier.openSettings(),
    openBatterySettings: async () => device.openBatterySettings(),
    openAppInfo: async (packageName) => device.openAppInfo(packageName ?? undefined),
  };
  return Object.fromEntries(Object.entries(functions).map(([name, body]) => [name, jest.fn(body)]));
}

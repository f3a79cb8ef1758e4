import { CHAT, VIDEO } from '../support/phone';

export const MB = 1024 ** 2;
export const APPS = [VIDEO, CHAT, { uid: 10003, packageName: 'example.maps', label: 'Wayfinder' }];

const VPN = { uid: 10004, packageName: 'example.vpn', label: 'Tunnel' };
const SOURCES = [...APPS, ...APPS, 'tethering', 'removed', 'other-profile', undefined];

/** Gives the phone some traffic between two instants, and keeps a copy for the recount. */
export function addTraffic({ dice, phone, traffic }, count, fromMs, toMs = fromMs) {
  for (let added = 0; added < count; added++) {
    const ms = dice.between(fromMs, toMs);
    const entry = {
      at: new Date(ms).toISOString(),
      bytes: dice.between(1, dice.chance(0.02) ? 5000 * MB : 200 * MB),
      network: dice.chance(0.15) ? 'wifi' : 'mobile',
      sim: dice.pick(['A', 'B']),
      app: dice.pick(SOURCES),
      vpn: dice.chance(0.1) ? VPN : undefined,
    };
    phone.use(entry);
    traffic.push({ ...entry, ms });
  }
}

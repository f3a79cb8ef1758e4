import type { Moment } from '../calendar/moment';
import type { WidgetSnapshot } from './snapshot';

/** What a widget shows at a moment. For the previews: the home screen's own choice is made natively. */
export function faceAt({ face }: WidgetSnapshot, { now, zone }: Pick<Moment, 'now' | 'zone'>) {
  if (!face || face.zone !== zone || now < face.validFromMs || now >= face.expiresAtMs) return null;
  const stale = face.staleStamps.findLast(({ fromMs }) => fromMs <= now);
  return { ...face, isLive: !stale, stamp: stale?.text ?? face.texts.stamp };
}

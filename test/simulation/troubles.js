import { KEYS } from './disk';

/** What can be wrong with the phone for a while: how likely it is, and what sets it off. */
export const TROUBLES = {
  'reads are slow': [0.35, ({ phone }) => phone.setFault('slow')],
  'reads fail': [0.05, ({ phone }) => phone.setFault('throws')],
  'reads fail at times': [0.12, (life) => (life.flakiness = 0.4)],
  'access is revoked': [0.05, ({ phone }) => phone.setAccess('denied')],
  'writes are slow': [0.15, ({ disk }) => (disk.isSlow = true)],
  'writes fail': [
    0.15,
    ({ disk, dice }) => (disk.unwritable = dice.some([...KEYS, 'plan.unreadable'])),
  ],
  'storage will not open': [0.08, ({ disk, dice }) => (disk.unreadable = dice.some(KEYS, 0.25))],
  'a kill is coming': [0.2, (life) => (life.writesUntilKill = life.dice.between(1, 8))],
};

export function endTroubles(life) {
  life.phone.setFault('none');
  life.phone.setAccess('granted');
  Object.assign(life, { flakiness: 0, writesUntilKill: Infinity });
  Object.assign(life.disk, { unreadable: [], unwritable: [], isSlow: false });
}

export function drawTroubles(life) {
  endTroubles(life);
  for (const [name, [probability, begin]] of Object.entries(TROUBLES)) {
    if (life.dice.chance(probability)) life.note(name, begin(life));
  }
}

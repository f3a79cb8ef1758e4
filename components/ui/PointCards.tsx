import type { ParseKeys } from 'i18next';

import { useWords } from '../../src/i18n/useWords';
import type { IconName } from './Icon';
import { MenuCard } from './MenuCard';

type Stem<Key> = Key extends `${infer Start}.body` ? Start : never;

/** A group of strings that has a `title` and a `body`, and its icon. */
export type Point = [textKey: Stem<ParseKeys>, icon: IconName];

export function PointCards({ points }: { points: Point[] }) {
  const { t } = useWords();
  return points.map(([key, icon]) => (
    <MenuCard key={key} icon={icon} title={t(`${key}.title`)} subtitle={t(`${key}.body`)} />
  ));
}

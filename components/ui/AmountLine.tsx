import { Trans } from 'react-i18next';

import { useWords } from '../../src/i18n/useWords';
import { layout } from './layout';
import { Caption, Text, type TextProps } from './Text';

interface Props extends TextProps {
  textKey: 'cycle.used' | 'cycle.left' | 'cycle.over' | 'plan.perDay';
  amount: string;
  date?: string;
}

/** A quiet sentence whose amount stands out, wherever the language puts it. */
export function AmountLine({ textKey, amount, date, ...props }: Props) {
  const { t } = useWords();
  return (
    <Caption {...props}>
      <Trans
        t={t}
        i18nKey={textKey}
        values={{ amount, date }}
        components={{ b: <Text variant="caption" style={layout.bold} /> }}
      />
    </Caption>
  );
}

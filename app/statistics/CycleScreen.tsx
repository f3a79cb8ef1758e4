import { FiguresGate } from '../../components/shell/FiguresGate';
import { CycleReport } from '../../components/statistics/CycleReport';
import { useWords } from '../../src/i18n/useWords';
import type { ScreenProps } from '../../src/navigation/routes';

export default function CycleScreen({ route }: ScreenProps<'Cycle'>) {
  const { date } = route.params;
  const title = useWords().format.date(date, 'month');
  return (
    <FiguresGate title={title}>
      <CycleReport title={title} date={date} />
    </FiguresGate>
  );
}

import { NoFigures } from '../../components/shell/FiguresGate';
import { Sheet } from '../../components/shell/Sheet';
import { WhySum } from '../../components/today/WhySum';
import { useWords } from '../../src/i18n/useWords';
import { useBudget, usePlan } from '../../src/runtime/hooks';

export default function WhySheet() {
  const { t } = useWords();
  const { mode } = usePlan();
  const budget = useBudget();
  return (
    <Sheet title={t('why.title')} intro={t(`why.${mode}.intro`)}>
      {budget ? <WhySum budget={budget} /> : <NoFigures />}
    </Sheet>
  );
}

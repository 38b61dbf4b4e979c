import { Banner } from '../../components/feedback/Banner';
import type { ImportPlan } from '../../domain/backup/importPlan';
import { formatCount } from '../../domain/text';

export function ImportWarnings({ plan }: { plan: ImportPlan }) {
  return (
    <>
      {plan.repairedComboCount > 0 && (
        <Banner
          tone="warning"
          title={`Missing effect in ${formatCount(plan.repairedComboCount, 'combo')}`}
          message="Lights Off replaces an effect that is neither in the file nor on this phone."
        />
      )}
      {plan.skippedCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(plan.skippedCount, 'item')} left out`}
          message="A favorite, slot or adjustment is left out when its effect or combo is neither in the file nor on this phone."
        />
      )}
    </>
  );
}

import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactElement } from 'react';
import type { PlanSummary } from '../../core/commands/plans/browse';
import { useT } from '../../i18n';
import { useRead } from '../../queries/read';
import { Group, Row } from '../../ui/Group';
import { useToast } from '../../ui/Toast';
import { useNavigator } from '../routes';
import { useAct } from '../shared/act';
import { Sheet } from '../shared/Sheet';
import { usePlanDetails } from './PlanCard';
import { useStartPlan } from './start-plan';

export function AddToPlanRow({ itemId }: { itemId: string }): ReactElement {
  const t = useT();
  const act = useAct();
  const toast = useToast();
  const navigation = useNavigator();
  const startPlan = useStartPlan();
  const detailsOf = usePlanDetails();
  const plans = useRead('listPlans') ?? [];
  const [open, setOpen] = useState(false);
  const holding = plans.filter((plan) => plan.itemIds.includes(itemId));

  function start(): void {
    setOpen(false);
    void startPlan([itemId]);
  }

  async function choose(plan: PlanSummary): Promise<void> {
    setOpen(false);
    if (holding.includes(plan)) navigation.navigate('Plan', { id: plan.id });
    else if ((await act((api) => api.addStops(plan.id, [itemId]))).ok)
      toast({ text: t('plans.addedTo', { name: plan.name }) });
  }

  return (
    <>
      <Row
        icon={Route}
        title={t('plans.addTo')}
        detail={holding.length > 0 ? t('plans.inPlans', { names: holding.map(({ name }) => name).join(', ') }) : ''}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('plans.addTo')} onClose={() => setOpen(false)}>
          <Group>
            <Row icon={Plus} tone="accent" title={t('plans.new')} onPress={start} />
            {plans.map((plan) => (
              <Row
                key={plan.id}
                icon={holding.includes(plan) ? Check : Route}
                title={plan.name}
                detail={holding.includes(plan) ? t('plans.alreadyIn') : detailsOf(plan)}
                onPress={() => void choose(plan)}
              />
            ))}
          </Group>
        </Sheet>
      )}
    </>
  );
}

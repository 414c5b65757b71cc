import { useNavigator } from '../routes';
import { useAct } from '../shared/act';

/** Opens a new plan that starts with these items. Resolves with whether it did. */
export function useStartPlan(): (itemIds: string[]) => Promise<boolean> {
  const act = useAct();
  const navigation = useNavigator();
  return async (itemIds) => {
    const { ok } = await act((api) => api.checkFeature('plans'));
    if (ok) navigation.navigate('NewPlan', { itemIds });
    return ok;
  };
}

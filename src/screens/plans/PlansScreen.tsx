import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useT } from '../../i18n';
import { useRead } from '../../queries/read';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { space } from '../../ui/theme';
import { Screen } from '../shared/Screen';
import { PlanCard } from './PlanCard';
import { useStartPlan } from './start-plan';

const USUAL_CARD = 400;

const styles = StyleSheet.create({
  content: { padding: space.sm },
  cell: { paddingHorizontal: space.sm, paddingBottom: space.xl },
  action: { marginRight: space.sm },
});

export function PlansScreen(): ReactElement {
  const t = useT();
  const plans = useRead('listPlans');
  const startPlan = useStartPlan();
  const columns = Math.max(1, Math.floor(useWindowDimensions().width / USUAL_CARD));
  const newPlan = { kind: 'primary', icon: Plus, label: t('plans.new'), onPress: () => void startPlan([]) } as const;
  const empty = (
    <EmptyState icon={Route} title={t('plans.empty')} text={t('plans.emptyText')}>
      <Button {...newPlan} />
    </EmptyState>
  );

  return (
    <Screen
      kind="tab"
      title={t('common.tabs.Plans')}
      scrolls={false}
      actions={plans?.length ? <Button {...newPlan} style={styles.action} /> : null}
    >
      <List
        data={plans}
        numColumns={columns}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <PlanCard plan={item} />
          </View>
        )}
        ListEmptyComponent={plans ? empty : null}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

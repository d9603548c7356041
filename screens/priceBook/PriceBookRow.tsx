import { ListItem } from '@rneui/base';
import { memo, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/layout/Stacks';
import { ListRow } from '../../components/lists/ListRow';
import { useOpenSheet } from '../../components/sheets/sheetContext';
import type { Task } from '../../domain/entities/task';
import { calculateTaskMargin, type ShopRates } from '../../domain/margins/taskMargins';
import { formatCompactMoney } from '../../domain/money';
import { calculateTaskPriceCents } from '../../domain/pricing';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import { SWIPE_ACTION_WIDTH, usePriceBookStyles } from '../../styles/priceBookStyles';
import { DeleteTaskSheet } from './DeleteTaskSheet';
import { MarginWarningBadge } from './MarginWarningBadge';

function SwipeableTaskRow({ task, rates }: { task: Task; rates: ShopRates }): ReactElement {
  const styles = usePriceBookStyles();
  const navigation = useAppNavigation();
  const openSheet = useOpenSheet();
  const confirmDelete = (): void => openSheet(<DeleteTaskSheet task={task} />);

  // Screen readers delete through the row's accessibility action.
  const renderDeleteAction = (closeRow: () => void): ReactElement => (
    <Touchable
      aria-hidden
      tabIndex={-1}
      onPress={() => {
        closeRow();
        confirmDelete();
      }}
      style={styles.deleteAction}
      testID="swipe-delete"
    >
      <Icon name="trash-can-outline" color="error" />
      <AppText variant="caption" color="error">
        {t('common.delete')}
      </AppText>
    </Touchable>
  );
  const badges = task.overridePriceCents !== undefined && (
    <>
      <Badge text={t('priceBook.edited')} icon="pencil-outline" tone="presented" />
      <MarginWarningBadge warning={calculateTaskMargin(task, rates)?.warning} />
    </>
  );
  return (
    // Without the key, a recycled cell would keep the swipe position of its previous task.
    <ListItem.Swipeable
      key={task.id}
      rightWidth={SWIPE_ACTION_WIDTH}
      minSlideWidth={SWIPE_ACTION_WIDTH / 2}
      rightContent={renderDeleteAction}
      containerStyle={styles.swipeableRow}
    >
      <Column fills>
        <ListRow
          title={task.name}
          subtitle={t('priceBook.hours', { count: task.laborHours })}
          amount={formatCompactMoney(calculateTaskPriceCents(task, rates))}
          badges={badges}
          onPress={() => navigation.navigate('TaskEdit', { taskId: task.id })}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={confirmDelete}
          testID="task-row"
        />
      </Column>
    </ListItem.Swipeable>
  );
}

export const PriceBookRow = memo(SwipeableTaskRow);

import type { ReactElement } from 'react';
import { DeleteSheet } from '../../components/sheets/ConfirmSheet';
import type { Task } from '../../domain/entities/task';
import { useAppDispatch } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { deleteTask } from '../../store/thunks/taskThunks';

export function DeleteTaskSheet({
  task,
  onDeleted,
}: {
  task: Task;
  onDeleted?: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <DeleteSheet
      title={t('priceBook.deleteTitle')}
      message={t('priceBook.deleteMessage', { name: task.name })}
      onConfirm={() => dispatch(deleteTask(task.id)).then(onDeleted)}
    />
  );
}

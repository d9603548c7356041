import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { z } from 'zod';
import { ActionButton } from '../../components/buttons/ActionButton';
import { ChipGroup } from '../../components/buttons/ChipGroup';
import { IconAction } from '../../components/buttons/IconAction';
import {
  allowEmpty,
  createNumberField,
  createRequiredTextField,
  createTextField,
  defaultToZero,
  formatMoneyInput,
  moneyField,
} from '../../components/forms/fieldSchemas';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/layout/Screen';
import { useOpenSheet } from '../../components/sheets/sheetContext';
import type { Task } from '../../domain/entities/task';
import { LABOR_HOURS_RANGE, MAX_NOTES_LENGTH } from '../../domain/limits';
import { DEFAULT_CATEGORY } from '../../domain/priceBook/csvRows';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useNewId } from '../../hooks/useNewId';
import { useScreenForm } from '../../hooks/useScreenForm';
import { t } from '../../i18n';
import { selectTaskGroups, selectTasksById } from '../../store/selectors/taskSelectors';
import { createTask, updateTask } from '../../store/thunks/taskThunks';
import { DeleteTaskSheet } from './DeleteTaskSheet';
import { TaskMarginPanel, TaskPriceSummary } from './TaskPriceFigures';

const priceSchema = z.object({
  laborHours: defaultToZero(createNumberField(LABOR_HOURS_RANGE)),
  partsCostCents: defaultToZero(moneyField),
  overridePriceCents: allowEmpty(moneyField),
});

const taskFormSchema = z.object({
  name: createRequiredTextField(),
  category: createTextField().transform(category => category || DEFAULT_CATEGORY),
  ...priceSchema.shape,
  notes: createTextField(MAX_NOTES_LENGTH),
});

function buildFormValues(task: Task | undefined): z.input<typeof taskFormSchema> {
  return {
    name: task?.name ?? '',
    category: task?.category ?? '',
    laborHours: String(task?.laborHours ?? ''),
    partsCostCents: formatMoneyInput(task?.partsCostCents),
    overridePriceCents: formatMoneyInput(task?.overridePriceCents),
    notes: task?.notes ?? '',
  };
}

/** Creates a task, or edits the one named by `taskId`. */
export function TaskEditScreen({
  route,
}: StaticScreenProps<{ taskId: string } | undefined>): ReactElement {
  const dispatch = useAppDispatch();
  const openSheet = useOpenSheet();
  const newTaskId = useNewId();
  const tasksById = useAppSelector(selectTasksById);
  const [task] = useState(route.params && tasksById.get(route.params.taskId));
  const categories = useAppSelector(selectTaskGroups).map(group => group.category);
  const form = useScreenForm({
    schema: taskFormSchema,
    defaultValues: buildFormValues(task),
    onSubmit: (fields, changedFields) =>
      dispatch(task ? updateTask(task.id, changedFields) : createTask(newTaskId, fields)),
  });

  const { control } = form;
  const values = form.watch();
  const priceInputs = priceSchema.safeParse(values).data;
  const deleteAction = task && (
    <IconAction
      icon="trash-can-outline"
      color="error"
      label={t('common.delete')}
      onPress={() => openSheet(<DeleteTaskSheet task={task} onDeleted={form.closeScreen} />)}
    />
  );
  return (
    <Screen
      header={{ title: t(task ? 'priceBook.editTask' : 'priceBook.addTask'), action: deleteAction }}
      toolbar={<TaskPriceSummary inputs={priceInputs} />}
      footer={<SubmitButton form={form} />}
    >
      <TextField
        control={control}
        name="name"
        label={t('priceBook.fields.name')}
        testID="task-name"
      />
      <TextField
        control={control}
        name="laborHours"
        kind="number"
        label={t('priceBook.fields.hours')}
        placeholder="0"
        testID="task-hours"
      />
      <TextField
        control={control}
        name="partsCostCents"
        kind="money"
        label={t('priceBook.fields.partsCost')}
        hint={t('priceBook.partsCostHint')}
        placeholder="0"
        testID="task-parts-cost"
      />
      <TextField
        control={control}
        name="overridePriceCents"
        kind="money"
        label={t('priceBook.override')}
        helpTopic="override"
      />
      {values.overridePriceCents !== '' && (
        <ActionButton
          variant="outline"
          icon="restore"
          title={t('priceBook.removeOverride')}
          onPress={() =>
            form.setValue('overridePriceCents', '', { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
      {priceInputs && <TaskMarginPanel inputs={priceInputs} />}
      <TextField
        control={control}
        name="category"
        label={t('priceBook.fields.category')}
        placeholder={DEFAULT_CATEGORY}
      />
      <ChipGroup
        scrolls
        label={t('priceBook.existingCategories')}
        values={categories}
        selectedValue={values.category}
        getTitle={category => category}
        onSelect={category => form.setValue('category', category, { shouldDirty: true })}
      />
      <TextField
        control={control}
        name="notes"
        kind="multiline"
        label={t('priceBook.fields.notes')}
        hint={t('priceBook.notesHint')}
      />
    </Screen>
  );
}

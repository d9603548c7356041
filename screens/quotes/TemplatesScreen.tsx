import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { HelpButton } from '../../components/buttons/HelpButton';
import { IconAction } from '../../components/buttons/IconAction';
import { Screen } from '../../components/layout/Screen';
import { Column, Row } from '../../components/layout/Stacks';
import { ListRow } from '../../components/lists/ListRow';
import { RecordList } from '../../components/lists/RecordList';
import { DeleteSheet } from '../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../components/sheets/sheetContext';
import { StateMessage } from '../../components/StateMessage';
import type { TemplateSummary } from '../../domain/records/summaries';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { selectTemplates } from '../../store/selectors/quoteSelectors';
import { deleteTemplate, renameTemplate } from '../../store/thunks/templateThunks';
import { TemplateNameSheet } from './TemplateNameSheet';

function TemplateRow({ template: { id, name } }: { template: TemplateSummary }): ReactElement {
  const dispatch = useAppDispatch();
  const openSheet = useOpenSheet();
  const promptRename = (): void =>
    openSheet(
      <TemplateNameSheet
        title={t('templates.rename')}
        initialName={name}
        onSave={newName => dispatch(renameTemplate(id, newName))}
      />,
    );
  const confirmDelete = (): void =>
    openSheet(
      <DeleteSheet
        title={t('templates.deleteTitle')}
        message={t('templates.deleteMessage', { name })}
        onConfirm={() => dispatch(deleteTemplate(id))}
      />,
    );
  return (
    <Row gap="none">
      <Column fills>
        <ListRow title={name} onPress={promptRename} />
      </Column>
      <IconAction
        icon="trash-can-outline"
        color="error"
        label={t('common.deleteItem', { name })}
        onPress={confirmDelete}
      />
    </Row>
  );
}

export function TemplatesScreen(): ReactElement {
  const templates = useAppSelector(selectTemplates);
  return (
    <Screen
      scrolls={false}
      header={{ title: t('templates.title'), action: <HelpButton topic="savedOptions" /> }}
    >
      <RecordList
        data={templates}
        renderItem={({ item }) => <TemplateRow template={item} />}
        header={<AppText variant="secondary">{t('templates.manageHint')}</AppText>}
        emptyState={<StateMessage icon="bookmark-multiple-outline" title={t('templates.empty')} />}
      />
    </Screen>
  );
}

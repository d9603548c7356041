import type { ReactElement } from 'react';
import { MenuRow } from '../../components/buttons/MenuRow';
import { Card } from '../../components/Card';
import { Column } from '../../components/layout/Stacks';
import { MessageSheet } from '../../components/sheets/MessageSheet';
import { useOpenSheet } from '../../components/sheets/sheetContext';
import { useAction } from '../../hooks/useAction';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { selectTemplates } from '../../store/selectors/quoteSelectors';
import { applyTemplate } from '../../store/thunks/templateThunks';

/** The saved options on an empty quote. One tap fills all three tiers. */
export function TemplateChoices({ quoteId }: { quoteId: string }): ReactElement | null {
  const dispatch = useAppDispatch();
  const openSheet = useOpenSheet();
  const templates = useAppSelector(selectTemplates);
  const templateApplication = useAction(async (templateId: string) => {
    const { hasOmittedTasks } = await dispatch(applyTemplate(quoteId, templateId));
    if (hasOmittedTasks) {
      openSheet(
        <MessageSheet
          title={t('templates.omittedTitle')}
          message={t('templates.omittedMessage')}
        />,
      );
    }
  });
  if (templates.length === 0) {
    return null;
  }
  return (
    <Card title={t('templates.title')} icon="bookmark-multiple-outline" helpTopic="savedOptions">
      <Column>
        {templates.map(({ id, name }) => (
          <MenuRow key={id} title={name} onPress={() => templateApplication.run(id)} />
        ))}
      </Column>
    </Card>
  );
}

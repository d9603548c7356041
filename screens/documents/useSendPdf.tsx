import { createRequiredTextField } from '../../components/forms/fieldSchemas';
import { useOpenSheet } from '../../components/sheets/sheetContext';
import { SingleFieldSheet } from '../../components/sheets/SingleFieldSheet';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { selectIsReadOnly } from '../../store/selectors/appSelectors';
import { selectBusinessProfile } from '../../store/selectors/shopSelectors';
import type { OpenDocumentType } from '../../store/slices/documentsSlice';
import { updateBusinessProfile } from '../../store/thunks/shopThunks';

/**
 * Returns the handler of Send PDF. It first asks for the business name while that is empty,
 * except in read-only mode, where the name could not be saved.
 */
export function useSendPdf(entityType: OpenDocumentType, id: string): () => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openSheet = useOpenSheet();
  const needsName = useAppSelector(
    state => selectBusinessProfile(state).name === '' && !selectIsReadOnly(state),
  );
  const openPreview = (): void => navigation.navigate('PdfPreview', { entityType, id });

  function promptName(): void {
    openSheet(
      <SingleFieldSheet
        title={t('pdf.namePromptTitle')}
        label={t('profile.name')}
        hint={t('pdf.namePromptHint')}
        kind="name"
        schema={createRequiredTextField()}
        initialText=""
        onSave={name => dispatch(updateBusinessProfile({ name })).then(openPreview)}
      />,
    );
  }

  return needsName ? promptName : openPreview;
}

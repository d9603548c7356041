import { type ReactElement, useCallback } from 'react';
import { Screen } from '../../components/layout/Screen';
import { LoadingRows, StateMessage } from '../../components/StateMessage';
import type { Entities } from '../../domain/records/entityRecord';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { t } from '../../i18n';
import { describeError } from '../../i18n/errorMessages';
import type { DocumentLoadResult, OpenDocumentType } from '../../store/slices/documentsSlice';
import { loadDocument } from '../../store/thunks/startupThunks';

interface DocumentReference<Type extends OpenDocumentType> {
  entityType: Type;
  id: string;
}

function PendingDocument({ entityType, id }: DocumentReference<OpenDocumentType>): ReactElement {
  const dispatch = useAppDispatch();
  const load = useAsyncResult(
    useCallback(() => dispatch(loadDocument(entityType, id)), [dispatch, entityType, id]),
  );
  return load.status === 'failed' ? (
    <StateMessage
      icon="alert-circle-outline"
      title={describeError(load.error)}
      onRetry={load.retry}
    />
  ) : (
    <LoadingRows />
  );
}

/** Renders `children` with the current version of a quote or invoice, loading it first if needed. */
export function DocumentLoader<Type extends OpenDocumentType>({
  entityType,
  id,
  children,
}: DocumentReference<Type> & {
  children: (document: Entities[Type]) => ReactElement;
}): ReactElement {
  const result = useAppSelector(
    (state): DocumentLoadResult<Type> | undefined => state.documents[entityType][id],
  );
  if (result?.status === 'loaded') {
    return children(result.document);
  }
  return (
    <Screen header={{ title: t(entityType === 'quote' ? 'documents.quote' : 'documents.invoice') }}>
      {result ? (
        <StateMessage
          icon="file-alert-outline"
          title={t('documents.cannotOpen')}
          message={t(
            result.status === 'missing' ? 'errors.recordNotFound' : 'errors.recordUnreadable',
          )}
        />
      ) : (
        <PendingDocument entityType={entityType} id={id} />
      )}
    </Screen>
  );
}

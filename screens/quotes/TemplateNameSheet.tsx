import type { ReactElement } from 'react';
import { createRequiredTextField } from '../../components/forms/fieldSchemas';
import { SingleFieldSheet } from '../../components/sheets/SingleFieldSheet';
import { t } from '../../i18n';

interface TemplateNameSheetProps {
  title: string;
  initialName: string;
  onSave: (name: string) => Promise<unknown>;
}

export function TemplateNameSheet({
  title,
  initialName,
  onSave,
}: TemplateNameSheetProps): ReactElement {
  return (
    <SingleFieldSheet
      title={title}
      label={t('templates.name')}
      hint={t('templates.nameHint')}
      schema={createRequiredTextField()}
      initialText={initialName}
      onSave={onSave}
    />
  );
}

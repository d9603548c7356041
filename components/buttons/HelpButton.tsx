import type { ReactElement } from 'react';
import { t } from '../../i18n';
import type { HelpTopic } from '../../i18n/resources/help';
import { MessageSheet } from '../sheets/MessageSheet';
import { useOpenSheet } from '../sheets/sheetContext';
import { IconAction } from './IconAction';

/** The "?" beside a term that could confuse. */
export function HelpButton({ topic }: { topic: HelpTopic }): ReactElement {
  const openSheet = useOpenSheet();
  const title = t(`help.${topic}.title`);
  return (
    <IconAction
      icon="help-circle-outline"
      label={t('common.helpFor', { term: title })}
      onPress={() => openSheet(<MessageSheet title={title} message={t(`help.${topic}.body`)} />)}
    />
  );
}

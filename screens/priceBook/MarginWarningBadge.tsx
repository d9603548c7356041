import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import type { TaskMargin } from '../../domain/margins/taskMargins';
import { t } from '../../i18n';

export function MarginWarningBadge({ warning }: Pick<TaskMargin, 'warning'>): ReactElement | null {
  return warning ? (
    <Badge
      text={t(`margins.${warning}`)}
      icon="alert-outline"
      tone={warning === 'belowCost' ? 'declined' : 'partial'}
    />
  ) : null;
}

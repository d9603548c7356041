import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { t } from '../../i18n';

export function MemberBadge(): ReactElement {
  return <Badge text={t('customers.member')} icon="star-outline" tone="accepted" />;
}

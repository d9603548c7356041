import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { AppText } from '../../components/AppText';
import { ActionButton, ButtonRow } from '../../components/buttons/ActionButton';
import { Card } from '../../components/Card';
import { Row } from '../../components/layout/Stacks';
import { showErrorToast } from '../../components/toasts/showToast';
import type { Customer } from '../../domain/entities/customer';
import { AppError } from '../../domain/errors';
import { t } from '../../i18n';
import { MemberBadge } from './MemberBadge';

/** Stops at a letter, so the extension in `555-0142 x12` is not dialed as part of the number. */
function extractDialableNumber(phone: string): string | undefined {
  return phone.match(/\+?\d[\d\s().-]*/)?.[0].replace(/[^\d+]/g, '');
}

function openPhoneUrl(url: string): void {
  Linking.openURL(url).catch(error =>
    showErrorToast(new AppError('phoneUnavailable', String(error))),
  );
}

export function ContactCard({ customer }: { customer: Customer }): ReactElement {
  const details = [customer.address, customer.phone, customer.email].filter(Boolean);
  const phoneNumber = extractDialableNumber(customer.phone);
  return (
    <Card title={customer.name}>
      {customer.isMember && (
        <Row>
          <MemberBadge />
        </Row>
      )}
      {details.length > 0 && (
        <AppText variant="secondary" selectable>
          {details.join('\n')}
        </AppText>
      )}
      {!!phoneNumber && (
        <ButtonRow>
          <ActionButton
            variant="outline"
            icon="phone-outline"
            title={t('customers.call')}
            onPress={() => openPhoneUrl(`tel:${phoneNumber}`)}
          />
          <ActionButton
            variant="outline"
            icon="message-text-outline"
            title={t('customers.text')}
            onPress={() => openPhoneUrl(`sms:${phoneNumber}`)}
          />
        </ButtonRow>
      )}
    </Card>
  );
}

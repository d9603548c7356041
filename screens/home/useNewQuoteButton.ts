import type { ActionButtonProps } from '../../components/buttons/ActionButton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWriteAccess } from '../../hooks/useWriteAccess';
import { t } from '../../i18n';

export function useNewQuoteButton(): ActionButtonProps {
  const navigation = useAppNavigation();
  const runWithWriteAccess = useWriteAccess();
  return {
    title: t('quotes.newQuote'),
    icon: 'plus',
    isLarge: true,
    onPress: () => runWithWriteAccess(() => navigation.navigate('CustomerPicker')),
    testID: 'new-quote',
  };
}

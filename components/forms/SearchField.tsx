import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { t } from '../../i18n';
import { useFormStyles } from '../../styles/formStyles';
import { IconAction } from '../buttons/IconAction';
import { Icon } from '../Icon';
import { BaseInput } from './BaseInput';

interface SearchFieldProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
  testID?: string;
}

export function SearchField({ label, query, onChange, testID }: SearchFieldProps): ReactElement {
  const styles = useFormStyles();
  return (
    <View style={[styles.inputBox, styles.searchBox]}>
      <Icon name="magnify" color="placeholder" />
      <BaseInput
        variant="body"
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={query}
        onChangeText={onChange}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        testID={testID}
      />
      {query !== '' && (
        <IconAction
          icon="close-circle"
          color="placeholder"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { useButtonStyles } from '../../styles/buttonStyles';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column, Row, SplitRow } from '../layout/Stacks';
import { Touchable, type TouchableProps } from './Touchable';

interface RadioTileProps extends TouchableProps {
  isSelected: boolean;
  children: ReactNode;
}

export function RadioTile({ isSelected, style, ...touchableProps }: RadioTileProps): ReactElement {
  const styles = useButtonStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.choice, style, isSelected && styles.selectedChoice]}
      {...touchableProps}
    />
  );
}

interface RadioRowProps extends Omit<RadioTileProps, 'children'> {
  title: string;
  subtitle?: string;
  amount?: string;
}

/** A full-width radio tile with a title and an optional amount. */
export function RadioRow({ title, subtitle, amount, ...tileProps }: RadioRowProps): ReactElement {
  return (
    <RadioTile {...tileProps}>
      <Row gap="md">
        <Icon name={tileProps.isSelected ? 'radiobox-marked' : 'radiobox-blank'} />
        <Column fills>
          <SplitRow
            text={subtitle ?? title}
            end={
              !!amount && (
                <AppText variant="amount" color="primary">
                  {amount}
                </AppText>
              )
            }
          >
            <AppText variant="strong">{title}</AppText>
            {!!subtitle && <AppText variant="secondary">{subtitle}</AppText>}
          </SplitRow>
        </Column>
      </Row>
    </RadioTile>
  );
}

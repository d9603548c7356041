import type { ReactElement, ReactNode } from 'react';
import type { HelpTopic } from '../../i18n/resources/help';
import { useSurfaceStyles } from '../../styles/surfaceStyles';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Column, Row } from '../layout/Stacks';
import { HelpButton } from './HelpButton';
import { Touchable, type TouchableProps } from './Touchable';

export interface MenuRowProps extends Pick<
  TouchableProps,
  'onPress' | 'role' | 'aria-checked' | 'testID'
> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** By default, a row without an icon ends with a chevron. */
  trailing?: ReactNode;
  helpTopic?: HelpTopic;
  isDestructive?: boolean;
}

export function MenuRow({
  title,
  subtitle,
  icon,
  trailing,
  helpTopic,
  isDestructive,
  ...touchableProps
}: MenuRowProps): ReactElement {
  const styles = useSurfaceStyles();
  return (
    <Row gap="none">
      <Touchable style={styles.menuRow} {...touchableProps}>
        {icon && <Icon name={icon} color={isDestructive ? 'error' : 'primary'} />}
        <Column fills>
          <AppText variant="strong" color={isDestructive ? 'error' : 'text'}>
            {title}
          </AppText>
          {!!subtitle && <AppText variant="secondary">{subtitle}</AppText>}
        </Column>
        {trailing ?? (!icon && <Icon name="chevron-right" color="border" />)}
      </Touchable>
      {helpTopic && <HelpButton topic={helpTopic} />}
    </Row>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { HelpTopic } from '../i18n/resources/help';
import { useSurfaceStyles } from '../styles/surfaceStyles';
import { AppText } from './AppText';
import { HelpButton } from './buttons/HelpButton';
import { IconCircle, type IconName } from './Icon';
import { Column, Row } from './layout/Stacks';

interface CardProps {
  title?: string;
  icon?: IconName;
  helpTopic?: HelpTopic;
  children: ReactNode;
}

export function Card({ title, icon, helpTopic, children }: CardProps): ReactElement {
  const styles = useSurfaceStyles();
  return (
    <View style={styles.card}>
      {!!title && (
        <Row gap="md">
          {icon && <IconCircle name={icon} />}
          <Column fills>
            <AppText variant="heading" color="primary" role="heading">
              {title}
            </AppText>
          </Column>
          {helpTopic && <HelpButton topic={helpTopic} />}
        </Row>
      )}
      {children}
    </View>
  );
}

/** A gray box for a summary inside a card or a sheet. */
export function Panel({ children }: { children: ReactNode }): ReactElement {
  const styles = useSurfaceStyles();
  return <View style={styles.panel}>{children}</View>;
}

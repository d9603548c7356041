import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSurfaceStyles } from '../styles/surfaceStyles';
import { FittedText } from './FittedText';
import { IconCircle, type IconName } from './Icon';

interface Statistic {
  icon?: IconName;
  label: string;
  value: string;
  testID?: string;
}

export function StatisticsStrip({ statistics }: { statistics: Statistic[] }): ReactElement {
  const styles = useSurfaceStyles();
  const valueLength = Math.max(...statistics.map(({ value }) => value.length));
  const labelLength = Math.max(...statistics.map(({ label }) => label.length));
  return (
    <View style={[styles.card, styles.statisticsStrip]}>
      {statistics.map(({ icon, label, value, testID }) => (
        <View key={label} accessible style={styles.statistic}>
          {icon && <IconCircle name={icon} size={32} />}
          <FittedText
            variant="amount"
            color="primary"
            align="center"
            characterCount={valueLength}
            testID={testID}
          >
            {value}
          </FittedText>
          <FittedText
            variant="caption"
            color="textSecondary"
            align="center"
            characterCount={labelLength}
          >
            {label}
          </FittedText>
        </View>
      ))}
    </View>
  );
}

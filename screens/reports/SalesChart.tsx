import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useRef } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/buttons/Touchable';
import { Card } from '../../components/Card';
import { Row } from '../../components/layout/Stacks';
import type { MonthlySales } from '../../domain/reports/salesReport';
import { t } from '../../i18n';
import { CHART_HEIGHT, useReportStyles } from '../../styles/reportStyles';

interface SalesChartProps {
  monthlySales: MonthlySales[];
  selectedIndex: number;
  onSelect: (monthIndex: number) => void;
}

/** Invoiced and collected by month. It starts scrolled to the latest month. */
export function SalesChart({
  monthlySales,
  selectedIndex,
  onSelect,
}: SalesChartProps): ReactElement {
  const styles = useReportStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const maxCents = Math.max(
    1,
    ...monthlySales.flatMap(sales => [sales.invoicedCents, sales.collectedCents]),
  );
  const getBarSize = (cents: number): ViewStyle => ({ height: (cents / maxCents) * CHART_HEIGHT });
  return (
    <Card>
      <Row wraps>
        <View style={[styles.bar, styles.invoicedBar, styles.legendSwatch]} />
        <AppText variant="caption">{t('reports.invoiced')}</AppText>
        <View style={[styles.bar, styles.collectedBar, styles.legendSwatch]} />
        <AppText variant="caption">{t('reports.collected')}</AppText>
      </Row>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        contentContainerStyle={styles.chart}
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      >
        {monthlySales.map(({ month, invoicedCents, collectedCents }, monthIndex) => (
          <Touchable
            key={month}
            role="radio"
            aria-checked={monthIndex === selectedIndex}
            aria-label={format(parseISO(month), 'MMMM yyyy')}
            onPress={() => onSelect(monthIndex)}
            style={[styles.month, monthIndex === selectedIndex && styles.selectedMonth]}
          >
            <View style={styles.bars}>
              <View style={[styles.bar, styles.invoicedBar, getBarSize(invoicedCents)]} />
              <View style={[styles.bar, styles.collectedBar, getBarSize(collectedCents)]} />
            </View>
            <AppText variant="caption">{format(parseISO(month), 'MMM')}</AppText>
          </Touchable>
        ))}
      </ScrollView>
    </Card>
  );
}

import { LinearProgress, useTheme } from '@rneui/themed';
import type { ReactElement } from 'react';
import type { ProgressState } from '../hooks/useProgressAction';
import { useSurfaceStyles } from '../styles/surfaceStyles';
import { AppText } from './AppText';
import { Column, SplitRow } from './layout/Stacks';
import { Notice } from './Notice';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. Without it the bar shows only that work is going on. */
  fraction?: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const styles = useSurfaceStyles();
  const { colors } = useTheme().theme;
  return (
    <Column gap="xs">
      <SplitRow
        end={
          fraction !== undefined && (
            <AppText variant="label">{`${Math.round(fraction * 100)}%`}</AppText>
          )
        }
      >
        <AppText variant="label">{label}</AppText>
      </SplitRow>
      <LinearProgress
        aria-label={label}
        value={fraction}
        variant={fraction === undefined ? 'indeterminate' : 'determinate'}
        animation={fraction === undefined && { duration: 2000 }}
        color={colors.primary}
        trackColor={colors.divider}
        style={styles.progressBar}
      />
    </Column>
  );
}

/** Shows a long action's progress while it runs, and its error after it fails. */
export function ProgressStatus({
  label,
  action,
}: {
  label: string;
  action: ProgressState;
}): ReactElement | null {
  if (action.isRunning) {
    return <ProgressBar label={label} fraction={action.fraction} />;
  }
  return action.errorMessage ? <Notice tone="error" message={action.errorMessage} /> : null;
}

import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column } from '../../components/layout/Stacks';
import type { JobDetails } from '../../domain/entities/documentParts';
import { t } from '../../i18n';
import { describeEquipment } from '../../i18n/documentText';

/** Renders nothing when there are no details. */
export function JobDetailsCard({ jobDetails }: { jobDetails?: JobDetails }): ReactElement | null {
  const sections = [
    { heading: t('job.address'), text: jobDetails?.address },
    { heading: t('job.equipment'), text: describeEquipment(jobDetails) },
    { heading: t('pdf.notes'), text: jobDetails?.customerNotes },
  ].filter(section => section.text);
  if (sections.length === 0) {
    return null;
  }
  return (
    <Card>
      {sections.map(({ heading, text }) => (
        <Column key={heading}>
          <AppText variant="label" color="textSecondary">
            {heading}
          </AppText>
          <AppText>{text}</AppText>
        </Column>
      ))}
    </Card>
  );
}

import { Card, Section, Text } from '../../../design-system';

export function JobNotes({ job }) {
  if (!job.notes) return null;
  return (
    <Section title="Notes for the crew">
      <Card>
        <Text selectable>{job.notes}</Text>
      </Card>
    </Section>
  );
}

import { Card, Section, Text } from '../../../design-system';

/** Text that the company wrote. Renders nothing when `text` is empty. */
export function TextSection({ title, text, ...textProps }) {
  if (!text) return null;
  return (
    <Section title={title}>
      <Card>
        <Text {...textProps}>{text}</Text>
      </Card>
    </Section>
  );
}

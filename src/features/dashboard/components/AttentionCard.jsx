import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { MenuGroup, MenuRow, Section } from '../../../design-system';
import { getAttentionItems } from '../attentionItems';

export function AttentionCard({ dashboard }) {
  const navigation = useNavigation();
  const items = getAttentionItems(dashboard);

  return (
    <Section title="Needs attention">
      <MenuGroup>
        {items.map(({ title, count, icon, tone, route, params }) => (
          <MenuRow
            key={title}
            aria-label={`${title}, ${count}`}
            title={title}
            value={count}
            icon={icon}
            tone={tone}
            onPress={() => navigation.navigate(route, params)}
          />
        ))}
        {items.length === 0 && (
          <MenuRow
            title="You're all caught up"
            subtitle="Nothing is overdue or waiting."
            icon={CircleCheck}
            tone="success"
          />
        )}
      </MenuGroup>
    </Section>
  );
}

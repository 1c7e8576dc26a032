import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import Megaphone from 'lucide-react-native/icons/megaphone';
import UserCheck from 'lucide-react-native/icons/user-check';
import { Card, InlineList, MenuGroup, MenuRow, Section, Text } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { EstimateRow } from '../../estimates/components/EstimateRow';
import { getLeadSourceLabel } from '../leadSources';
import { FollowUpRow } from './FollowUpRow';

const NO_ESTIMATES = {
  icon: FileText,
  title: 'No estimate yet',
  message: 'Create one to send them a proposal.',
};

/** `estimates` is the result of `usePagedQuery`. */
export function OpportunityOverview({ opportunity, estimates, onEdit }) {
  const navigation = useNavigation();
  const { property, owner, leadSource, notes } = opportunity;

  function openProperty() {
    navigation.navigate(ROUTES.PropertyDetail, { propertyId: property.id });
  }

  return (
    <>
      <MenuGroup>
        <FollowUpRow opportunity={opportunity} />
        <MenuRow
          title="Property"
          subtitle={property?.address}
          value={property ? undefined : 'Add address'}
          icon={House}
          onPress={property ? openProperty : onEdit}
        />
        <MenuRow
          title="Owner"
          value={owner?.name ?? 'No owner'}
          icon={UserCheck}
          tone="info"
          onPress={onEdit}
        />
        <MenuRow
          title="Source"
          value={getLeadSourceLabel(leadSource) ?? 'Not known'}
          icon={Megaphone}
          tone="success"
          onPress={onEdit}
        />
      </MenuGroup>
      <Section title={estimates.items.length > 1 ? 'Estimates' : 'Estimate'}>
        <InlineList
          {...estimates}
          empty={NO_ESTIMATES}
          renderItem={(estimate) => <EstimateRow estimate={estimate} />}
        />
      </Section>
      <Section
        title="Notes"
        action={{ label: notes ? 'Edit notes' : 'Add notes', onPress: onEdit }}
      >
        <Card>
          {notes ? (
            <Text selectable>{notes}</Text>
          ) : (
            <Text color="textSecondary">
              What they want, their budget and the best time to call.
            </Text>
          )}
        </Card>
      </Section>
    </>
  );
}

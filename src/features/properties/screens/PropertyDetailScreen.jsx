import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import { useGetPropertyQuery } from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import { useRefreshWithTags } from '../../../api/useRefreshWithTags';
import {
  Avatar,
  Button,
  CoverSkeleton,
  createThemedStyles,
  MenuGroup,
  MenuRow,
  Screen,
  ScreenHeader,
  ScrollContent,
  Section,
  StickyFooter,
  Text,
} from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { PropertyBins } from '../../bins/components/PropertyBins';
import { describeContact } from '../../clients/clientSummary';
import { PropertyDesigns } from '../../designs/components/PropertyDesigns';
import { PropertyInstallation } from '../../installations/components/PropertyInstallation';
import { MeasurementList } from '../../measurements/components/MeasurementList';
import { CoverPhoto } from '../components/CoverPhoto';
import { PropertyHeaderActions } from '../components/PropertyHeaderActions';
import { PropertyMap } from '../components/PropertyMap';
import { PropertyPhotos } from '../components/PropertyPhotos';
import { hasCoordinates } from '../coordinates';
import { openDirections } from '../directions';

function PropertyContent({ property, navigation, onEdit, onRefresh }) {
  const styles = useStyles();
  const { id: propertyId, clientId, client } = property;

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <CoverPhoto property={property} />
        <Text role="heading" aria-level={2} variant="heading" selectable>
          {property.address}
        </Text>
        <MenuGroup>
          <MenuRow
            leading={<Avatar name={client.name} size={36} />}
            title={client.name}
            subtitle={describeContact(client)}
            onPress={() => navigation.navigate(ROUTES.ClientDetail, { clientId }, { pop: true })}
          />
        </MenuGroup>
        <PropertyDesigns propertyId={propertyId} />
        <Section title="Photos">
          <PropertyPhotos property={property} />
        </Section>
        <Section title="Measurements">
          <MeasurementList propertyId={propertyId} />
        </Section>
        <PropertyBins propertyId={propertyId} />
        <PropertyInstallation property={property} />
        <Section title="Location">
          <MenuGroup>
            {hasCoordinates(property) ? (
              <PropertyMap property={property} />
            ) : (
              <MenuRow
                icon={MapPin}
                tone="warning"
                title="Add a map pin"
                subtitle="A pin takes the crew to the right door."
                onPress={onEdit}
              />
            )}
            <MenuRow
              icon={Navigation}
              title="Directions"
              onPress={() => openDirections(property)}
            />
          </MenuGroup>
        </Section>
      </ScrollContent>
      <StickyFooter style={styles.footer}>
        <Button
          label="New estimate"
          variant="secondary"
          style={styles.footerButton}
          onPress={() => navigation.navigate(ROUTES.EstimateEditor, { clientId, propertyId })}
        />
        <Button
          label="Measure roof"
          style={styles.footerButton}
          onPress={() => navigation.navigate(ROUTES.QuickMeasure, { propertyId })}
        />
      </StickyFooter>
    </>
  );
}

export function PropertyDetailScreen({ navigation, route }) {
  const { propertyId } = route.params;
  const query = useGetPropertyQuery({ id: propertyId });
  const refreshQueries = useRefreshWithTags(query, [
    'designs',
    'installations',
    'measurements',
    'storageBins',
  ]);
  const loadedProperty = query.currentData;

  function openForm() {
    navigation.navigate(ROUTES.PropertyForm, { clientId: loadedProperty.clientId, propertyId });
  }

  return (
    <Screen>
      <ScreenHeader
        title="Property"
        onBack={navigation.goBack}
        actions={
          loadedProperty && <PropertyHeaderActions property={loadedProperty} onEdit={openForm} />
        }
      />
      <QueryView query={query} skeleton={<CoverSkeleton />}>
        {(property) => (
          <PropertyContent
            property={property}
            navigation={navigation}
            onEdit={openForm}
            onRefresh={refreshQueries}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  footer: { flexDirection: 'row' },
  footerButton: { flex: 1, paddingHorizontal: spacing.sm },
}));

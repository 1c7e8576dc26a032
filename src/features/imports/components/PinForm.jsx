import { yupResolver } from '@hookform/resolvers/yup';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useForm } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { useUpdatePropertyMutation } from '../../../api/api';
import {
  Button,
  Card,
  createThemedStyles,
  FormContent,
  MenuRow,
  StickyFooter,
  useHaptics,
} from '../../../design-system';
import { SubmitErrorNotice } from '../../../forms/SubmitErrorNotice';
import { useDiscardConfirmation } from '../../../forms/useDiscardConfirmation';
import { useSubmit } from '../../../forms/useSubmit';
import { MapPinField } from '../../properties/components/MapPinField';
import { parseCoordinates } from '../../properties/coordinates';
import { openAddressSearch } from '../../properties/directions';
import { pinSchema } from '../schemas';

// The height of everything on the screen except the map.
const CONTROLS_HEIGHT = 480;
const MIN_MAP_HEIGHT = 200;

/** `onFinish` receives the saved pin, or nothing if the user skips the property. */
export function PinForm({ property, center, hasNext, onFinish }) {
  const styles = useStyles();
  const mapHeight = Math.max(useWindowDimensions().height - CONTROLS_HEIGHT, MIN_MAP_HEIGHT);
  const haptics = useHaptics();
  const [updateProperty] = useUpdatePropertyMutation();
  const form = useForm({ defaultValues: { coordinates: '' }, resolver: yupResolver(pinSchema) });
  const { allowLeaving } = useDiscardConfirmation(form.formState.isDirty);

  const { submit, isSubmitting, submitError } = useSubmit(form, async ({ coordinates }) => {
    const pin = parseCoordinates(coordinates);
    await updateProperty({ id: property.id, body: pin }).unwrap();
    haptics.trigger('success');
    allowLeaving();
    onFinish(pin);
  });

  return (
    <>
      <FormContent>
        <Card padded={false}>
          <MenuRow
            title={property.address}
            subtitle={property.client.name}
            trailing={
              <Button
                label="Look up"
                icon={ExternalLink}
                variant="secondary"
                size="small"
                onPress={() => openAddressSearch(property)}
              />
            }
          />
        </Card>
        <MapPinField form={form} center={center} mapHeight={mapHeight} optional={false} />
      </FormContent>
      <StickyFooter>
        <SubmitErrorNotice error={submitError} onRetry={submit} />
        <View style={styles.actions}>
          {hasNext && (
            <Button
              label="Skip"
              variant="secondary"
              disabled={isSubmitting}
              onPress={() => onFinish()}
            />
          )}
          <Button
            label={hasNext ? 'Save and next' : 'Save pin'}
            loading={isSubmitting}
            onPress={submit}
            style={styles.saveButton}
          />
        </View>
      </StickyFooter>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  actions: { flexDirection: 'row', gap: spacing.sm },
  saveButton: { flex: 1 },
}));

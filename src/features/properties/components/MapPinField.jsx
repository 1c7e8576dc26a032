import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useAdapters } from '../../../adapters/AdaptersContext';
import {
  Button,
  Card,
  createThemedStyles,
  Field,
  FormTextField,
  IconButton,
  Notice,
} from '../../../design-system';
import { formatCoordinates, parseCoordinates } from '../coordinates';

/** Writes `coordinates`, or null for no pin, to the form's `coordinates` text. */
export function setFormCoordinates(form, coordinates) {
  const text = coordinates ? formatCoordinates(coordinates) : '';
  form.setValue('coordinates', text, { shouldDirty: true, shouldValidate: true });
}

/**
 * The `coordinates` text is the only state: the map shows it, and every other source writes it.
 * Until there is a pin, the map shows `center`.
 */
export function MapPinField({
  form,
  label = 'Map pin',
  emptyHint = 'Zoom in and tap the house to drop a pin.',
  center,
  mapHeight = 200,
  optional = true,
}) {
  const styles = useStyles();
  const { Map, location } = useAdapters();
  const [isLocating, setIsLocating] = useState(false);
  const [locationError, setLocationError] = useState(null);
  const pin = parseCoordinates(useWatch({ control: form.control, name: 'coordinates' }));

  function setPin(coordinates) {
    setLocationError(null);
    setFormCoordinates(form, coordinates);
  }

  async function setPinToCurrentPosition() {
    setIsLocating(true);
    try {
      setPin(await location.getCurrentPosition());
    } catch (error) {
      setLocationError(error);
    } finally {
      setIsLocating(false);
    }
  }

  return (
    <>
      <Field
        label={label}
        optional={optional}
        hint={pin ? 'Tap the map to move the pin.' : emptyHint}
      >
        <Card padded={false}>
          <Map
            interactive
            center={pin ? undefined : center}
            pins={pin ? [{ id: 'pin', ...pin }] : []}
            onPressCoordinate={setPin}
            style={{ height: mapHeight }}
          />
          <View style={styles.mapActions}>
            <Button
              label="Use my location"
              icon={LocateFixed}
              variant="secondary"
              size="small"
              loading={isLocating}
              onPress={setPinToCurrentPosition}
              style={styles.locateButton}
            />
            {pin && <IconButton icon={MapPinOff} label="Remove pin" onPress={() => setPin(null)} />}
          </View>
        </Card>
      </Field>
      {locationError && (
        <Notice
          tone="warning"
          message={locationError.message}
          action={
            locationError.code === 'blocked' && {
              label: 'Open Settings',
              onPress: location.openSettings,
            }
          }
        />
      )}
      <FormTextField
        control={form.control}
        name="coordinates"
        label="Coordinates or map link"
        optional={optional}
        placeholder="Paste from Google Maps or Apple Maps"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        selectTextOnFocus
      />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  mapActions: { flexDirection: 'row', gap: spacing.sm, padding: spacing.sm },
  locateButton: { flex: 1 },
}));

import { useNavigation, useRoute } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useEffectEvent } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { api } from '../../../api/api';
import { useFullList } from '../../../api/useFullList';
import { useMediaUrl } from '../../../api/useMediaUrl';
import {
  createThemedStyles,
  Field,
  MenuGroup,
  MenuRow,
  Photo,
  Section,
  useTheme,
} from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { formatDesignTitle } from '../../designs/describeDesign';

function SelectionMark({ isSelected }) {
  const { colors } = useTheme();
  return isSelected ? (
    <CircleCheck size={24} color={colors.primary} />
  ) : (
    <Circle size={24} color={colors.textTertiary} />
  );
}

/** Picks which of the client's designs the proposal shows. Design Studio passes in `designId`. */
export function DesignsField({ control }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const getMediaUrl = useMediaUrl();
  const { designId: incomingId } = useRoute().params ?? {};
  const [clientId, propertyId] = useWatch({ control, name: ['clientId', 'propertyId'] });
  const { field, fieldState, formState } = useController({ control, name: 'designIds' });
  const query = useFullList(api.endpoints.listDesigns, clientId ? { clientId } : skipToken);
  const clientDesigns = query.currentData?.items ?? [];

  const attachIncomingDesign = useEffectEvent(() => {
    field.onChange([incomingId, ...field.value.filter((id) => id !== incomingId)]);
    navigation.setParams({ designId: undefined });
  });
  // A change made before the form is ready does not mark it dirty, so Save would skip it.
  const { isReady } = formState;
  useEffect(() => {
    if (isReady && incomingId) attachIncomingDesign();
  }, [isReady, incomingId]);

  // A design that was deleted meanwhile has no row, so it could not be unticked.
  const dropDeletedDesigns = useEffectEvent(() => {
    const existingIds = field.value.filter((id) =>
      clientDesigns.some((design) => design.id === id),
    );
    if (existingIds.length < field.value.length) field.onChange(existingIds);
  });
  const isRefused = Boolean(fieldState.error);
  useEffect(() => {
    if (isRefused) dropDeletedDesigns();
  }, [isRefused]);

  function toggleDesign({ id }) {
    const otherIds = field.value.filter((other) => other !== id);
    field.onChange(field.value.includes(id) ? otherIds : [...otherIds, id]);
  }

  const designs = clientDesigns.filter(
    (design) => design.propertyId === propertyId || field.value.includes(design.id),
  );
  if (!propertyId && designs.length === 0) return null;

  return (
    <Section title="Designs">
      <Field error={fieldState.error?.message ?? query.error?.message}>
        <MenuGroup>
          {designs.map((design) => {
            const isAttached = field.value.includes(design.id);
            return (
              <MenuRow
                key={design.id}
                role="checkbox"
                aria-checked={isAttached}
                leading={
                  <Photo uri={getMediaUrl(design.mockup.thumbnailUrl)} style={styles.thumbnail} />
                }
                title={formatDesignTitle(design)}
                subtitle={isAttached ? 'Shown in the proposal' : 'Not in the proposal'}
                trailing={<SelectionMark isSelected={isAttached} />}
                onPress={() => toggleDesign(design)}
              />
            );
          })}
          {propertyId && (
            <MenuRow
              icon={Sparkles}
              title="New design"
              subtitle={
                designs.length === 0 ? 'A mockup and its footage, from one photo' : undefined
              }
              onPress={() => navigation.push(ROUTES.DesignStudio, { propertyId })}
            />
          )}
        </MenuGroup>
      </Field>
    </Section>
  );
}

const useStyles = createThemedStyles(() => ({ thumbnail: { width: 84, height: 56 } }));

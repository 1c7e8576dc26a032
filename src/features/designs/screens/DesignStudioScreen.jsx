import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { api, useGetDesignQuery, useGetPropertyQuery } from '../../../api/api';
import { combineQueries } from '../../../api/combineQueries';
import { useFullList } from '../../../api/useFullList';
import { QueryView } from '../../../api/QueryView';
import { DarkThemeScope, Screen, ScreenHeader } from '../../../design-system';
import { formatStreet } from '../../../lib/addresses';
import { CanvasSkeleton } from '../../tracing/components/CanvasSkeleton';
import { PhotoChooser } from '../../tracing/components/PhotoChooser';
import { PropertyChooser } from '../../tracing/components/PropertyChooser';
import { DesignEditor } from '../components/DesignEditor';

function DesignStudioContent({ navigation, params: { designId, propertyId, photoKey } }) {
  // The editor keeps the records that it opened with, so a live update never replaces a design.
  const [subject, setSubject] = useState(null);
  const shouldLoad = Boolean(propertyId) && !subject;
  const query = combineQueries({
    property: useGetPropertyQuery(shouldLoad ? { id: propertyId } : skipToken),
    design: useGetDesignQuery(shouldLoad && designId ? { id: designId } : skipToken),
    measurements: useFullList(
      api.endpoints.listMeasurements,
      shouldLoad && !designId ? { propertyId } : skipToken,
    ),
  });

  if (subject) return <DesignEditor {...subject} />;

  const { property, design, measurements } = query.currentData ?? {};

  function openPhoto(photo) {
    const measurement = measurements?.items.find((item) => item.photo.key === photo.key);
    setSubject({ property, photo, design, measurement });
  }

  const requestedPhoto = design?.photo ?? property?.photos.find(({ key }) => key === photoKey);
  if (requestedPhoto && !query.isFetching) openPhoto(requestedPhoto);

  return (
    <>
      <ScreenHeader
        title="Design Studio"
        subtitle={property && formatStreet(property.address)}
        onBack={navigation.goBack}
      />
      {propertyId ? (
        <QueryView query={query} skeleton={<CanvasSkeleton />}>
          {() => !requestedPhoto && <PhotoChooser property={property} onSelect={openPhoto} />}
        </QueryView>
      ) : (
        <PropertyChooser onSelect={({ id }) => navigation.setParams({ propertyId: id })} />
      )}
    </>
  );
}

export function DesignStudioScreen({ navigation, route }) {
  return (
    <DarkThemeScope>
      <Screen>
        <DesignStudioContent navigation={navigation} params={route.params ?? {}} />
      </Screen>
    </DarkThemeScope>
  );
}

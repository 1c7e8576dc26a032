import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useGetMeasurementQuery, useGetPropertyQuery } from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import { DarkThemeScope, Screen, ScreenHeader } from '../../../design-system';
import { formatStreet } from '../../../lib/addresses';
import { CanvasSkeleton } from '../../tracing/components/CanvasSkeleton';
import { PhotoChooser } from '../../tracing/components/PhotoChooser';
import { PropertyChooser } from '../../tracing/components/PropertyChooser';
import { MeasurementEditor } from '../components/MeasurementEditor';
import { SavedMeasurementsSection } from '../components/SavedMeasurementsSection';

function QuickMeasureContent({ navigation, params: { measurementId, propertyId, photoKey } }) {
  // The editor keeps the records that it opened with, so a live update never replaces a trace.
  const [subject, setSubject] = useState(null);
  const measurementQuery = useGetMeasurementQuery(
    measurementId && !subject ? { id: measurementId } : skipToken,
  );
  const measurement = measurementQuery.isFetching ? undefined : measurementQuery.currentData;
  const activePropertyId = propertyId ?? measurement?.propertyId;
  const propertyQuery = useGetPropertyQuery(
    activePropertyId ? { id: activePropertyId } : skipToken,
  );
  const property = propertyQuery.currentData;

  if (subject) return <MeasurementEditor {...subject} />;

  const photo = measurementId
    ? measurement?.photo
    : property?.photos.find(({ key }) => key === photoKey);
  if (property && photo) setSubject({ property, photo, initialMeasurement: measurement });

  function renderStep() {
    if (measurementId) {
      return (
        <QueryView
          query={measurement ? propertyQuery : measurementQuery}
          skeleton={<CanvasSkeleton />}
        >
          {() => null}
        </QueryView>
      );
    }
    if (!propertyId) {
      return <PropertyChooser onSelect={({ id }) => navigation.setParams({ propertyId: id })} />;
    }
    return (
      <QueryView query={propertyQuery} skeleton={<CanvasSkeleton />}>
        {() => (
          <PhotoChooser
            property={property}
            onSelect={(selectedPhoto) => setSubject({ property, photo: selectedPhoto })}
          >
            <SavedMeasurementsSection
              propertyId={propertyId}
              onSelect={(id) => navigation.setParams({ measurementId: id })}
            />
          </PhotoChooser>
        )}
      </QueryView>
    );
  }

  return (
    <>
      <ScreenHeader
        title="QuickMeasure"
        subtitle={property && formatStreet(property.address)}
        onBack={navigation.goBack}
      />
      {renderStep()}
    </>
  );
}

export function QuickMeasureScreen({ navigation, route }) {
  return (
    <DarkThemeScope>
      <Screen>
        <QuickMeasureContent navigation={navigation} params={route.params ?? {}} />
      </Screen>
    </DarkThemeScope>
  );
}

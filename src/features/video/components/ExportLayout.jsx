import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGetDesignQuery } from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import { DarkThemeScope, Notice, Screen, ScreenHeader } from '../../../design-system';
import { formatStreet } from '../../../lib/addresses';
import { CanvasSkeleton } from '../../tracing/components/CanvasSkeleton';

/** A dark screen that loads the route's design for `children(design)`. */
export function ExportLayout({ title, children }) {
  const navigation = useNavigation();
  const query = useGetDesignQuery({ id: useRoute().params.designId });

  return (
    <DarkThemeScope>
      <Screen>
        <ScreenHeader
          title={title}
          subtitle={query.currentData && formatStreet(query.currentData.property.address)}
          onBack={navigation.goBack}
        />
        <QueryView query={query} skeleton={<CanvasSkeleton />}>
          {children}
        </QueryView>
      </Screen>
    </DarkThemeScope>
  );
}

/** Fills the free space and centers `children(area)` in it. */
export function ExportStage({ children }) {
  const [area, setArea] = useState(null);
  return (
    <View
      testID="export-stage"
      onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
      style={styles.stage}
    >
      {area && children(area)}
    </View>
  );
}

export function ImageErrorNotice({ imageStatus }) {
  if (!imageStatus.hasFailed) return null;
  return (
    <Notice
      tone="danger"
      message="The pictures didn't load. Check your connection."
      action={{ label: 'Retry', onPress: imageStatus.retry }}
    />
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, flexBasis: 0, alignItems: 'center', justifyContent: 'center' },
});

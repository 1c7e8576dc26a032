import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import { ScreenHeader } from '../../../design-system';
import { formatStreet } from '../../../lib/addresses';
import { DesignShareMenu } from '../../video/components/DesignShareMenu';
import { useStudio } from '../hooks/useStudio';
import { DesignMenu } from './DesignMenu';
import { LightsCanvas } from './LightsCanvas';
import { MockupStage } from './MockupStage';
import { StylePanel } from './StylePanel';

/** Makes Android's back button call `onBack` in place of leaving the screen. */
function AndroidBackOverride({ onBack }) {
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
  return null;
}

export function DesignEditor({ property, photo, design, measurement }) {
  const navigation = useNavigation();
  const studio = useStudio({ property, photo, design, measurement });

  if (studio.view !== 'preview') {
    return (
      <>
        <ScreenHeader
          title="Edit lights"
          subtitle={formatStreet(property.address)}
          onBack={studio.showPreview}
        />
        {Platform.OS === 'android' && <AndroidBackOverride onBack={studio.showPreview} />}
        <LightsCanvas photo={photo} studio={studio} />
      </>
    );
  }

  return (
    <>
      <ScreenHeader
        title="Design Studio"
        subtitle={formatStreet(property.address)}
        onBack={navigation.goBack}
        actions={
          studio.hasMockup && (
            <>
              <DesignShareMenu saveDesign={studio.actions.saveChanges} />
              <DesignMenu actions={studio.actions} />
            </>
          )
        }
      />
      <MockupStage photo={photo} studio={studio} />
      <StylePanel studio={studio} />
    </>
  );
}

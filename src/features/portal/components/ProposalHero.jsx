import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipGroup, createThemedStyles } from '../../../design-system';
import { formatStreet } from '../../../lib/addresses';
import { formatDesignTitle } from '../../designs/describeDesign';
import { formatDocumentReference } from '../formatting';
import { useIsWide } from '../hooks/useIsWide';
import { useMediaBox } from '../hooks/useMediaBox';
import { PAGE_COLUMN } from '../pageColumn';
import { DesignComparison } from './DesignComparison';
import { HousePicture } from './HousePicture';
import { PortalHero } from './PortalHero';

/** Below the title, since the scrim behind it would dim the lights. */
function StackedDesign({ design }) {
  return <DesignComparison design={design} style={useMediaBox(design.photo)} />;
}

/** The top of a proposal: the client's house, full-bleed, and lit if the proposal has designs. */
export function ProposalHero({ proposal, onBack }) {
  const styles = useStyles();
  const isWide = useIsWide();
  const { client, company, designs, isRenewal, property, season } = proposal;
  const reference = formatDocumentReference('Proposal', proposal);
  const [selectedId, setSelectedId] = useState(null);
  const design = designs.find(({ id }) => id === selectedId) ?? designs[0];
  const picture = design ? (
    isWide && <DesignComparison key={design.id} design={design} style={StyleSheet.absoluteFill} />
  ) : (
    <HousePicture photo={property?.coverPhoto} />
  );

  return (
    <>
      <PortalHero
        company={company}
        picture={picture}
        eyebrow={isRenewal ? `${season} renewal · ${reference}` : reference}
        title={property ? formatStreet(property.address) : 'Your lighting proposal'}
        subtitle={`Prepared for ${client.name}`}
        onBack={onBack}
      />
      {design && !isWide && <StackedDesign key={design.id} design={design} />}
      {designs.length > 1 && (
        <View style={styles.choices}>
          <ChipGroup
            label="Design"
            options={designs.map((option) => ({
              value: option.id,
              label: formatDesignTitle(option),
            }))}
            value={design.id}
            onChange={setSelectedId}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  choices: { ...PAGE_COLUMN, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
}));

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipGroup, createThemedStyles } from '../../../design-system';
import { formatDesignTitle } from '../../designs/describeDesign';
import { formatDocumentReference, formatStreet } from '../formatting';
import { PAGE_COLUMN } from '../pageColumn';
import { DesignComparison } from './DesignComparison';
import { HousePicture } from './HousePicture';
import { PortalHero } from './PortalHero';

// Below the hero's row with the company's name.
const TAG_TOP = 72;

/** The top of a proposal: the client's house, full-bleed, and lit if the proposal has designs. */
export function ProposalHero({ proposal, onBack }) {
  const styles = useStyles();
  const { client, company, designs, property } = proposal;
  const [selectedId, setSelectedId] = useState(null);
  const design = designs.find(({ id }) => id === selectedId) ?? designs[0];
  const picture = design ? (
    <DesignComparison
      key={design.id}
      design={design}
      tagStyle={styles.tag}
      style={StyleSheet.absoluteFill}
    />
  ) : (
    <HousePicture photo={property?.coverPhoto} />
  );

  return (
    <>
      <PortalHero
        company={company}
        picture={picture}
        eyebrow={formatDocumentReference('Proposal', proposal)}
        title={property ? formatStreet(property.address) : 'Your lighting proposal'}
        subtitle={`Prepared for ${client.name}`}
        onBack={onBack}
      />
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
  tag: { top: TAG_TOP },
  choices: { ...PAGE_COLUMN, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
}));

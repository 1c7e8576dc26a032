import { useState } from 'react';
import { View } from 'react-native';
import { ChipGroup, createThemedStyles } from '../../../design-system';
import { formatStreet } from '../../../lib/addresses';
import { formatDesignTitle } from '../../designs/describeDesign';
import { formatDocumentReference } from '../formatting';
import { PAGE_COLUMN } from '../pageColumn';
import { DesignComparison } from './DesignComparison';
import { HousePicture } from './HousePicture';
import { PortalHero } from './PortalHero';

/** The top of a proposal: the client's house, full-bleed, and lit if the proposal has designs. */
export function ProposalHero({ proposal, onBack }) {
  const styles = useStyles();
  const { client, company, designs, property } = proposal;
  const [selectedId, setSelectedId] = useState(null);
  const design = designs.find(({ id }) => id === selectedId) ?? designs[0];

  return (
    <>
      <PortalHero
        company={company}
        picture={!design && <HousePicture photo={property?.coverPhoto} />}
        eyebrow={formatDocumentReference('Proposal', proposal)}
        title={property ? formatStreet(property.address) : 'Your lighting proposal'}
        subtitle={`Prepared for ${client.name}`}
        onBack={onBack}
      />
      {/* Below the title, since the scrim behind it would dim the lights. */}
      {design && <DesignComparison key={design.id} design={design} />}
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

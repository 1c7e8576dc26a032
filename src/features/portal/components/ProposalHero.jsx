import { formatDocumentReference, formatStreet } from '../formatting';
import { HousePicture } from './HousePicture';
import { PortalHero } from './PortalHero';

/** The top of a proposal: the client's house, full-bleed. */
export function ProposalHero({ proposal, onBack }) {
  const { client, company, property } = proposal;
  return (
    <PortalHero
      company={company}
      picture={<HousePicture photo={property?.coverPhoto} />}
      eyebrow={formatDocumentReference('Proposal', proposal)}
      title={property ? formatStreet(property.address) : 'Your lighting proposal'}
      subtitle={`Prepared for ${client.name}`}
      onBack={onBack}
    />
  );
}

import { Card, Section } from '../../../design-system';
import { TotalsSummary } from '../../documents/components/TotalsSummary';
import { PdfLink } from '../../pdf/components/PdfLink';
import { getProposalPdf } from '../../pdf/pdfSources';
import { useIsWide } from '../hooks/useIsWide';
import { ContactSection } from './ContactSection';
import { ExtrasSection } from './ExtrasSection';
import { ItemsSection } from './ItemsSection';
import { PortalPage } from './PortalPage';
import { ProposalHero } from './ProposalHero';
import { SignatureRecord } from './SignatureRecord';
import { SignInPrompt } from './SignInPrompt';
import { TextSection } from './TextSection';

/**
 * The layout of a proposal in every state. `intro` leads the content and `signing` ends
 * it. Optional items are switches only with `onSelectExtra`. Other props go to PortalPage.
 */
export function ProposalPage({
  proposal,
  intro,
  signing,
  onSelectExtra,
  isPreview,
  onBack,
  ...pageProps
}) {
  const isWide = useIsWide();
  const { company, items, notes, terms, taxRate, discountPct, depositPct } = proposal;
  const listedItems = items.filter((item) => !item.optional || (item.selected && !onSelectExtra));
  const contact = <ContactSection company={company} />;
  const price = (
    <Section title="Your price">
      <Card>
        <TotalsSummary
          totals={proposal}
          taxRate={taxRate}
          discountPct={discountPct}
          depositPct={depositPct}
        />
      </Card>
    </Section>
  );

  return (
    <PortalPage
      hero={<ProposalHero proposal={proposal} onBack={onBack} />}
      aside={
        <>
          {isWide && price}
          {proposal.signature && (
            <SignatureRecord signature={proposal.signature} timeZone={company.timeZone} />
          )}
          {signing}
          <PdfLink source={getProposalPdf(proposal, { isPortal: !isPreview })} />
          {!isWide && contact}
          <SignInPrompt />
        </>
      }
      {...pageProps}
    >
      {intro}
      <ItemsSection items={listedItems} />
      {onSelectExtra && <ExtrasSection items={items} onSelect={onSelectExtra} />}
      {!isWide && price}
      <TextSection title="Notes" text={notes} />
      <TextSection title="Terms" text={terms} variant="footnote" color="textSecondary" />
      {isWide && contact}
    </PortalPage>
  );
}

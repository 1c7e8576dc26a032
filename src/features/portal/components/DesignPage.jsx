import { View } from 'react-native';
import { useAdapters } from '../../../adapters/AdaptersContext';
import { useMediaUrl } from '../../../api/useMediaUrl';
import {
  Card,
  createThemedStyles,
  DetailRow,
  Notice,
  Section,
  showToast,
  Text,
} from '../../../design-system';
import { formatStreet } from '../../../lib/addresses';
import { formatDate } from '../../../lib/dates';
import { ANIMATIONS, COLOURS, LIGHT_TYPES } from '../../designs/lightOptions';
import { useIsWide } from '../hooks/useIsWide';
import { useMediaBox } from '../hooks/useMediaBox';
import { ContactSection } from './ContactSection';
import { DesignApprovalFooter } from './DesignApprovalFooter';
import { DesignComparison } from './DesignComparison';
import { PortalHero } from './PortalHero';
import { PortalPage } from './PortalPage';
import { SignInPrompt } from './SignInPrompt';

function VideoSection({ video, poster }) {
  const styles = useStyles();
  const { VideoPlayer } = useAdapters();
  const getMediaUrl = useMediaUrl();
  const box = useMediaBox(video);
  return (
    <Section title="Watch the lights come on">
      <VideoPlayer
        uri={getMediaUrl(video.url)}
        posterUri={getMediaUrl(poster.url)}
        label="Design video"
        onError={() => showToast({ tone: 'danger', message: "The video couldn't be played." })}
        style={[styles.rounded, box]}
      />
    </Section>
  );
}

function DetailsSection({ design }) {
  return (
    <Section title="Your lights">
      <Card>
        <DetailRow label="Type" value={LIGHT_TYPES[design.lightType].label} />
        <DetailRow label="Color" value={COLOURS[design.colour].label} />
        <DetailRow label="Effect" value={ANIMATIONS[design.animation]} />
      </Card>
    </Section>
  );
}

export function DesignPage({ design, onBack, onRefresh }) {
  const styles = useStyles();
  const isWide = useIsWide();
  const { approvedAt, company, property, video } = design;
  const box = useMediaBox(design.photo);
  const picture = <DesignComparison design={design} style={[box, isWide && styles.rounded]} />;
  const summary = (
    <>
      {approvedAt && (
        <Notice
          tone="success"
          title="Design approved"
          message={`You approved it on ${formatDate(approvedAt, company.timeZone)}.`}
        />
      )}
      <DetailsSection design={design} />
    </>
  );

  return (
    <PortalPage
      onRefresh={onRefresh}
      hero={
        <View>
          <PortalHero
            company={company}
            eyebrow="Your lighting design"
            title={formatStreet(property.address)}
            onBack={onBack}
          />
          {!isWide && picture}
        </View>
      }
      aside={
        <>
          {isWide && summary}
          <ContactSection company={company} />
          <SignInPrompt />
        </>
      }
      footer={!approvedAt && <DesignApprovalFooter design={design} />}
    >
      {isWide && picture}
      <Text variant="footnote" color="textSecondary">
        This is a preview, so the real lights may differ a little.
      </Text>
      {!isWide && summary}
      {video && <VideoSection video={video} poster={design.mockup} />}
    </PortalPage>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  rounded: { borderRadius: radii.card, overflow: 'hidden', backgroundColor: colors.nightStart },
}));

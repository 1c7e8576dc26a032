import PencilLine from 'lucide-react-native/icons/pencil-line';
import Wrench from 'lucide-react-native/icons/wrench';
import { View } from 'react-native';
import { useTimeZone } from '../../../app/useProfile';
import { Badge, createThemedStyles, Text } from '../../../design-system';
import { formatSentTime } from '../messageRows';
import { Bubble, MessageColumn } from './Bubble';
import { PhotoGrid, VideoAttachment } from './MediaAttachments';
import { RecordCard } from './RecordCard';

const KIND_BADGES = {
  change_request: { label: 'Change requested', tone: 'info', icon: PencilLine },
  problem_report: { label: 'Problem reported', tone: 'warning', icon: Wrench },
};

function listMedia(message, type) {
  return message.attachments.filter((item) => item.type === type).map(({ media }) => media);
}

/** `row` comes from `createMessageRows`. */
export function MessageRow({ row: { message, isOwn, dayLabel, hasCaption, receipt }, thread }) {
  const styles = useStyles();
  const timeZone = useTimeZone();
  const photos = listMedia(message, 'photo');
  const records = message.attachments.filter(({ media }) => !media);
  const text = message.body || (message.attachments.length === 0 && 'Attachment removed');
  const captionParts = [message.sender?.name, formatSentTime(message.sentAt, timeZone), receipt];

  return (
    <View>
      {Boolean(dayLabel) && (
        <Text variant="captionStrong" color="textTertiary" align="center" style={styles.day}>
          {dayLabel}
        </Text>
      )}
      <MessageColumn isOwn={isOwn}>
        {KIND_BADGES[message.kind] && <Badge {...KIND_BADGES[message.kind]} />}
        {Boolean(text) && <Bubble text={text} isOwn={isOwn} />}
        {photos.length > 0 && <PhotoGrid photos={photos} />}
        {listMedia(message, 'video').map((video) => (
          <VideoAttachment key={video.key} video={video} />
        ))}
        {records.map((attachment, index) => (
          <RecordCard key={index} attachment={attachment} thread={thread} />
        ))}
        {hasCaption && (
          <Text variant="caption" color="textTertiary" style={styles.caption}>
            {captionParts.filter(Boolean).join(' · ')}
          </Text>
        )}
      </MessageColumn>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  day: { paddingVertical: spacing.sm },
  caption: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
}));

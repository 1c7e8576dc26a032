import { useNavigation } from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Chip, createThemedStyles, MenuGroup, MenuRow, Text } from '../../../design-system';
import { ClientRow } from '../../clients/components/ClientRow';
import { ItemRow } from '../../inventory/components/ItemRow';
import { InvoiceRow } from '../../invoices/components/InvoiceRow';
import { JobRow } from '../../jobs/components/JobRow';
import { Bubble, MessageColumn } from '../../messages/components/Bubble';
import { getLinkLabel, openLink } from '../answerLinks';
import { askQuestion } from '../assistantThunks';
import { DraftCard } from './DraftCard';

const MAX_UNCOLLAPSED_CARD_COUNT = 7;
const COLLAPSED_CARD_COUNT = 5;

function createRecordCards({ clients, jobs, invoices, items }) {
  return [
    ...clients.map((client) => <ClientRow key={client.id} client={client} />),
    ...jobs.map((job) => <JobRow key={job.id} job={job} />),
    ...invoices.map((invoice) => <InvoiceRow key={invoice.id} invoice={invoice} />),
    ...items.map((item) => <ItemRow key={item.id} item={item} />),
  ];
}

function FigureList({ figures }) {
  return (
    <MenuGroup>
      {figures.map(({ label, value, detail }, index) => (
        <MenuRow
          key={index}
          title={label}
          note={detail}
          trailing={
            <Text variant="bodyStrong" tabular>
              {value}
            </Text>
          }
        />
      ))}
    </MenuGroup>
  );
}

function ChoiceList({ choices }) {
  const dispatch = useDispatch();
  return (
    <MenuGroup>
      {choices.map(({ label, detail, toolRequest }, index) => (
        <MenuRow
          key={index}
          title={label}
          subtitle={detail}
          onPress={() => dispatch(askQuestion(detail ? `${label}, ${detail}` : label, toolRequest))}
        />
      ))}
    </MenuGroup>
  );
}

/** One part of an answer: its sentence, then its cards. */
export function AnswerSection({ section }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { summary, figures, choices, draftEstimate, link } = section;
  const cards = createRecordCards(section);
  const isCollapsed = !isExpanded && cards.length > MAX_UNCOLLAPSED_CARD_COUNT;
  const visibleCards = isCollapsed ? cards.slice(0, COLLAPSED_CARD_COUNT) : cards;
  const hiddenCount = cards.length - visibleCards.length;

  return (
    <View style={styles.section}>
      <MessageColumn>
        <Bubble text={summary} />
      </MessageColumn>
      {visibleCards}
      {figures.length > 0 && <FigureList figures={figures} />}
      {choices.length > 0 && <ChoiceList choices={choices} />}
      {draftEstimate && <DraftCard draft={draftEstimate} />}
      {(hiddenCount > 0 || link) && (
        <View style={styles.actions}>
          {hiddenCount > 0 && (
            <Chip
              icon={ChevronDown}
              label={`Show ${hiddenCount} more`}
              onPress={() => setIsExpanded(true)}
            />
          )}
          {link && (
            <Chip
              icon={ArrowUpRight}
              label={getLinkLabel(link)}
              onPress={() => openLink(navigation, link)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  section: { gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));

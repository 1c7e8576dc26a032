import { yupResolver } from '@hookform/resolvers/yup';
import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { api } from '../../../api/api';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { useProfile } from '../../../app/useProfile';
import { Button, ChipGroup, createThemedStyles, InlineList, Text } from '../../../design-system';
import { formatRelativeDate } from '../../../lib/dates';
import { noteSchema } from '../schemas';
import { ActivityRow } from './ActivityRow';
import { NoteSheet } from './NoteSheet';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'note', label: 'Notes' },
];
const EMPTY_BY_FILTER = {
  all: {
    icon: History,
    title: 'Nothing here yet',
    message: 'Notes, estimates and payments appear here as they happen.',
  },
  note: {
    icon: StickyNote,
    title: 'No notes yet',
    message: 'Keep gate codes, outlet spots and what you agreed on a call.',
  },
};

/** Adds `dayLabel` to the first activity of each day, and `hasConnector` to all but its last. */
function markDays(activities, timeZone) {
  const dayLabels = activities.map(({ createdAt }) => formatRelativeDate(createdAt, timeZone));
  return activities.map((activity, index) => ({
    id: activity.id,
    activity,
    dayLabel: dayLabels[index] === dayLabels[index - 1] ? null : dayLabels[index],
    hasConnector: dayLabels[index] === dayLabels[index + 1],
  }));
}

function canEditNote(activity, user) {
  return activity.kind === 'note' && (user.role === 'admin' || activity.user?.id === user.id);
}

export function ClientTimeline({ client }) {
  const styles = useStyles();
  const { user, company } = useProfile();
  const [filter, setFilter] = useState('all');
  const [editor, setEditor] = useState({ isOpen: false, note: null });
  const form = useForm({ defaultValues: { text: '' }, resolver: yupResolver(noteSchema) });
  const kind = filter === 'all' ? undefined : filter;
  const timeline = usePagedQuery(api.endpoints.listActivities, { clientId: client.id, kind });

  function openEditor(note) {
    form.reset({ text: note?.text ?? '' });
    setEditor({ isOpen: true, note });
  }

  function renderEntry({ activity, dayLabel, hasConnector }) {
    return (
      <>
        {dayLabel && (
          <Text
            role="heading"
            aria-level={2}
            variant="label"
            color="textTertiary"
            style={styles.day}
          >
            {dayLabel}
          </Text>
        )}
        <ActivityRow
          activity={activity}
          client={client}
          hasConnector={hasConnector}
          onEdit={canEditNote(activity, user) ? () => openEditor(activity) : undefined}
        />
      </>
    );
  }

  return (
    <>
      <View style={styles.toolbar}>
        <ChipGroup label="Show" options={FILTERS} value={filter} onChange={setFilter} />
        <Button
          label="Add note"
          icon={Plus}
          variant="secondary"
          size="small"
          onPress={() => openEditor(null)}
        />
      </View>
      <InlineList
        {...timeline}
        items={markDays(timeline.items, company.timeZone)}
        renderItem={renderEntry}
        gap={0}
        empty={EMPTY_BY_FILTER[filter]}
      />
      <NoteSheet
        {...editor}
        form={form}
        clientId={client.id}
        onClose={() => setEditor({ ...editor, isOpen: false })}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  day: { marginTop: spacing.xs, marginBottom: spacing.md },
}));

import { yupResolver } from '@hookform/resolvers/yup';
import Camera from 'lucide-react-native/icons/camera';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { createThemedStyles, FormTextField, QuickAction, showToast } from '../../../design-system';
import { callContact } from '../../../navigation/externalLinks';
import { useQueue } from '../../../offline/QueueProvider';
import { QuickAddSheet } from '../../clients/components/QuickAddSheet';
import { openDirections } from '../../properties/directions';
import { jobNoteSchema } from '../schemas';
import { AddPhotoSheet } from './AddPhotoSheet';

function AddPhotoAction({ job }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <QuickAction icon={Camera} label="Add photos" tone="info" onPress={() => setIsOpen(true)} />
      <AddPhotoSheet job={job} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

function AddNoteAction({ job }) {
  const queue = useQueue();
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({ defaultValues: { text: '' }, resolver: yupResolver(jobNoteSchema) });

  async function addNote(payload) {
    await queue.enqueue('addNote', { job, payload });
    showToast({ tone: 'success', message: 'Note added' });
  }

  return (
    <>
      <QuickAction icon={StickyNote} label="Notes" tone="warning" onPress={() => setIsOpen(true)} />
      <QuickAddSheet
        form={form}
        title="Add a note"
        subtitle={job.client.name}
        submitLabel="Save note"
        submitSize="large"
        isOpen={isOpen}
        onSave={addNote}
        onClose={() => setIsOpen(false)}
      >
        <FormTextField
          control={form.control}
          name="text"
          label="Note"
          hint="The office and your crew see it. The client doesn't."
          multiline
          autoFocus
        />
      </QuickAddSheet>
    </>
  );
}

export function JobQuickActions({ job }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <QuickAction
        icon={Navigation}
        label="Navigate"
        disabled={!job.property}
        onPress={() => openDirections(job.property)}
      />
      <QuickAction
        icon={Phone}
        label="Call"
        tone="success"
        disabled={!job.client.phone}
        onPress={() => callContact(job.client)}
      />
      <AddPhotoAction job={job} />
      <AddNoteAction job={job} />
    </View>
  );
}

const useStyles = createThemedStyles(() => ({ row: { flexDirection: 'row' } }));

import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import { View } from 'react-native';
import { createThemedStyles, QuickAction } from '../../../design-system';
import { callContact, emailContact, textContact } from '../../../navigation/externalLinks';

/** Call, Text and Email, followed by the further QuickActions in `children`. */
export function ContactActionRow({ client, children }) {
  const styles = useStyles();
  return (
    <View style={styles.actions}>
      <QuickAction
        icon={Phone}
        label="Call"
        tone="success"
        disabled={!client.phone}
        onPress={() => callContact(client)}
      />
      <QuickAction
        icon={MessageSquare}
        label="Text"
        tone="info"
        disabled={!client.phone}
        onPress={() => textContact(client)}
      />
      <QuickAction
        icon={Mail}
        label="Email"
        tone="warning"
        disabled={!client.email}
        onPress={() => emailContact(client)}
      />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  actions: { flexDirection: 'row', marginVertical: spacing.xs },
}));

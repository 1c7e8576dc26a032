import { View } from 'react-native';
import { Avatar, Badge, createThemedStyles, QuickAction, Text } from '../../../design-system';
import { formatPhone } from '../../../lib/phone';
import { CoverPhoto } from '../../properties/components/CoverPhoto';
import { ContactActionRow } from './ContactActionRow';

/** The house, name and contact actions of `client`. `action` holds a further QuickAction's props. */
export function ContactHero({ client, property, action, children }) {
  const styles = useStyles();
  const { name, phone, email, status } = client;
  const contactDetails = [phone && formatPhone(phone), email].filter(Boolean);

  return (
    <View style={styles.hero}>
      <CoverPhoto property={property} aspectRatio={2} />
      <View style={styles.identity}>
        {!property?.coverPhoto && <Avatar name={name} size={80} style={styles.avatar} />}
        <Text role="heading" aria-level={2} variant="title" align="center" style={styles.text}>
          {name}
        </Text>
        {contactDetails.map((detail) => (
          <Text key={detail} selectable color="textSecondary" align="center" style={styles.text}>
            {detail}
          </Text>
        ))}
        {status === 'inactive' && <Badge label="Inactive" style={styles.badge} />}
      </View>
      <ContactActionRow client={client}>
        <QuickAction {...action} />
      </ContactActionRow>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  hero: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  identity: { alignItems: 'center' },
  avatar: { marginBottom: spacing.md },
  text: { maxWidth: '100%' },
  badge: { marginTop: spacing.sm },
}));

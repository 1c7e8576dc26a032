import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import { Linking } from 'react-native';
import { MenuGroup, MenuRow, Section, showToast } from '../../../design-system';
import { formatPhone, normalizePhone } from '../../../lib/phone';

function ContactRow({ url, ...props }) {
  function openUrl() {
    Linking.openURL(url).catch(() =>
      showToast({ tone: 'danger', message: 'No app on this device can do that' }),
    );
  }
  return <MenuRow onPress={openUrl} {...props} />;
}

/** Renders nothing for a company with neither a phone number nor an email address. */
export function ContactSection({ company: { phone, email }, title = 'Questions?' }) {
  if (!phone && !email) return null;
  return (
    <Section title={title}>
      <MenuGroup>
        {phone && (
          <ContactRow
            icon={Phone}
            title="Call us"
            subtitle={formatPhone(phone)}
            url={`tel:${normalizePhone(phone)}`}
          />
        )}
        {phone && (
          <ContactRow
            icon={MessageSquare}
            title="Text us"
            subtitle={formatPhone(phone)}
            url={`sms:${normalizePhone(phone)}`}
          />
        )}
        {email && (
          <ContactRow icon={Mail} title="Email us" subtitle={email} url={`mailto:${email}`} />
        )}
      </MenuGroup>
    </Section>
  );
}

import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import { MenuGroup, MenuRow, Section } from '../../../design-system';
import { formatPhone } from '../../../lib/phone';
import { callContact, emailContact, textContact } from '../../../navigation/externalLinks';

/** `children` are rows above the company's phone and email. Renders nothing if it has no row. */
export function ContactSection({ company, children }) {
  const { phone, email } = company;
  if (!phone && !email && !children) return null;
  return (
    <Section title="Questions?">
      <MenuGroup>
        {children}
        {phone && (
          <MenuRow
            icon={Phone}
            title="Call us"
            subtitle={formatPhone(phone)}
            onPress={() => callContact(company)}
          />
        )}
        {phone && (
          <MenuRow
            icon={MessageSquare}
            title="Text us"
            subtitle={formatPhone(phone)}
            onPress={() => textContact(company)}
          />
        )}
        {email && (
          <MenuRow
            icon={Mail}
            title="Email us"
            subtitle={email}
            onPress={() => emailContact(company)}
          />
        )}
      </MenuGroup>
    </Section>
  );
}

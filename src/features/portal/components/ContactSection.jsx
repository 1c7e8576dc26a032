import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import { MenuGroup, MenuRow, Section } from '../../../design-system';
import { formatPhone } from '../../../lib/phone';
import {
  callClient as callCompany,
  emailClient as emailCompany,
  textClient as textCompany,
} from '../../clients/contactActions';

/** Renders nothing for a company with neither a phone number nor an email address. */
export function ContactSection({ company }) {
  const { phone, email } = company;
  if (!phone && !email) return null;
  return (
    <Section title="Questions?">
      <MenuGroup>
        {phone && (
          <MenuRow
            icon={Phone}
            title="Call us"
            subtitle={formatPhone(phone)}
            onPress={() => callCompany(company)}
          />
        )}
        {phone && (
          <MenuRow
            icon={MessageSquare}
            title="Text us"
            subtitle={formatPhone(phone)}
            onPress={() => textCompany(company)}
          />
        )}
        {email && (
          <MenuRow
            icon={Mail}
            title="Email us"
            subtitle={email}
            onPress={() => emailCompany(company)}
          />
        )}
      </MenuGroup>
    </Section>
  );
}

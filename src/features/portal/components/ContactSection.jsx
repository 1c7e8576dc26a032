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

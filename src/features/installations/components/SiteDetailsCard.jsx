import { MenuGroup } from '../../../design-system';
import { SITE_DETAILS } from '../siteDetails';
import { SiteDetailRow } from './SiteDetailRow';

/** The filled fields of `details`, followed by the rows in `children`. */
export function SiteDetailsCard({ details, children }) {
  return (
    <MenuGroup>
      {SITE_DETAILS.filter(({ name }) => details[name]).map(({ name, label, icon }) => (
        <SiteDetailRow key={name} icon={icon} label={label} text={details[name]} />
      ))}
      {children}
    </MenuGroup>
  );
}

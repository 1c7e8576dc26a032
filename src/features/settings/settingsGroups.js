import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Car from 'lucide-react-native/icons/car';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Percent from 'lucide-react-native/icons/percent';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Star from 'lucide-react-native/icons/star';
import Tags from 'lucide-react-native/icons/tags';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import { formatPercent } from '../../lib/numbers';
import { ROUTES } from '../../navigation/routeNames';

/**
 * The rows of the Settings screen. A row is `{ title, subtitle, icon, route, isHidden? }`; a new
 * settings page needs one entry here.
 */
export function getSettingsGroups(company) {
  const taxRate = formatPercent(company.defaultTaxRate);
  const deposit = formatPercent(company.defaultDepositPct);

  return [
    {
      title: 'Pricing and billing',
      rows: [
        {
          title: 'Price book',
          subtitle: 'Products, units and prices',
          icon: Tags,
          route: ROUTES.PriceBook,
        },
        {
          title: 'Tax and billing',
          subtitle: `${taxRate} tax · ${deposit} deposit`,
          icon: Percent,
          route: ROUTES.BillingSettings,
        },
        {
          title: 'Card payments',
          subtitle: 'Get paid online through Stripe',
          icon: CreditCard,
          route: ROUTES.CardAccount,
        },
        {
          title: 'Project types',
          subtitle: 'Each with its own tax rate',
          icon: FolderKanban,
          route: ROUTES.ProjectTypes,
          isHidden: !company.projectNumbersBeta,
        },
        {
          title: 'Terms',
          subtitle: company.terms ? 'Signed with every proposal' : 'Not set',
          icon: ScrollText,
          route: ROUTES.TermsSettings,
        },
      ],
    },
    {
      title: 'Team',
      rows: [
        { title: 'Staff and roles', subtitle: 'Who can sign in', icon: Users, route: ROUTES.Staff },
        {
          title: 'Crews',
          subtitle: 'Members, hours and start location',
          icon: Truck,
          route: ROUTES.Crews,
        },
        {
          title: 'Scheduling',
          subtitle: `Visit emails ${company.sendVisitEmails ? 'on' : 'off'}`,
          icon: CalendarClock,
          route: ROUTES.SchedulingSettings,
        },
        {
          title: 'Trade defaults',
          subtitle: 'Bulb spacing, loads and job times',
          icon: Lightbulb,
          route: ROUTES.TradeDefaults,
        },
        {
          title: 'Drive time',
          subtitle: `Straight line × ${company.roadFactor} at ${company.driveSpeedMph} mph`,
          icon: Car,
          route: ROUTES.DriveTimeSettings,
        },
      ],
    },
    {
      title: 'Extras',
      rows: [
        {
          title: 'Review link',
          subtitle: company.reviewUrl ? 'Where clients rate you' : 'Not set',
          icon: Star,
          route: ROUTES.ReviewLinkSettings,
        },
        {
          title: 'Beta features',
          subtitle: `Project numbers ${company.projectNumbersBeta ? 'on' : 'off'}`,
          icon: FlaskConical,
          route: ROUTES.BetaSettings,
        },
      ],
    },
  ].map((group) => ({ ...group, rows: group.rows.filter((row) => !row.isHidden) }));
}

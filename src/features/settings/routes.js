import { ROUTES } from '../../navigation/routeNames';
import { BetaSettingsScreen } from './screens/BetaSettingsScreen';
import { BillingSettingsScreen } from './screens/BillingSettingsScreen';
import { CompanyProfileScreen } from './screens/CompanyProfileScreen';
import { MemberFormScreen } from './screens/MemberFormScreen';
import { PriceBookScreen } from './screens/PriceBookScreen';
import { ProductFormScreen } from './screens/ProductFormScreen';
import { ProjectTypeFormScreen } from './screens/ProjectTypeFormScreen';
import { ProjectTypesScreen } from './screens/ProjectTypesScreen';
import { ReviewLinkSettingsScreen } from './screens/ReviewLinkSettingsScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { StaffScreen } from './screens/StaffScreen';
import { TermsSettingsScreen } from './screens/TermsSettingsScreen';
import { TradeDefaultsScreen } from './screens/TradeDefaultsScreen';

export const settingsRoutes = [
  { name: ROUTES.Settings, component: SettingsScreen },
  { name: ROUTES.CompanyProfile, component: CompanyProfileScreen },
  { name: ROUTES.BillingSettings, component: BillingSettingsScreen },
  { name: ROUTES.TermsSettings, component: TermsSettingsScreen },
  { name: ROUTES.ReviewLinkSettings, component: ReviewLinkSettingsScreen },
  { name: ROUTES.TradeDefaults, component: TradeDefaultsScreen },
  { name: ROUTES.BetaSettings, component: BetaSettingsScreen },
  { name: ROUTES.PriceBook, component: PriceBookScreen },
  { name: ROUTES.ProductForm, component: ProductFormScreen },
  { name: ROUTES.ProjectTypes, component: ProjectTypesScreen },
  { name: ROUTES.ProjectTypeForm, component: ProjectTypeFormScreen },
  { name: ROUTES.Staff, component: StaffScreen },
  { name: ROUTES.MemberForm, component: MemberFormScreen },
];

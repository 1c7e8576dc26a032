export { BrowserDesignSystemProvider } from './providers/BrowserDesignSystemProvider';
export { DesignSystemProvider } from './providers/DesignSystemProvider';
export { usePlatformViews } from './providers/PlatformViewsContext';

export { createThemedStyles } from './theme/createThemedStyles';
export { DarkThemeScope, useTheme } from './theme/ThemeContext';
export { darkTheme, lightTheme } from './theme/themes';

export { useBottomInset } from './hooks/useBottomInset';
export { useEdgeScroll } from './hooks/useEdgeScroll';
export { useHaptics } from './hooks/useHaptics';

export { LitHouse } from './brand/LitHouse';
export { Logo } from './brand/Logo';
export { NightGradient } from './brand/NightGradient';

export { Avatar } from './components/Avatar';
export { Badge } from './components/Badge';
export { Button } from './components/Button';
export { Card } from './components/Card';
export { CheckMark } from './components/CheckMark';
export { Chip, ChipGroup } from './components/Chip';
export { CountBadge } from './components/CountBadge';
export { DetailRow } from './components/DetailRow';
export { Divider } from './components/Divider';
export { FigureRow } from './components/FigureRow';
export { FloatingAddButton } from './components/FloatingAddButton';
export { IconButton } from './components/IconButton';
export { IconTile } from './components/IconTile';
export { MenuGroup, MenuRow } from './components/MenuRow';
export { MetricTile } from './components/MetricTile';
export { Notice } from './components/Notice';
export { PeriodStepper } from './components/PeriodStepper';
export { Photo } from './components/Photo';
export { ProgressMeter } from './components/ProgressMeter';
export { QuickAction } from './components/QuickAction';
export { Section } from './components/Section';
export { SwipeActions } from './components/SwipeActions';
export { TabStrip } from './components/TabStrip';
export { Text } from './components/Text';
export { Touchable } from './components/Touchable';

export { Field } from './fields/Field';
export { FormSelectField, FormSwitch, FormTextField } from './fields/formFields';
export { PickerField } from './fields/PickerField';
export { SearchField } from './fields/SearchField';
export { SelectField } from './fields/SelectField';
export { Switch } from './fields/Switch';
export { TextField } from './fields/TextField';

export { InlineList } from './layout/InlineList';
export { PagedList } from './layout/PagedList';
export { Screen } from './layout/Screen';
export { ScreenHeader } from './layout/ScreenHeader';
export { FormContent, ScrollContent } from './layout/ScrollContent';
export { StickyFooter } from './layout/StickyFooter';
export { TabBar } from './layout/TabBar';

export { ActionSheet } from './sheets/ActionSheet';
export { useConfirm } from './sheets/ConfirmProvider';
export { OptionSheet } from './sheets/OptionSheet';
export { OverlayProvider } from './sheets/OverlayProvider';
export { Sheet } from './sheets/Sheet';
export { useSheetState } from './sheets/useSheetState';

export { EmptyView } from './states/EmptyView';
export { ErrorView } from './states/ErrorView';
export { OfflineNotice } from './states/OfflineNotice';
export { ScrollListSkeleton } from './states/ScrollListSkeleton';
export {
  CoverSkeleton,
  DetailSkeleton,
  FormSkeleton,
  HeroSkeleton,
  ListSkeleton,
  LoadingRegion,
  QuickActionsSkeleton,
  Skeleton,
} from './states/Skeleton';
export { showToast } from './states/Toast';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { EmptyView } from './EmptyView';

const OFFLINE_CONTENT = {
  icon: WifiOff,
  tone: 'neutral',
  title: "You're offline",
  message: 'Check your connection, then try again.',
};

/** `error` is `{ code, message }`. The code 'offline' selects the offline state. */
export function ErrorView({ error, title = "Couldn't load this", onRetry, ...props }) {
  const content =
    error?.code === 'offline'
      ? OFFLINE_CONTENT
      : {
          icon: CircleAlert,
          tone: 'danger',
          title,
          message: error?.message ?? 'Try again in a moment.',
        };
  const action = onRetry && {
    label: 'Retry',
    icon: RotateCw,
    variant: 'secondary',
    onPress: onRetry,
  };
  return <EmptyView role="alert" {...content} action={action} {...props} />;
}

import { MenuRow } from '../components/MenuRow';
import { Sheet } from './Sheet';

/** `actions` is `[{ label, description?, icon?, destructive?, disabled?, onPress }]`. */
export function ActionSheet({ actions, onClose, ...props }) {
  return (
    <Sheet onClose={onClose} padded={false} {...props}>
      {actions.map((action) => (
        <MenuRow
          key={action.label}
          title={action.label}
          subtitle={action.description}
          icon={action.icon}
          destructive={action.destructive}
          disabled={action.disabled}
          trailing={null}
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}

import { usePagedQuery } from '../../../api/usePagedQuery';
import { useTimeZone } from '../../../app/useProfile';
import { Badge, InlineList, MenuRow, Sheet } from '../../../design-system';

function DocumentOptions({ kind, clientId, onSelect }) {
  const timeZone = useTimeZone();
  const documents = usePagedQuery(kind.endpoint, { clientId });
  return (
    <InlineList
      {...documents}
      items={documents.items.filter(kind.isAttachable)}
      gap={0}
      empty={{ icon: kind.icon, ...kind.empty }}
      renderItem={(document) => {
        const label = `${kind.noun} #${document.number}`;
        return (
          <MenuRow
            icon={kind.icon}
            title={label}
            subtitle={kind.describe(document)}
            trailing={<Badge {...kind.getStatus(document, timeZone)} />}
            onPress={() => onSelect({ type: kind.type, refId: document.id, label })}
          />
        );
      }}
    />
  );
}

/** Lists the client's documents of one `kind`, and passes the chosen one to `onAttach`. */
export function DocumentPickerSheet({ kind, clientId, isOpen, onClose, onAttach }) {
  function selectAttachment(attachment) {
    onClose();
    onAttach(attachment);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={kind.title}
      subtitle="Attaching a draft sends it to the client."
      padded={false}
    >
      <DocumentOptions kind={kind} clientId={clientId} onSelect={selectAttachment} />
    </Sheet>
  );
}

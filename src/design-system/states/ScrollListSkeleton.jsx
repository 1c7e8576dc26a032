import { ScrollContent } from '../layout/ScrollContent';
import { ListSkeleton } from './Skeleton';

/** Replaces a ScrollContent that holds a list. Takes ListSkeleton props. */
export function ScrollListSkeleton(props) {
  return (
    <ScrollContent scrollEnabled={false}>
      <ListSkeleton {...props} />
    </ScrollContent>
  );
}

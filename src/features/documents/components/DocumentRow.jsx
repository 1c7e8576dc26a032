import { formatStreet } from '../../../lib/addresses';
import { HomeCard } from './HomeCard';

/** The list card of an estimate or invoice. Other props go to HomeCard. */
export function DocumentRow({ document, noun, showsClient = true, ...cardProps }) {
  const { client, property, number, total } = document;
  const reference = `${noun} #${number}`;

  return (
    <HomeCard
      property={property}
      title={showsClient ? client.name : reference}
      subtitle={[showsClient && reference, property && formatStreet(property.address)]
        .filter(Boolean)
        .join(' · ')}
      amount={total}
      {...cardProps}
    />
  );
}

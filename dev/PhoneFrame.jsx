import './PhoneFrame.css';

/** An iframe gives the app its own window, so useWindowDimensions and sheets see a phone's size. */
export function PhoneFrame({ url }) {
  return (
    <main className="preview">
      <iframe
        className="preview-phone"
        title="Eavelight"
        src={url}
        allow="clipboard-write; geolocation; web-share"
      />
    </main>
  );
}

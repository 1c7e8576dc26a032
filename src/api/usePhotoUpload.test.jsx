import { screen, userEvent } from '@testing-library/react-native';
import { HttpError } from '../../dev/inMemoryAccounts';
import { flushUpdates, renderScreen } from '../../dev/testing/renderApp';
import { Button } from '../design-system';
import { usePhotoUpload } from './usePhotoUpload';

const PHOTO = { uri: 'file:///house.jpg', formDataPart: new Blob(['photo']) };

async function addPhoto({ photo, handleUpload }) {
  const onResult = jest.fn();
  function PhotoButton() {
    const { pickAndUploadPhoto } = usePhotoUpload();
    return (
      <Button label="Add photo" onPress={() => pickAndUploadPhoto('library').then(onResult)} />
    );
  }
  await renderScreen(PhotoButton, {
    routes: { 'POST /media': handleUpload },
    adapters: { photos: { pickPhoto: async () => photo } },
  });
  await userEvent.press(screen.getByLabelText('Add photo'));
  await flushUpdates();
  return onResult.mock.calls[0][0];
}

it('resolves to the uploaded media', async () => {
  const media = await addPhoto({ photo: PHOTO, handleUpload: () => ({ key: 'media-1' }) });

  expect(media).toEqual({ key: 'media-1' });
});

it('uploads nothing when the picker is cancelled', async () => {
  const handleUpload = jest.fn();

  await addPhoto({ photo: null, handleUpload });

  expect(handleUpload).not.toHaveBeenCalled();
});

it("shows the server's refusal", async () => {
  const handleUpload = jest.fn().mockRejectedValue(new HttpError(413, 'The photo is too large'));

  await addPhoto({ photo: PHOTO, handleUpload });

  expect(screen.getByText('The photo is too large')).toBeOnTheScreen();
});

import {screen, userEvent} from '@testing-library/react-native';
import {renderScreen} from '../../test/support/app/renderScreen';
import {ImageField} from './ImageField';

function PhotoForm() {
  return (
    <ImageField label="Add a photo" imageId={null} onChange={() => {}} renderPreview={() => null} />
  );
}

async function pressAddPhoto(pickPhoto) {
  const {platform} = renderScreen(PhotoForm, {platform: {photoPicker: {pickPhoto}}});
  await userEvent.press(screen.getByRole('button', {name: 'Add a photo'}));
  return platform;
}

test('denied photo access shows a banner that opens the system settings', async () => {
  const platform = await pressAddPhoto(async () => ({status: 'denied'}));
  expect(await screen.findByText("Feltside doesn't have access to your photos.")).toBeVisible();

  await userEvent.press(screen.getByRole('button', {name: 'Open settings'}));

  expect(platform.openSettings).toHaveBeenCalled();
});

test('a file that the picker cannot read shows the reason', async () => {
  await pressAddPhoto(() => Promise.reject(new Error('The picker returned no image')));

  expect(await screen.findByText(/We can't read that file/)).toBeVisible();
});

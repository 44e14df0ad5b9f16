import {launchImageLibrary} from 'react-native-image-picker';
import {photoPicker} from './photoPicker';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

test('appends the picked file to a multipart body', async () => {
  const uri = 'file:///cache/photo.jpg';
  launchImageLibrary.mockResolvedValue({
    assets: [{uri, fileName: 'photo.jpg', type: 'image/jpeg'}],
  });
  const formData = {append: jest.fn()};

  const {photo} = await photoPicker.pickPhoto();
  photo.appendTo(formData, 'image');

  expect(formData.append).toHaveBeenCalledWith('image', {
    uri,
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

test('asks the system to convert HEIC photos', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});

  await photoPicker.pickPhoto();

  expect(launchImageLibrary).toHaveBeenLastCalledWith(
    expect.objectContaining({assetRepresentationMode: 'compatible'}),
  );
});

test.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission'}, 'denied'],
])('reports the response %j as %s', async (response, status) => {
  launchImageLibrary.mockResolvedValue(response);

  expect(await photoPicker.pickPhoto()).toEqual({status});
});

test('rejects when the picker fails', async () => {
  launchImageLibrary.mockResolvedValue({errorCode: 'others', errorMessage: 'Activity error'});

  await expect(photoPicker.pickPhoto()).rejects.toThrow('Activity error');
});

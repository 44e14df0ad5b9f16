import {Platform, Share} from 'react-native';
import {shareService} from './share';

const invite = {message: 'Join my table', url: 'https://poker.example/i/ABCD'};

test('passes the link in the field that the system share sheet reads', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({action: Share.sharedAction});
  const expectedContent = {
    ios: invite,
    android: {message: 'Join my table\nhttps://poker.example/i/ABCD'},
  }[Platform.OS];

  await shareService.shareLink(invite);

  expect(Share.share).toHaveBeenCalledWith(expectedContent);
});

import { mergeAttachments } from './attachmentDrafts';

test('mergeAttachments adds only the attachments that the draft lacks', () => {
  const [photo, video] = [{ id: 'photo' }, { id: 'video' }];

  expect(mergeAttachments([photo], [photo, video])).toEqual([photo, video]);
});

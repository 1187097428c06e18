import { Platform } from 'react-native';
import { createMailComposer } from '../../src/platform/createMailComposer';

const DRAFT = {
  subject: 'Subject',
  bodyHtml: '<p>Body</p>',
  bodyText: 'Body',
  attachment: { path: '/cache/a.pdf', fileName: 'a.pdf', mimeType: 'application/pdf' },
};
const composeWithError = (error) =>
  createMailComposer({ mail: (_options, callback) => callback(error) })(DRAFT);

test('iOS gets the HTML body, and Android the text body without calling back', async () => {
  const mail = jest.fn((_options, callback) => Platform.OS === 'ios' && callback(null, 'sent'));

  expect(await createMailComposer({ mail })(DRAFT)).toBe('opened');
  expect(mail.mock.calls[0][0]).toMatchObject(
    Platform.select({
      ios: { body: '<p>Body</p>', isHTML: true },
      android: { body: 'Body', isHTML: false },
    }),
  );
});

test('not_available means that there is no account', async () => {
  expect(await composeWithError('not_available')).toBe('no_account');
});

test('any other error rejects', async () => {
  await expect(composeWithError('failed')).rejects.toThrow('Mailer.mail failed: failed');
});

// Adds to app.json the texts that the phone's system draws, from every language's messages.
const { readdirSync } = require('node:fs');
const path = require('node:path');

const LOCALES = path.join(__dirname, 'src/i18n/locales');

const messages = Object.fromEntries(
  readdirSync(LOCALES).map((entry) => [path.basename(entry, '.json'), require(path.join(LOCALES, entry))]),
);

const iosTexts = (texts) => ({
  CFBundleDisplayName: texts['common.appName'],
  NSContactsUsageDescription: texts['system.contactsReason'],
  NSFaceIDUsageDescription: texts['system.faceIdReason'],
});
const androidTexts = (texts) => ({ app_name: texts['common.appName'] });

const locales = Object.fromEntries(
  Object.entries(messages).map(([code, texts]) => [
    code,
    { ios: iosTexts(texts), android: androidTexts(texts) },
  ]),
);
// Android knows these by their former codes. Keep this last: Expo writes no iOS texts after an entry without them.
for (const [code, former] of Object.entries({ id: 'in', he: 'iw', fil: 'tl' })) {
  if (messages[code]) locales[former] = { android: androidTexts(messages[code]) };
}

module.exports = ({ config }) => ({
  ...config,
  name: messages.en['common.appName'],
  locales,
  ios: { ...config.ios, infoPlist: { ...iosTexts(messages.en), CFBundleAllowMixedLocalizations: true } },
});

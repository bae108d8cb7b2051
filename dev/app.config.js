const { describeApp } = require('@hanip/mobile/app.shared');

// Its own id and slug let this build sit beside the real app on a phone.
module.exports = () => ({
  ...describeApp({ id: 'app.hanip.dev', assets: '../mobile/assets' }),
  slug: 'hanip-dev',
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../mobile/assets/icon.png' },
});
